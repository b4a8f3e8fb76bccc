import {limits} from '@foyer/contract';
import {useMemo} from 'react';
import {useRemindersState} from '../api/agenda';
import {useOutboxItems} from '../store/hooks';

/** Maps each reminded session's id to its lead in minutes, including changes still in the outbox. */
export function useReminderLeads(): Map<string, number> | undefined {
  const reminders = useRemindersState().data?.items;
  const queuedChanges = useOutboxItems('setReminder', 'removeReminder');

  return useMemo(() => {
    if (!reminders && queuedChanges.length === 0) {
      return undefined;
    }
    const leads = new Map(
      reminders?.map(reminder => [reminder.sessionId, reminder.leadMinutes]),
    );
    for (const {name, request} of queuedChanges.filter(
      change => !change.refusal,
    )) {
      if (name === 'setReminder') {
        leads.set(request.sessionId, limits.reminderLeadMinutes);
      } else {
        leads.delete(request.sessionId);
      }
    }
    return leads;
  }, [reminders, queuedChanges]);
}
