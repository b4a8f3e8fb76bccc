import {createCache} from '../../platform/cache';
import type {ServerContext} from '../../platform/context';
import {toList} from '../../platform/http/lists';
import {prebuildJsonResponse} from '../../platform/http/prebuiltJson';
import {
  defineRoute,
  defineWriteRoute,
  type Area,
} from '../../platform/http/route';
import {
  createAnnouncement,
  listAnnouncements,
  removeAnnouncement,
} from './announcements';
import {getEvent} from './event';
import {listReminders, removeReminder, setReminder} from './reminders';
import {createSession, getAgenda, updateSession} from './sessions';

export function createAgendaArea({database}: ServerContext): Area {
  const agendaResponse = createCache(database.bus, {
    load: async () => prebuildJsonResponse(await getAgenda(database)),
  });
  database.bus.on('event', ({type}) => {
    if (type === 'programme.changed' || type === 'nowNext.changed') {
      agendaResponse.clear();
    }
  });

  return {
    routes: [
      defineRoute('getAgenda', () => agendaResponse.get()),

      defineRoute('getEvent', async () => {
        const {name, date, website} = await getEvent(database);
        return {name, date, website};
      }),

      defineWriteRoute('createSession', ({transaction, input}) =>
        createSession(transaction, input),
      ),

      defineWriteRoute('updateSession', ({transaction, input}) =>
        updateSession(transaction, input),
      ),

      defineRoute('listReminders', async ({caller}) =>
        toList(await listReminders(database, caller.userId)),
      ),

      defineWriteRoute('setReminder', ({transaction, caller, input}) =>
        setReminder(transaction, caller.userId, input),
      ),

      defineWriteRoute(
        'removeReminder',
        async ({transaction, caller, input}) => {
          await removeReminder(transaction, caller.userId, input.sessionId);
          return {};
        },
      ),

      defineRoute('listAnnouncements', async () =>
        toList(await listAnnouncements(database)),
      ),

      defineWriteRoute('createAnnouncement', ({transaction, input, now}) =>
        createAnnouncement(transaction, input.text, now),
      ),

      defineWriteRoute('removeAnnouncement', async ({transaction, input}) => {
        await removeAnnouncement(transaction, input.id);
        return {};
      }),
    ],
  };
}
