import {limits, type Question, type Session} from '@foyer/contract';
import {orderBy} from 'es-toolkit';
import MessagesSquareIcon from 'lucide-react-native/icons/messages-square';
import type {ReactElement} from 'react';
import {useListQuestionsQuery} from '../../api/questions';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {Column} from '../../components/layout';
import {VirtualList} from '../../components/VirtualList';
import {DeliveryStatus} from '../../containers/DeliveryStatus';
import {QueryView} from '../../containers/QueryView';
import {useOutboxItems, useRefresh} from '../../store/hooks';
import {QuestionCard} from './QuestionCard';
import {QuestionForm} from './QuestionForm';

type Props = {session: Session; header: ReactElement};

function getDisplayRank({status, isOnStage, isAnswered}: Question): number {
  if (status === 'pending') {
    return 0;
  }
  if (isOnStage) {
    return 1;
  }
  return status === 'approved' && !isAnswered ? 2 : 3;
}

export function SessionQuestions({session, header}: Props): ReactElement {
  const query = useListQuestionsQuery({id: session.id});
  const queuedQuestions = useOutboxItems('askQuestion').filter(
    item => item.request.sessionId === session.id,
  );
  const questions = orderBy(
    query.data?.items ?? [],
    [getDisplayRank, 'upvotes', 'createdAt'],
    ['asc', 'desc', 'asc'],
  );
  const pendingCount =
    questions.filter(question => question.status === 'pending').length +
    queuedQuestions.filter(item => !item.refusal).length;

  return (
    <VirtualList
      items={questions}
      getKey={question => question.id}
      renderItem={question => <QuestionCard question={question} />}
      header={
        <Column gap="card">
          {header}
          {!session.isCancelled && (
            <QuestionForm
              sessionId={session.id}
              isFull={pendingCount >= limits.pendingQuestionsPerSession}
            />
          )}
          {queuedQuestions.map(item => (
            <Card key={item.id}>
              <AppText>{item.request.text}</AppText>
              <DeliveryStatus item={item} />
            </Card>
          ))}
        </Column>
      }
      empty={
        queuedQuestions.length > 0 ? null : (
          <QueryView query={query}>
            {() => (
              <EmptyState
                icon={MessagesSquareIcon}
                title="No questions yet"
                hint="Ask the first one."
              />
            )}
          </QueryView>
        )
      }
      onRefresh={useRefresh()}
    />
  );
}
