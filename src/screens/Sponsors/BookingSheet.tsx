import {formatUkClock, type Sponsor} from '@foyer/contract';
import {uniq} from 'es-toolkit';
import CalendarXIcon from 'lucide-react-native/icons/calendar-x';
import {type ReactElement, useState} from 'react';
import {toFailure} from '../../api/failure';
import {
  useBookSlotMutation,
  useListSponsorSlotsQuery,
} from '../../api/sponsors';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Notice} from '../../components/Notice';
import {Sheet} from '../../components/Sheet';
import {SlotPicker} from '../../components/SlotPicker';
import {FieldError} from '../../components/TextField';
import {QueryView} from '../../containers/QueryView';
import {useMeetingViews} from '../../containers/useMeetingViews';
import {useNow} from '../../store/useNow';

type Props = {sponsor: Sponsor; onClose: () => void};

export function BookingSheet({sponsor, onClose}: Props): ReactElement {
  const now = useNow();
  const query = useListSponsorSlotsQuery({id: sponsor.id});
  const [bookSlot, {error}] = useBookSlotMutation();
  const [chosenTime, setChosenTime] = useState<string>();
  const busyTimes = useMeetingViews()
    .filter(meeting => meeting.status === 'accepted')
    .map(meeting => meeting.startsAt);

  // Several representatives can offer the same time. It is available while any of them is free.
  const futureSlots =
    query.data?.items.filter(slot => Date.parse(slot.startsAt) > now) ?? [];
  const freeSlots = futureSlots.filter(
    slot => !slot.booked && !busyTimes.includes(slot.startsAt),
  );
  const times = uniq(futureSlots.map(slot => slot.startsAt)).map(startsAt => ({
    startsAt,
    isAvailable: freeSlots.some(slot => slot.startsAt === startsAt),
  }));
  const chosenSlot = freeSlots.find(slot => slot.startsAt === chosenTime);

  async function bookChosenSlot(): Promise<void> {
    if (chosenSlot && (await bookSlot({id: chosenSlot.id})).data) {
      onClose();
    }
  }

  const footer = (
    <>
      <FieldError message={error && toFailure(error).message} />
      {times.length > 0 && (
        <Button
          label={
            chosenSlot
              ? `Book ${formatUkClock(chosenSlot.startsAt)}`
              : 'Choose a free time'
          }
          isDisabled={!chosenSlot}
          onPress={bookChosenSlot}
        />
      )}
    </>
  );

  return (
    <Sheet
      title={`Demo with ${sponsor.name}`}
      footer={footer}
      onClose={onClose}>
      <QueryView query={query}>
        {() =>
          times.length > 0 ? (
            <>
              <SlotPicker
                slots={times}
                value={chosenSlot?.startsAt}
                onChange={setChosenTime}
              />
              <Notice
                text={`Booking gives ${sponsor.name} your name, job title and company.`}
              />
            </>
          ) : (
            <EmptyState
              icon={CalendarXIcon}
              title="No demo slots on offer"
              hint="You are welcome to visit the stand."
            />
          )
        }
      </QueryView>
    </Sheet>
  );
}
