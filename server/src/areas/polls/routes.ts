import sql from 'sql-template-tag';
import {createBatcher} from '../../platform/batcher';
import {createCache} from '../../platform/cache';
import type {ServerContext} from '../../platform/context';
import {toList} from '../../platform/http/lists';
import {
  defineRoute,
  defineWriteRoute,
  type Area,
} from '../../platform/http/route';
import {broadcastThrottled} from '../../platform/throttledSignal';
import {
  closePoll,
  createPoll,
  deletePoll,
  getPoll,
  openPoll,
  queryPolls,
  updatePoll,
} from './polls';
import {
  assertBallotIsRetry,
  attachOwnVotes,
  insertBallots,
  type Ballot,
} from './votes';

export function createPollArea(context: ServerContext): Area {
  const {database} = context;

  const submitBallot = createBatcher((ballots: Ballot[]) =>
    database.runTransaction(transaction => insertBallots(transaction, ballots)),
  );

  const publicPolls = createCache(database.bus, {
    load: () => queryPolls(database, sql`status <> 'draft'`),
  });
  database.bus.on('votes.changed', publicPolls.clear);
  database.bus.on('event', ({type}) => {
    if (type === 'poll.opened' || type === 'poll.closed') {
      publicPolls.clear();
    }
  });

  broadcastThrottled(context, 'votes.changed', async pollId => {
    const {options} = await getPoll(database, pollId);
    return {
      type: 'poll.tally',
      pollId,
      votes: options.map(option => option.votes),
    };
  });

  return {
    routes: [
      defineRoute('castVote', async ({caller, input, idempotencyKey}) => {
        const vote = {
          pollId: input.id,
          userId: caller.userId,
          optionId: input.optionId,
        };
        const ballot = {...vote, idempotencyKey};
        if (!(await submitBallot(ballot))) {
          await assertBallotIsRetry(database, ballot);
        }
        return vote;
      }),

      defineRoute('listPolls', async ({caller}) =>
        toList(
          await attachOwnVotes(
            database,
            caller.userId,
            await publicPolls.get(),
          ),
        ),
      ),

      defineRoute('listDraftPolls', async () =>
        toList(await queryPolls(database, sql`status = 'draft'`)),
      ),

      defineWriteRoute('createPoll', ({transaction, input}) =>
        createPoll(transaction, input),
      ),

      defineWriteRoute('updatePoll', ({transaction, input}) =>
        updatePoll(transaction, input.id, input),
      ),

      defineWriteRoute('deletePoll', async ({transaction, input}) => {
        await deletePoll(transaction, input.id);
        return {};
      }),

      defineWriteRoute('openPoll', ({transaction, input, now}) =>
        openPoll(transaction, input.id, now),
      ),

      defineWriteRoute('closePoll', ({transaction, input, now}) =>
        closePoll(transaction, input.id, now),
      ),
    ],
  };
}
