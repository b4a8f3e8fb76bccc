import {formatMeetingTitle, formatUkClock} from '@foyer/contract';
import {keyBy} from 'es-toolkit';
import {useEffect, useEffectEvent, useRef} from 'react';
import {useMeState} from '../api/account';
import {useAgendaState} from '../api/agenda';
import {useMeetingsState} from '../api/meetings';
import {showToast} from '../components/toasts';
import {useLiveEvent} from './listeners';
import {useReminderLeads} from './reminderLeads';

/** Shows a toast for the first record of which `describeChange` has something to say. */
function useChangeToast<Item extends {id: string}>(
  items: Item[] | undefined,
  describeChange: (item: Item, previous?: Item) => string | undefined,
): void {
  const previousItems = useRef(items);
  const reportChanges = useEffectEvent((before: Item[], after: Item[]) => {
    const itemsById = keyBy(before, item => item.id);
    const text = after
      .map(item => describeChange(item, itemsById[item.id]))
      .find(Boolean);
    if (text) {
      showToast(text, 'info');
    }
  });

  useEffect(() => {
    if (items && previousItems.current) {
      reportChanges(previousItems.current, items);
    }
    previousItems.current = items;
  }, [items]);
}

/** Tells the user, on whichever screen is open, of changes that affect where they should be. */
export function useChangeNotices(): void {
  const userId = useMeState().data?.id;
  const reminderLeads = useReminderLeads();

  useLiveEvent('announcement.new', ({announcement}) =>
    showToast(`Announcement: ${announcement.text}`, 'info'),
  );

  useChangeToast(
    useAgendaState().data?.sessions,
    ({id, title, startsAt, isCancelled}, previous) => {
      if (!previous || !reminderLeads?.has(id)) {
        return undefined;
      }
      if (isCancelled && !previous.isCancelled) {
        return `“${title}” has been cancelled`;
      }
      return startsAt === previous.startsAt
        ? undefined
        : `“${title}” now starts at ${formatUkClock(startsAt)}`;
    },
  );

  useChangeToast(useMeetingsState().data?.items, (meeting, previous) => {
    const {status, requesterId, startsAt} = meeting;
    const isOwnRequest = status === 'requested' && requesterId === userId;
    return status === previous?.status || status === 'expired' || isOwnRequest
      ? undefined
      : `${formatMeetingTitle(meeting)} at ${formatUkClock(startsAt)} ${status === 'accepted' ? 'confirmed' : status}`;
  });
}
