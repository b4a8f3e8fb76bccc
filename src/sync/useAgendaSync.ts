import type {Announcement, Reminder} from '@foyer/contract';
import {compact, random} from 'es-toolkit';
import {agendaApi} from '../api/agenda';
import {refetchIfInFlight} from '../api/cacheThunks';
import {useAppDispatch} from '../store/hooks';
import {useLiveEvent, useWriteSent} from './listeners';

// Every phone receives `programme.changed` at once, so each waits a random part of this time.
const REFETCH_WINDOW_MS = 5000;

export function useAgendaSync(): void {
  const dispatch = useAppDispatch();
  const {updateQueryData, invalidateTags} = agendaApi.util;

  useLiveEvent('programme.changed', () =>
    setTimeout(
      () => dispatch(invalidateTags(['Agenda'])),
      random(REFETCH_WINDOW_MS),
    ),
  );

  useLiveEvent('nowNext.changed', ({stage}) => {
    dispatch(
      updateQueryData('getAgenda', undefined, agenda => {
        agenda.stages = agenda.stages.map(other =>
          other.id === stage.id ? stage : other,
        );
      }),
    );
    dispatch(refetchIfInFlight('getAgenda', 'Agenda'));
  });

  function replaceAnnouncement(id: string, announcement?: Announcement): void {
    dispatch(
      updateQueryData('listAnnouncements', undefined, list => {
        list.items = compact([
          announcement,
          ...list.items.filter(other => other.id !== id),
        ]);
      }),
    );
    dispatch(refetchIfInFlight('listAnnouncements', 'Announcements'));
  }
  useLiveEvent('announcement.new', ({announcement}) =>
    replaceAnnouncement(announcement.id, announcement),
  );
  useLiveEvent('announcement.removed', ({announcementId}) =>
    replaceAnnouncement(announcementId),
  );

  function replaceReminder(sessionId: string, reminder?: Reminder): void {
    dispatch(
      updateQueryData('listReminders', undefined, list => {
        list.items = compact([
          reminder,
          ...list.items.filter(other => other.sessionId !== sessionId),
        ]);
      }),
    );
    dispatch(refetchIfInFlight('listReminders', 'Reminders'));
  }
  useWriteSent('setReminder', ({response}) =>
    replaceReminder(response.sessionId, response),
  );
  useWriteSent('removeReminder', ({item}) =>
    replaceReminder(item.request.sessionId),
  );
}
