import {countBy, range} from 'es-toolkit';
import {expect, test} from '../support/serverTest';

async function prepareSession(server) {
  const [author, reader] = await server.createUsers(2);
  const session = await server.createSession();
  return {
    author,
    reader,
    session,
    editor: await server.createEditor(),
    askQuestion: (text = 'Why?') =>
      author.call('askQuestion', {sessionId: session.id, text}),
  };
}

test('concurrent requests leave at most five questions pending', async ({
  server,
}) => {
  const {askQuestion} = await prepareSession(server);

  const results = await Promise.allSettled(range(12).map(() => askQuestion()));

  expect(countBy(results, result => result.status)).toEqual({
    fulfilled: 5,
    rejected: 7,
  });
});

test('a question may have 280 characters but not 281', async ({server}) => {
  const {askQuestion} = await prepareSession(server);

  await expect(askQuestion('😀'.repeat(280))).resolves.toMatchObject({
    status: 'pending',
  });
  await expect(askQuestion('x'.repeat(281))).rejects.toThrow('400');
});

test('when two editors decide at once, the second is told', async ({
  server,
}) => {
  const {askQuestion, editor} = await prepareSession(server);
  const {id} = await askQuestion();

  const responses = await Promise.all(
    ['approveQuestion', 'rejectQuestion'].map(name =>
      editor.sendRequest(name, {id}),
    ),
  );

  expect(responses.map(response => response.status).sort()).toEqual([200, 409]);
});

test('putting a question on stage takes the previous one off', async ({
  server,
}) => {
  const {askQuestion, editor, reader, session} = await prepareSession(server);

  for (const text of ['First', 'Second']) {
    await editor.call(
      'stageQuestion',
      await editor.call('approveQuestion', await askQuestion(text)),
    );
  }

  expect(
    await reader.listItems('listQuestions', {id: session.id}),
  ).toMatchObject([{isOnStage: false}, {text: 'Second', isOnStage: true}]);
});

test('a retracted question disappears for others', async ({server}) => {
  const {askQuestion, editor, reader, session} = await prepareSession(server);

  await editor.call(
    'retractQuestion',
    await editor.call('approveQuestion', await askQuestion()),
  );

  expect(await reader.listItems('listQuestions', {id: session.id})).toEqual([]);
});

test('a repeated upvote counts once', async ({server}) => {
  const {askQuestion, editor, reader} = await prepareSession(server);
  const {id} = await editor.call('approveQuestion', await askQuestion());
  await reader.call('setUpvote', {id, isUpvoted: true});

  expect(await reader.call('setUpvote', {id, isUpvoted: true})).toMatchObject({
    upvotes: 1,
  });
});

test('a pending question cannot be read by upvoting it', async ({server}) => {
  const {askQuestion, reader} = await prepareSession(server);
  const {id} = await askQuestion();

  await expect(reader.call('setUpvote', {id, isUpvoted: true})).rejects.toThrow(
    '404',
  );
});

test('of 200 questions with six answered, each author sees the outcome of their own', async ({
  server,
}) => {
  const {editor, session} = await prepareSession(server);
  const authors = await server.createUsers(40);
  const questions = await Promise.all(
    range(200).map(index =>
      authors[index % 40].call('askQuestion', {
        sessionId: session.id,
        text: `Question ${index}`,
      }),
    ),
  );

  for (const question of questions.slice(0, 6)) {
    await editor.call(
      'answerQuestion',
      await editor.call('approveQuestion', question),
    );
  }
  await Promise.all(
    questions
      .slice(6, 40)
      .map(question => editor.call('rejectQuestion', question)),
  );

  for (const [index, author] of authors.entries()) {
    const ownQuestions = (
      await author.listItems('listQuestions', {id: session.id})
    ).filter(question => question.authorId);
    const outcomes = countBy(ownQuestions, question =>
      question.isAnswered ? 'answered' : question.status,
    );
    expect(outcomes).toEqual({
      pending: 4,
      [index < 6 ? 'answered' : 'rejected']: 1,
    });
  }
});
