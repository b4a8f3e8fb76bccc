import {
  formatCount,
  type ModerationAction,
  type QueuedQuestion,
} from '@foyer/contract';
import {countBy} from 'es-toolkit';
import MessagesSquareIcon from 'lucide-react-native/icons/messages-square';
import MicVocalIcon from 'lucide-react-native/icons/mic-vocal';
import {type ReactElement, useState} from 'react';
import {
  useListQuestionQueueQuery,
  useModerateQuestionMutation,
} from '../../api/questions';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {EmptyState} from '../../components/EmptyState';
import {ButtonRow} from '../../components/layout';
import {type Option, Segments} from '../../components/Segments';
import {ListToolbar} from '../../components/VirtualList';
import {QueryList} from '../../containers/QueryList';
import {reportResult} from '../../containers/results';
import {joinParts} from '../../utils/text';
import {type StageScope, StageTabs} from './StageTabs';

type Segment = 'pending' | 'approved';

export function QuestionsPanel(): ReactElement {
  return <StageTabs>{scope => <QuestionQueue {...scope} />}</StageTabs>;
}

function QuestionQueue({stage, sessions}: StageScope): ReactElement {
  const query = useListQuestionQueueQuery({id: stage.id});
  const [segment, setSegment] = useState<Segment>('pending');
  const counts: Partial<Record<string, number>> = countBy(
    query.data?.items ?? [],
    question => question.status,
  );
  const segments: Option<Segment>[] = [
    {value: 'pending', label: `Waiting (${counts.pending ?? 0})`},
    {value: 'approved', label: `Approved (${counts.approved ?? 0})`},
  ];

  return (
    <>
      <ListToolbar>
        <Segments options={segments} value={segment} onChange={setSegment} />
      </ListToolbar>
      <QueryList
        query={query}
        selectItems={questions =>
          questions.filter(question => question.status === segment)
        }
        getKey={question => question.id}
        renderItem={question => (
          <QueuedQuestionCard
            question={question}
            sessionTitle={
              sessions.find(session => session.id === question.sessionId)?.title
            }
          />
        )}
        empty={
          <EmptyState
            icon={MessagesSquareIcon}
            title="Nothing here"
            hint="Questions for this stage appear as soon as they are asked or approved."
          />
        }
      />
    </>
  );
}

function QueuedQuestionCard({
  question,
  sessionTitle,
}: {
  question: QueuedQuestion;
  sessionTitle: string | undefined;
}): ReactElement {
  const [moderateQuestion] = useModerateQuestionMutation();
  const {id, text, status, upvotes, authorName, isOnStage} = question;

  async function applyAction(action: ModerationAction): Promise<void> {
    reportResult(await moderateQuestion({action, id}));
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
          <Button
            variant="quiet"
            label="Reject"
            onPress={() => applyAction('rejectQuestion')}
          />
          <Button
            label="Approve"
            onPress={() => applyAction('approveQuestion')}
          />
        </ButtonRow>
      ) : (
        <ButtonRow>
          <Button
            variant="quiet"
            label="Take down"
            onPress={() => applyAction('retractQuestion')}
          />
          <Button
            variant="outlined"
            label="Answered"
            onPress={() => applyAction('answerQuestion')}
          />
          {!isOnStage && (
            <Button
              label="Put on stage"
              onPress={() => applyAction('stageQuestion')}
            />
          )}
        </ButtonRow>
      )}
    </Card>
  );
}
