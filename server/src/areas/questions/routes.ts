import {moderationActions} from '@foyer/contract';
import type {ServerContext} from '../../platform/context';
import {toList} from '../../platform/http/lists';
import {
  defineRoute,
  defineWriteRoute,
  type Area,
} from '../../platform/http/route';
import {broadcastThrottled} from '../../platform/throttledSignal';
import {listQuestionQueue, moderateQuestion} from './moderation';
import {
  askQuestion,
  getUpvoteCounts,
  listQuestions,
  setUpvote,
} from './questions';

/** Sends only the counts that changed, because each frame goes to every phone in the venue. */
function broadcastUpvotes(context: ServerContext): void {
  const sentCountsBySessionId = new Map<string, Record<string, number>>();
  broadcastThrottled(context, 'upvotes.changed', async sessionId => {
    const counts = await getUpvoteCounts(context.database, sessionId);
    const sentCounts = sentCountsBySessionId.get(sessionId);
    sentCountsBySessionId.set(sessionId, counts);
    const changedCounts = Object.entries(counts).filter(
      ([id, count]) => count !== sentCounts?.[id],
    );
    return {
      type: 'question.upvotes',
      sessionId,
      upvotes: Object.fromEntries(changedCounts),
    };
  });
}

export function createQuestionArea(context: ServerContext): Area {
  broadcastUpvotes(context);

  return {
    routes: [
      defineRoute('listQuestions', async ({database, caller, input}) =>
        toList(await listQuestions(database, caller.userId, input.id)),
      ),

      defineWriteRoute('askQuestion', ({transaction, caller, input, now}) =>
        askQuestion(transaction, caller.userId, input, now),
      ),

      defineWriteRoute('setUpvote', ({transaction, caller, input}) =>
        setUpvote(transaction, caller.userId, input),
      ),

      defineRoute('listQuestionQueue', async ({database, input}) =>
        toList(await listQuestionQueue(database, input.id)),
      ),

      ...moderationActions.map(action =>
        defineWriteRoute(action, ({transaction, input}) =>
          moderateQuestion(transaction, action, input.id),
        ),
      ),
    ],
  };
}
