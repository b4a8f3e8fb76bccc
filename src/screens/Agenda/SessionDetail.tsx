import {
  formatUkDay,
  formatUkRange,
  limits,
  type Session,
  type Stage,
} from '@foyer/contract';
import CalendarXIcon from 'lucide-react-native/icons/calendar-x';
import ChartColumnIcon from 'lucide-react-native/icons/chart-column';
import ClockIcon from 'lucide-react-native/icons/clock';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import MicVocalIcon from 'lucide-react-native/icons/mic-vocal';
import {type ReactElement, useState} from 'react';
import {useAgendaState} from '../../api/agenda';
import {usePollsState} from '../../api/polls';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {DetailRow} from '../../components/DetailRow';
import {EmptyState} from '../../components/EmptyState';
import {Column} from '../../components/layout';
import {ScrollBody} from '../../components/ScrollBody';
import {Segments} from '../../components/Segments';
import {SwitchRow} from '../../components/SwitchRow';
import type {Option} from '../../components/TabList';
import {PollCard} from '../../containers/PollCard';
import {QueryView} from '../../containers/QueryView';
import {useRefresh} from '../../store/hooks';
import {SessionQuestions} from './SessionQuestions';
import {SessionStatusChip} from './SessionStatusChip';
import {useReminder} from './useReminder';

type Segment = 'about' | 'questions' | 'polls';

const segments: Option<Segment>[] = [
  {value: 'about', label: 'About'},
  {value: 'questions', label: 'Q&A'},
  {value: 'polls', label: 'Polls'},
];

export function SessionDetail({sessionId}: {sessionId: string}): ReactElement {
  const agenda = useAgendaState().data;
  const refresh = useRefresh();
  const [segment, setSegment] = useState<Segment>('about');
  const session = agenda?.sessions.find(
    candidate => candidate.id === sessionId,
  );
  const stage = agenda?.stages.find(
    candidate => candidate.id === session?.stageId,
  );
  if (!session || !stage) {
    return (
      <EmptyState
        icon={CalendarXIcon}
        title="Session not found"
        hint="Go back to the Agenda for the current programme."
      />
    );
  }

  const header = (
    <Column>
      <SessionStatusChip session={session} />
      <AppText role="heading" variant="title">
        {session.title}
      </AppText>
      <Segments options={segments} value={segment} onChange={setSegment} />
    </Column>
  );
  if (segment === 'questions') {
    return <SessionQuestions session={session} header={header} />;
  }
  return (
    <ScrollBody gap="card" onRefresh={refresh}>
      {header}
      {segment === 'about' ? (
        <SessionAbout session={session} stage={stage} />
      ) : (
        <SessionPolls sessionId={sessionId} />
      )}
    </ScrollBody>
  );
}

function SessionAbout({
  session,
  stage,
}: {
  session: Session;
  stage: Stage;
}): ReactElement {
  const {isOn, toggleReminder} = useReminder(session);
  const {startsAt, endsAt, speakers, description} = session;
  return (
    <>
      <Card>
        <DetailRow
          icon={ClockIcon}
          title={`${formatUkRange(startsAt, endsAt)} UK time`}
          detail={formatUkDay(startsAt)}
        />
        <DetailRow icon={MapPinIcon} title={stage.name} />
        {speakers.length > 0 && (
          <DetailRow icon={MicVocalIcon} title={speakers.join(', ')} />
        )}
      </Card>
      <Card>
        <SwitchRow
          label="Remind me"
          hint={`${limits.reminderLeadMinutes} minutes before it starts`}
          value={isOn}
          onChange={toggleReminder}
        />
      </Card>
      {description !== '' && <AppText selectable>{description}</AppText>}
    </>
  );
}

function SessionPolls({sessionId}: {sessionId: string}): ReactElement {
  return (
    <QueryView query={usePollsState()}>
      {({items}) => {
        const polls = items.filter(poll => poll.sessionId === sessionId);
        return polls.length > 0 ? (
          polls.map(poll => <PollCard key={poll.id} poll={poll} />)
        ) : (
          <EmptyState
            icon={ChartColumnIcon}
            title="No polls yet"
            hint="A poll appears here, and on Home, the moment it opens."
          />
        );
      }}
    </QueryView>
  );
}
