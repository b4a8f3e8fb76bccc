import {limits} from '@foyer/contract';
import {toList, toPage} from '../../platform/http/lists';
import {
  defineRoute,
  defineWriteRoute,
  type Area,
} from '../../platform/http/route';
import {
  getLatestRevision,
  listConflicts,
  listDoorEntriesAfter,
  recordScan,
  undoScan,
} from './scans';

export function createDoorArea(): Area {
  return {
    routes: [
      defineRoute('listDoorEntries', async ({database, input}) => {
        const entries = await listDoorEntriesAfter(
          database,
          Number(input.cursor),
        );
        return {
          ...toPage(entries, limits.doorPageSize, entry =>
            String(entry.revision),
          ),
          latestRevision: await getLatestRevision(database),
        };
      }),

      defineWriteRoute('recordDoorScan', ({transaction, caller, input, now}) =>
        recordScan(transaction, caller.userId, input, now),
      ),

      defineWriteRoute('undoDoorScan', ({transaction, input}) =>
        undoScan(transaction, input.id),
      ),

      defineRoute('listDoorConflicts', async ({database}) =>
        toList(await listConflicts(database)),
      ),
    ],
  };
}
