import {
  type Delay,
  formatUkClock,
  getNowNext,
  MINUTE_MS,
  type Session,
  type Stage,
} from '@foyer/contract';
import TimerIcon from 'lucide-react-native/icons/timer';
import {type ReactElement, useState} from 'react';
import {toFailure} from '../../api/failure';
import {useDelayStageMutation, useUndoDelayMutation} from '../../api/stages';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {ChoiceChip, ChoiceGroup} from '../../components/ChoiceChip';
import {Notice} from '../../components/Notice';
import {RadioCards} from '../../components/RadioCards';
import {Section} from '../../components/Section';
import {Sheet} from '../../components/Sheet';
import {FieldError} from '../../components/TextField';
import {showToast} from '../../components/toasts';
import {reportResult} from '../../containers/results';
import {useNow} from '../../store/useNow';

type Props = {stage: Stage; sessions: Session[]; lastDelay: Delay | null};

type SheetProps = {
  sessions: Session[];
  initialSession: Session;
  onClose: () => void;
};

const DELAY_CHOICES_MINUTES = [5, 10, 15, 20, 30, 45];

export function DelaySection({
  stage,
  sessions,
  lastDelay,
}: Props): ReactElement {
  const [undoDelay] = useUndoDelayMutation();
  const [isPreviewing, setIsPreviewing] = useState(false);
  const {current, next} = getNowNext(stage, sessions, useNow());
  const firstSession = next ?? current;

  return (
    <Section title="Running late">
      <Card>
        <AppText variant="detail">
          {firstSession
            ? 'Move the rest of this stage later. You see the new times first.'
            : 'This stage has no sessions left to move.'}
        </AppText>
        {firstSession && (
          <Button
            icon={TimerIcon}
            label="Delay this stage"
            onPress={() => setIsPreviewing(true)}
          />
        )}
        {lastDelay && (
          <Button
            variant="quiet"
            label={`Undo the ${lastDelay.minutes}-minute delay`}
            onPress={async () =>
              reportResult(await undoDelay({id: lastDelay.id}), 'Delay undone')
            }
          />
        )}
      </Card>
      {isPreviewing && firstSession && (
        <DelaySheet
          sessions={sessions}
          initialSession={firstSession}
          onClose={() => setIsPreviewing(false)}
        />
      )}
    </Section>
  );
}

function DelaySheet({
  sessions,
  initialSession,
  onClose,
}: SheetProps): ReactElement {
  const [delayStage, {error}] = useDelayStageMutation();
  const [minutes, setMinutes] = useState(10);
  const [firstSession, setFirstSession] = useState(initialSession);
  // The session before the next one may itself have started late.
  const candidates = sessions.slice(
    Math.max(sessions.indexOf(initialSession) - 1, 0),
  );

  function describeMove({startsAt, title}: Session): string {
    const newTime =
      startsAt >= firstSession.startsAt
        ? ` → ${formatUkClock(Date.parse(startsAt) + minutes * MINUTE_MS)}`
        : ', unchanged';
    return `${formatUkClock(startsAt)}${newTime}\n${title}`;
  }

  async function applyDelay(): Promise<void> {
    if ((await delayStage({fromSessionId: firstSession.id, minutes})).data) {
      showToast(`Stage moved by ${minutes} minutes`);
      onClose();
    }
  }

  return (
    <Sheet
      title="Delay this stage"
      onClose={onClose}
      footer={
        <>
          <FieldError message={error && toFailure(error).message} />
          <Button label={`Delay by ${minutes} minutes`} onPress={applyDelay} />
        </>
      }>
      <ChoiceGroup label="Minutes" role="radiogroup">
        {DELAY_CHOICES_MINUTES.map(choice => (
          <ChoiceChip
            key={choice}
            role="radio"
            label={String(choice)}
            isChecked={choice === minutes}
            onPress={() => setMinutes(choice)}
          />
        ))}
      </ChoiceGroup>
      <Notice text="Home, the Agenda, the projector and reminders follow. A phone on which Foyer is closed keeps its old reminder until Foyer next opens." />
      <AppText variant="label">First session to move</AppText>
      <RadioCards
        label="First session to move"
        options={candidates.map(session => ({
          value: session.id,
          label: describeMove(session),
        }))}
        value={firstSession.id}
        onChange={id =>
          setFirstSession(
            sessions.find(session => session.id === id) ?? initialSession,
          )
        }
      />
    </Sheet>
  );
}
