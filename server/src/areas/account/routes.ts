import {
  defineRoute,
  defineWriteRoute,
  type Area,
} from '../../platform/http/route';
import {exportPersonalData} from './dataExport';
import {deleteAccount} from './deletion';
import {updateUser} from './update';
import {mailUserJob} from './userMail';
import {getUser} from './users';

export function createAccountArea(): Area {
  return {
    jobs: [mailUserJob],
    routes: [
      defineRoute('getMe', ({database, caller}) =>
        getUser(database, caller.userId),
      ),

      defineWriteRoute('updateMe', ({transaction, caller, input}) =>
        updateUser(transaction, caller.userId, input),
      ),

      defineWriteRoute('deleteMe', async ({transaction, caller, now}) => {
        await deleteAccount(transaction, caller.userId, now);
        return {};
      }),

      defineRoute('exportMyData', ({database, caller, now}) =>
        exportPersonalData(database, caller.userId, now),
      ),
    ],
  };
}
