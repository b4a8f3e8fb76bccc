import {formatUkClock, limits, type Person} from '@foyer/contract';
import {useNavigation} from '@react-navigation/native';
import CalendarXIcon from 'lucide-react-native/icons/calendar-x';
import {type ReactElement, useState} from 'react';
import {useAgendaState} from '../api/agenda';
import {toFailure} from '../api/failure';
import {
  useListBusySlotsQuery,
  useRequestMeetingMutation,
} from '../api/meetings';
import {AppText} from '../components/AppText';
import {Button} from '../components/Button';
import {ChoiceChip, ChoiceGroup} from '../components/ChoiceChip';
import {EmptyState} from '../components/EmptyState';
import {Notice} from '../components/Notice';
import {Sheet} from '../components/Sheet';
import {SlotPicker} from '../components/SlotPicker';
import {FieldError, TextField} from '../components/TextField';
import {TimeField} from '../components/TimeField';
import {showToast} from '../components/toasts';
import {useSlotChoice} from './useSlotChoice';

type Props = {
  invitee: Pick<Person, 'id' | 'name'>;
  initialPlace?: string;
  onSent?: () => void;
  onClose: () => void;
};

export function MeetingRequestSheet({
  invitee,
  initialPlace,
  onSent,
  onClose,
}: Props): ReactElement {
  const navigation = useNavigation();
  const agenda = useAgendaState().data;
  const busySlots = useListBusySlotsQuery({id: invitee.id});
  const {slots, startsAt, isAvailable, remindedSession, chooseTime} =
    useSlotChoice(invitee.id, busySlots.data?.items ?? []);
  const [requestMeeting, {error}] = useRequestMeetingMutation();
  const meetingPoints = agenda?.event.meetingPoints ?? [];
  const [place, setPlace] = useState(initialPlace ?? meetingPoints[0] ?? '');
  const [note, setNote] = useState('');
  const failure = error ?? busySlots.error;

  async function sendRequest(slotTime: string): Promise<void> {
    const {data} = await requestMeeting({
      inviteeId: invitee.id,
      startsAt: slotTime,
      place,
      note,
    });
    if (data) {
      showToast(`Request sent to ${invitee.name}`);
      onSent?.();
      onClose();
    }
  }

  function openThread(): void {
    onClose();
    navigation.navigate('Thread', {userId: invitee.id, name: invitee.name});
  }

  const title = `Meet ${invitee.name}`;
  if (!startsAt || toFailure(busySlots.error).code === 'meetings_disabled') {
    return (
      <Sheet title={title} onClose={onClose}>
        <EmptyState
          icon={CalendarXIcon}
          title={
            startsAt ? 'Not taking meeting requests' : 'No free slots left'
          }
          hint="You can still arrange a time by message.">
          <Button label="Send a message" onPress={openThread} />
        </EmptyState>
      </Sheet>
    );
  }

  const footer = (
    <>
      <FieldError message={failure && toFailure(failure).message} />
      <AppText variant="detail" align="center" numberOfLines={1}>
        {place.trim() || 'Scroll down to add a meeting point'}
      </AppText>
      <Button
        label={
          isAvailable
            ? `Send request for ${formatUkClock(startsAt)}`
            : 'Choose a free time'
        }
        isDisabled={!isAvailable || place.trim() === ''}
        onPress={() => sendRequest(startsAt)}
      />
    </>
  );

  return (
    <Sheet
      title={title}
      hasUnsavedText={note !== ''}
      footer={footer}
      onClose={onClose}>
      <SlotPicker slots={slots} value={startsAt} onChange={chooseTime} />
      {remindedSession && (
        <Notice
          text={`This overlaps “${remindedSession.title}”, which you set a reminder for.`}
        />
      )}
      <TimeField
        label="Or pick a time"
        value={startsAt}
        minuteInterval={15}
        onChange={chooseTime}
      />
      {meetingPoints.length > 0 && (
        <ChoiceGroup label="Suggested meeting points" role="radiogroup">
          {meetingPoints.map(point => (
            <ChoiceChip
              key={point}
              role="radio"
              label={point}
              isChecked={point === place}
              onPress={() => setPlace(point)}
            />
          ))}
        </ChoiceGroup>
      )}
      <TextField
        label="Meeting point"
        value={place}
        onChangeText={setPlace}
        maxLength={limits.nameLength}
      />
      <TextField
        label="Note (optional)"
        multiline
        value={note}
        onChangeText={setNote}
        maxLength={limits.noteLength}
      />
    </Sheet>
  );
}
