import {requireFound} from '../../platform/errors';
import {encodeQrImage} from '../../platform/files';
import {
  defineRoute,
  defineWriteRoute,
  type Area,
} from '../../platform/http/route';
import {startQuiz, submitQuiz} from './attempts';
import {findSponsorQuiz, saveQuiz} from './editing';
import {getLeaderboard} from './leaderboard';

export function createQuizArea(): Area {
  return {
    routes: [
      defineWriteRoute('startQuiz', ({transaction, caller, input}) =>
        startQuiz(transaction, caller.userId, input.standCode),
      ),

      defineWriteRoute('submitQuiz', ({transaction, caller, input, now}) =>
        submitQuiz(transaction, caller.userId, input, now),
      ),

      defineRoute('getLeaderboard', ({database, caller}) =>
        getLeaderboard(database, caller),
      ),

      defineRoute('getMyQuiz', async ({database, caller}) => ({
        quiz: (await findSponsorQuiz(database, caller.sponsorId)) ?? null,
      })),

      defineRoute('exportStandCode', async ({database, caller}) => {
        const quiz = requireFound(
          await findSponsorQuiz(database, caller.sponsorId),
        );
        return encodeQrImage(
          `stand-code-${quiz.standCode}.png`,
          quiz.standCode,
        );
      }),

      defineWriteRoute('saveQuiz', ({transaction, caller, input}) =>
        saveQuiz(transaction, caller.sponsorId, input),
      ),
    ],
  };
}
