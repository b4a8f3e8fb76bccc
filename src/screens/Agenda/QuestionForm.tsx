import {errorCatalogue, limits} from '@foyer/contract';
import type {ReactElement} from 'react';
import {Keyboard} from 'react-native';
import {useMeState} from '../../api/account';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Notice} from '../../components/Notice';
import {TextField} from '../../components/TextField';
import {useDraft} from '../../containers/useDraft';
import {useAppDispatch} from '../../store/hooks';
import {enqueueWrite} from '../../store/outboxSlice';

type Props = {sessionId: string; isFull: boolean};

export function QuestionForm({sessionId, isFull}: Props): ReactElement {
  const dispatch = useAppDispatch();
  const isSuspended = useMeState().data?.isSuspended;
  const [text, setText] = useDraft(sessionId);

  function submitQuestion(): void {
    dispatch(
      enqueueWrite({
        name: 'askQuestion',
        request: {sessionId, text: text.trim()},
      }),
    );
    setText('');
    Keyboard.dismiss();
  }

  if (isSuspended || isFull) {
    return (
      <Notice
        text={
          errorCatalogue[isSuspended ? 'suspended' : 'too_many_questions']
            .message
        }
      />
    );
  }
  return (
    <Card>
      <TextField
        label="Your question"
        hint="Anonymous to the room. The editor who approves it sees your name."
        multiline
        maxLength={limits.questionLength}
        value={text}
        onChangeText={setText}
      />
      <Button
        label="Submit question"
        isDisabled={text.trim() === ''}
        onPress={submitQuestion}
      />
    </Card>
  );
}
