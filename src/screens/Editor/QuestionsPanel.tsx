import type {List, QueuedQuestion, Session} from '@foyer/contract';
import {compact, partition} from 'es-toolkit';
import MessagesSquareIcon from 'lucide-react-native/icons/messages-square';
import {type ReactElement, useState} from 'react';
import {useListQuestionQueueQuery} from '../../api/questions';
import {useGetOverviewQuery} from '../../api/stages';
import {EmptyState} from '../../components/EmptyState';
import {Segments} from '../../components/Segments';
import type {Option} from '../../components/TabList';
import {ListToolbar} from '../../components/VirtualList';
import {QueryList} from '../../containers/QueryList';
import type {QueryState} from '../../containers/QueryView';
import {useDebouncedValue} from '../../utils/useDebouncedValue';
import {QueuedQuestionCard} from './QueuedQuestionCard';
import {type StageScope, StageTabs} from './StageTabs';

type Segment = 'pending' | 'approved';

type ListProps = {
  query: QueryState<List<QueuedQuestion>>;
  questions: QueuedQuestion[];
  sessions: Session[];
};

// A question that has just taken another's position is locked this long, so nobody publishes it unread.
const REORDER_LOCK_MS = 900;

export function QuestionsPanel(): ReactElement {
  const pendingCounts =
    useGetOverviewQuery().data?.pendingQuestionCountsByStageId;
  return (
    <StageTabs counts={pendingCounts}>
      {scope => <QuestionQueue {...scope} />}
    </StageTabs>
  );
}

function QuestionQueue({stage, sessions}: StageScope): ReactElement {
  const query = useListQuestionQueueQuery({id: stage.id});
  const [segment, setSegment] = useState<Segment>('pending');
  const [pending, approved] = partition(
    query.data?.items ?? [],
    question => question.status === 'pending',
  );
  const segments: Option<Segment>[] = [
    {value: 'pending', label: `Waiting (${pending.length})`},
    {value: 'approved', label: `Approved (${approved.length})`},
  ];

  return (
    <>
      <ListToolbar>
        <Segments options={segments} value={segment} onChange={setSegment} />
      </ListToolbar>
      <QuestionList
        key={segment}
        query={query}
        questions={segment === 'pending' ? pending : approved}
        sessions={sessions}
      />
    </>
  );
}

function QuestionList({query, questions, sessions}: ListProps): ReactElement {
  const settledIds = compact(
    useDebouncedValue(
      questions.map(question => question.id).join(),
      REORDER_LOCK_MS,
    ).split(','),
  );
  const movedQuestions = questions.filter(
    ({id}, index) => id !== (settledIds[index] ?? id),
  );
  return (
    <QueryList
      query={query}
      selectItems={() => questions}
      getKey={question => question.id}
      renderItem={question => (
        <QueuedQuestionCard
          question={question}
          sessionTitle={
            sessions.find(session => session.id === question.sessionId)?.title
          }
          isLocked={movedQuestions.includes(question)}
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
  );
}
