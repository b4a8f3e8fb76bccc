import type {Poll, VotablePoll} from '@foyer/contract';
import {refetchIfInFlight} from '../api/cacheThunks';
import {pollsApi} from '../api/polls';
import {useAppDispatch} from '../store/hooks';
import {useLiveEvent, useWriteSent} from './listeners';

export function usePollSync(): void {
  const dispatch = useAppDispatch();

  function patchPoll(
    pollId: string,
    applyPatch: (poll: VotablePoll) => void,
  ): void {
    dispatch(
      pollsApi.util.updateQueryData('listPolls', undefined, ({items}) =>
        items.filter(poll => poll.id === pollId).forEach(applyPatch),
      ),
    );
  }

  function upsertPoll({poll}: {poll: Poll}): void {
    dispatch(
      pollsApi.util.updateQueryData('listPolls', undefined, ({items}) => {
        const cachedPoll = items.find(other => other.id === poll.id);
        if (cachedPoll) {
          Object.assign(cachedPoll, poll);
        } else {
          items.unshift({...poll, myOptionId: null});
        }
      }),
    );
    dispatch(refetchIfInFlight('listPolls', 'Polls'));
  }
  useLiveEvent('poll.opened', upsertPoll);
  useLiveEvent('poll.closed', upsertPoll);

  useLiveEvent('poll.tally', ({pollId, votes}) =>
    patchPoll(pollId, poll => {
      // A tally can arrive after the final totals.
      if (poll.status === 'open') {
        poll.options = poll.options.map((option, index) => ({
          ...option,
          votes: votes[index] ?? 0,
        }));
      }
    }),
  );

  useWriteSent('castVote', ({response: vote}) => {
    patchPoll(vote.pollId, poll => {
      poll.myOptionId = vote.optionId;
      // The tally that includes this vote may be up to a second away.
      poll.options = poll.options.map(option =>
        option.id === vote.optionId
          ? {...option, votes: Math.max(option.votes, 1)}
          : option,
      );
    });
    dispatch(refetchIfInFlight('listPolls', 'Polls'));
  });
}
