import type {ServerContext} from '../../platform/context';
import {toList} from '../../platform/http/lists';
import {
  defineRoute,
  defineWriteRoute,
  type Area,
} from '../../platform/http/route';
import {
  connectByScan,
  listConnections,
  removeConnection,
  setConnectionNote,
} from './connections';
import {createDirectorySearch} from './directory';
import {
  listMatches,
  recomputeAllMatchesJob,
  recomputeMatchesJob,
} from './matches';
import {getProfile} from './profiles';
import {exportVcards} from './vcards';

export function createPeopleArea(context: ServerContext): Area {
  const searchDirectory = createDirectorySearch(context.database);

  return {
    jobs: [recomputeMatchesJob, recomputeAllMatchesJob],
    routes: [
      defineRoute('searchPeople', ({caller, input}) =>
        searchDirectory(caller.userId, input),
      ),

      defineRoute('getProfile', ({database, caller, input, now}) =>
        getProfile(database, caller.userId, input.id, now),
      ),

      defineRoute('listMatches', async ({database, caller}) =>
        toList(await listMatches(database, caller.userId)),
      ),

      defineRoute('listConnections', async ({database, caller}) =>
        toList(await listConnections(database, caller.userId)),
      ),

      defineWriteRoute(
        'createConnection',
        ({transaction, caller, input, now}) =>
          connectByScan(transaction, caller.userId, input.qrPayload, now),
      ),

      defineWriteRoute('updateConnection', ({transaction, caller, input}) =>
        setConnectionNote(transaction, caller.userId, input),
      ),

      defineWriteRoute(
        'removeConnection',
        async ({transaction, caller, input}) => {
          await removeConnection(transaction, caller.userId, input.id);
          return {};
        },
      ),

      defineRoute('exportConnections', ({database, caller, input, now}) =>
        exportVcards(database, caller.userId, input.userId, now),
      ),
    ],
  };
}
