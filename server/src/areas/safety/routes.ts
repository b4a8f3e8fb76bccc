import {toList} from '../../platform/http/lists';
import {
  defineRoute,
  defineWriteRoute,
  type Area,
} from '../../platform/http/route';
import {blockUser, listBlocks, unblockUser} from './blocks';
import {closeReport, createReport, listReports} from './reports';
import {liftSuspension, listSuspensions, suspendUser} from './suspensions';

export function createSafetyArea(): Area {
  return {
    routes: [
      defineRoute('listBlocks', async ({database, caller}) =>
        toList(await listBlocks(database, caller.userId)),
      ),

      defineWriteRoute('blockUser', ({transaction, caller, input, now}) =>
        blockUser(transaction, caller.userId, input.userId, now),
      ),

      defineWriteRoute('unblockUser', async ({transaction, caller, input}) => {
        await unblockUser(transaction, caller.userId, input.userId);
        return {};
      }),

      defineWriteRoute('createReport', ({transaction, caller, input, now}) =>
        createReport(transaction, caller.userId, input, now),
      ),

      defineRoute('listReports', async ({database}) =>
        toList(await listReports(database)),
      ),

      defineWriteRoute('closeReport', async ({transaction, input}) => {
        await closeReport(transaction, input.id);
        return {};
      }),

      defineRoute('listSuspensions', async ({database}) =>
        toList(await listSuspensions(database)),
      ),

      defineWriteRoute('suspendUser', ({transaction, input, now}) =>
        suspendUser(transaction, input.userId, now),
      ),

      defineWriteRoute('liftSuspension', async ({transaction, input}) => {
        await liftSuspension(transaction, input.userId);
        return {};
      }),
    ],
  };
}
