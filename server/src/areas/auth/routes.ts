import {ApiError} from '../../platform/errors';
import {
  defineRoute,
  defineWriteRoute,
  type Area,
} from '../../platform/http/route';
import {enqueueJob} from '../../platform/jobs';
import {ensureUser, getUser} from '../account/users';
import {mailCodeJob} from './codeMail';
import {consumeCode, purgeSignInRecordsJob, recordCodeRequest} from './codes';
import {deleteToken, issueToken} from './tokens';

export function createAuthArea(): Area {
  return {
    jobs: [mailCodeJob, purgeSignInRecordsJob],
    routes: [
      defineWriteRoute('requestCode', async ({transaction, input, now}) => {
        const requestId = await recordCodeRequest(
          transaction,
          input.email,
          now,
        );
        await enqueueJob(transaction, mailCodeJob, {requestId});
        return {};
      }),

      defineRoute(
        'verifyCode',
        async ({database, input: {email, code}, now}) => {
          const isCorrect = await database.runTransaction(transaction =>
            consumeCode(transaction, email, code, now),
          );
          if (!isCorrect) {
            throw new ApiError('invalid_code');
          }
          return database.runTransaction(async transaction => {
            const userId = await ensureUser(transaction, email, now);
            return {
              token: await issueToken(transaction, userId),
              user: await getUser(transaction, userId),
            };
          });
        },
      ),

      defineWriteRoute('signOut', async ({transaction, caller}) => {
        await deleteToken(transaction, caller);
        return {};
      }),
    ],
  };
}
