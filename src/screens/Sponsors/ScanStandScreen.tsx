import {StackActions, useNavigation} from '@react-navigation/native';
import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import {type ReactElement, useState} from 'react';
import {toFailure} from '../../api/failure';
import {useStartQuizMutation} from '../../api/quizzes';
import {Button} from '../../components/Button';
import {Scanner} from '../../components/scanner/Scanner';
import type {Verdict} from '../../components/scanner/useScanLatch';
import {PromptSheet} from '../../containers/PromptSheet';
import type {MutationResult} from '../../containers/results';

export function ScanStandScreen(): ReactElement {
  const navigation = useNavigation();
  const [startQuiz] = useStartQuizMutation();
  const [isTyping, setIsTyping] = useState(false);

  async function openQuiz(standCode: string): Promise<MutationResult> {
    const result = await startQuiz({standCode});
    if (result.data) {
      navigation.dispatch(StackActions.replace('Quiz', {quiz: result.data}));
    }
    return result;
  }

  async function handleScan(standCode: string): Promise<Verdict | undefined> {
    const {error} = await openQuiz(standCode);
    return error
      ? {
          tone: 'danger',
          title: 'Cannot start the quiz',
          detail: toFailure(error).message,
        }
      : undefined;
  }

  return (
    <>
      <Scanner
        title="Scan stand code"
        hint="Point the camera at the quiz code on the stand. Playing shares nothing with the sponsor."
        isPaused={isTyping}
        onScan={handleScan}
        onClose={navigation.goBack}>
        <Button
          variant="onDark"
          icon={KeyboardIcon}
          label="Type the code"
          onPress={() => setIsTyping(true)}
        />
      </Scanner>
      {isTyping && (
        <PromptSheet
          title="Type the stand code"
          label="Stand code"
          submitLabel="Start quiz"
          multiline={false}
          autoCapitalize="characters"
          autoCorrect={false}
          onSubmit={openQuiz}
          onClose={() => setIsTyping(false)}
        />
      )}
    </>
  );
}
