import {HOUR_MS, listSlotTimes, type Session, SLOT_MS} from '@foyer/contract';
import {useState} from 'react';
import {useAgendaState} from '../api/agenda';
import type {Slot} from '../components/SlotPicker';
import {useNow} from '../store/useNow';
import {useReminderLeads} from '../sync/reminderLeads';
import {useMeetingViews} from './useMeetingViews';

type SlotChoice = {
  slots: Slot[];
  /** The chosen time, or else the first that is free for both people. */
  startsAt: string | undefined;
  isAvailable: boolean;
  remindedSession: Session | undefined;
  chooseTime: (startsAt: string) => void;
};

function overlapsSlot(session: Session, slotTime: string): boolean {
  const slotStart = Date.parse(slotTime);
  return (
    !session.isCancelled &&
    Date.parse(session.startsAt) < slotStart + SLOT_MS &&
    Date.parse(session.endsAt) > slotStart
  );
}

export function useSlotChoice(
  inviteeId: string,
  busyTimes: string[],
): SlotChoice {
  const agenda = useAgendaState().data;
  const now = useNow();
  const reminderLeads = useReminderLeads();
  const [chosenTime, chooseTime] = useState<string>();
  const requestedTimes = useMeetingViews()
    .filter(meeting => meeting.isLive && meeting.otherUserId === inviteeId)
    .map(meeting => meeting.startsAt);

  const currentHour = now - (now % HOUR_MS);
  const slots = (agenda ? listSlotTimes(agenda.event) : [])
    .filter(time => Date.parse(time) >= currentHour)
    .map(time => ({
      startsAt: time,
      isAvailable:
        Date.parse(time) > now &&
        !busyTimes.includes(time) &&
        !requestedTimes.includes(time),
    }));
  const startsAt = chosenTime ?? slots.find(slot => slot.isAvailable)?.startsAt;

  return {
    slots,
    startsAt,
    chooseTime,
    isAvailable: slots.some(
      slot => slot.startsAt === startsAt && slot.isAvailable,
    ),
    remindedSession: agenda?.sessions.find(
      session =>
        startsAt &&
        reminderLeads?.has(session.id) &&
        overlapsSlot(session, startsAt),
    ),
  };
}
