import {
  type Agenda,
  type EventDetails,
  formatUkClock,
  getEventPhase,
  getNowNext,
  parseUkTime,
} from '@foyer/contract';
import {useNavigation} from '@react-navigation/native';
import PartyPopperIcon from 'lucide-react-native/icons/party-popper';
import type {ReactElement} from 'react';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {Notice} from '../../components/Notice';
import {Section} from '../../components/Section';
import {useNow} from '../../store/useNow';
import {CountdownHero} from './CountdownHero';
import {NowNextCard} from './NowNextCard';

/** A countdown before the day, Now and Next on it, and a closing card after it. */
export function DayOverview({
  agenda: {event, stages, sessions},
}: {
  agenda: Agenda;
}): ReactElement {
  const now = useNow();
  const phase = getEventPhase(event, now);
  const activeStages = stages
    .map(stage => ({stage, ...getNowNext(stage, sessions, now)}))
    .filter(({current, next}) => current ?? next);
  const hasClosed =
    now >= parseUkTime(event.date, event.closesAt).getTime() &&
    activeStages.length === 0;

  if (phase === 'before') {
    return <CountdownHero event={event} now={now} />;
  }
  if (phase === 'after' || hasClosed) {
    return <ClosingCard event={event} />;
  }
  return (
    <Section title="Now and next" note={`${formatUkClock(now)} UK time`}>
      {activeStages.map(stageState => (
        <NowNextCard key={stageState.stage.id} {...stageState} now={now} />
      ))}
      {activeStages.length === 0 && (
        <Notice text="There are no more sessions in today’s programme." />
      )}
    </Section>
  );
}

function ClosingCard({event}: {event: EventDetails}): ReactElement {
  const navigation = useNavigation();
  return (
    <Card>
      <EmptyState
        icon={PartyPopperIcon}
        title="Thank you for coming"
        hint={`${event.name} has closed. Your connections and messages are still here.`}>
        <Button
          label="See who you met"
          onPress={() =>
            navigation.navigate('Tabs', {
              screen: 'People',
              params: {segment: 'connections'},
            })
          }
        />
      </EmptyState>
    </Card>
  );
}
