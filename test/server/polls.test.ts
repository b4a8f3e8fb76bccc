import {getVoteCount} from '@foyer/contract';
import {countBy, delay, range} from 'es-toolkit';
import {openTestPoll} from '../support/scenarios';
import {expect, test} from '../support/serverTest';

async function preparePoll(server) {
  const [editor, voter] = [
    await server.createEditor(),
    await server.createUser(),
  ];
  const poll = await openTestPoll(editor);
  return {
    editor,
    voter,
    poll,
    castVote: (optionIndex, idempotencyKey?) =>
      voter.call(
        'castVote',
        {id: poll.id, optionId: poll.options[optionIndex].id},
        idempotencyKey,
      ),
    countVotes: async () =>
      getVoteCount((await editor.listItems('listPolls'))[0]),
  };
}

test('concurrent votes by one person count once', async ({server}) => {
  const {castVote, countVotes} = await preparePoll(server);

  const results = await Promise.allSettled(
    range(10).map(index => castVote(index % 2)),
  );

  expect(countBy(results, result => result.status)).toEqual({
    fulfilled: 1,
    rejected: 9,
  });
  expect(await countVotes()).toBe(1);
});

test('the retry of a counted vote succeeds even after the poll closes', async ({
  server,
}) => {
  const {editor, poll, castVote} = await preparePoll(server);
  const vote = await castVote(0, 'key');
  await editor.call('closePoll', poll);

  expect(await castVote(0, 'key')).toEqual(vote);
});

test('a closed poll refuses a vote', async ({server}) => {
  const {editor, poll, castVote} = await preparePoll(server);
  await editor.call('closePoll', poll);

  await expect(castVote(0)).rejects.toThrow('409 poll_closed');
});

test('an option of another poll is refused', async ({server}) => {
  const {editor, voter, poll} = await preparePoll(server);
  const otherPoll = await openTestPoll(editor);

  await expect(
    voter.call('castVote', {id: poll.id, optionId: otherPoll.options[0].id}),
  ).rejects.toThrow('400');
});

test('a draft poll is hidden from attendees', async ({server}) => {
  const {editor, voter, poll} = await preparePoll(server);

  await editor.call('createPoll', {
    question: 'Secret?',
    options: ['Yes', 'No'],
  });

  expect(await voter.listItems('listPolls')).toMatchObject([{id: poll.id}]);
});

test('the final totals include exactly the votes acknowledged while the poll was closing', async ({
  server,
}) => {
  const {editor, poll, countVotes} = await preparePoll(server);
  const voters = await server.createUsers(30);

  const votes = voters.map((voter, index) =>
    delay(index * 2).then(() =>
      voter.sendRequest('castVote', {
        id: poll.id,
        optionId: poll.options[0].id,
      }),
    ),
  );
  await votes[0];
  await editor.call('closePoll', poll);

  expect(await countVotes()).toBe(
    (await Promise.all(votes)).filter(response => response.status === 200)
      .length,
  );
});

test('a closed poll keeps its totals when a voter is deleted', async ({
  server,
}) => {
  const {editor, voter, poll, castVote, countVotes} = await preparePoll(server);
  await castVote(0);
  await editor.call('closePoll', poll);

  await voter.call('deleteMe');

  expect(await countVotes()).toBe(1);
});
