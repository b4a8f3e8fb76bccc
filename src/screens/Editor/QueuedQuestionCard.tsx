import {
  formatCount,
  type ModerationAction,
  type QueuedQuestion,
} from '@foyer/contract';
import MicVocalIcon from 'lucide-react-native/icons/mic-vocal';
import type {ReactElement} from 'react';
import {useModerateQuestionMutation} from '../../api/questions';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {ButtonRow} from '../../components/layout';
import {reportResult} from '../../containers/results';
import {joinParts} from '../../utils/text';

type Props = {
  question: QueuedQuestion;
  sessionTitle: string | undefined;
  isLocked: boolean;
};

export function QueuedQuestionCard({
  question,
  sessionTitle,
  isLocked,
}: Props): ReactElement {
  const [moderateQuestion] = useModerateQuestionMutation();
  const {id, text, status, upvotes, authorName, isOnStage} = question;

  function renderAction(
    action: ModerationAction,
    label: string,
    variant?: 'quiet' | 'outlined',
  ): ReactElement {
    return (
      <Button
        variant={variant}
        label={label}
        isDisabled={isLocked}
        onPress={async () => reportResult(await moderateQuestion({action, id}))}
      />
    );
  }

  return (
    <Card isHighlighted={isOnStage}>
      {isOnStage && (
        <Chip tone="success" icon={MicVocalIcon} label="On stage" />
      )}
      <AppText color="heading">{text}</AppText>
      <AppText variant="detail">
        {joinParts(
          authorName,
          sessionTitle,
          status === 'approved' && formatCount(upvotes, 'upvote'),
        )}
      </AppText>
      {status === 'pending' ? (
        <ButtonRow>
          {renderAction('rejectQuestion', 'Reject', 'quiet')}
          {renderAction('approveQuestion', 'Approve')}
        </ButtonRow>
      ) : (
        <ButtonRow>
          {renderAction('retractQuestion', 'Take down', 'quiet')}
          {renderAction('answerQuestion', 'Mark answered', 'outlined')}
          {!isOnStage && renderAction('stageQuestion', 'Put on stage')}
        </ButtonRow>
      )}
    </Card>
  );
}
