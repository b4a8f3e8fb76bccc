import {readFile} from 'node:fs/promises';
import path from 'node:path';
import {countBy} from 'es-toolkit';
import Papa from 'papaparse';
import sql from 'sql-template-tag';
import {expect, test} from './organiserTest';

async function exportRows(organiser, fileName) {
  await organiser.runCommand(['export', 'results']);
  const text = await readFile(
    path.join(organiser.directory, 'results', fileName),
    'utf8',
  );
  return Papa.parse(text, {header: true}).data;
}

test('200 questions, six of them answered, are exported with their outcomes', async ({
  organiser,
  server,
  database,
}) => {
  const session = await server.createSession();
  const editor = await server.createEditor();
  const questions = await database.queryRows(sql`
    INSERT INTO questions (session_id, text, status, created_at)
    SELECT ${session.id}, 'Question ' || number, 'approved', ${session.startsAt}
    FROM generate_series(1, 200) number RETURNING id`);
  for (const {id} of questions.slice(0, 6)) {
    await editor.call('answerQuestion', {id});
  }
  await editor.call('retractQuestion', {id: questions[6].id});

  const rows = await exportRows(organiser, 'questions.csv');

  expect(countBy(rows, row => row.Outcome)).toEqual({
    Answered: 6,
    Rejected: 1,
    'Approved, not answered': 193,
  });
});

test('an exported question has no author and is not a formula', async ({
  organiser,
  server,
}) => {
  const session = await server.createSession();
  const author = await server.createUser();
  await author.call('askQuestion', {sessionId: session.id, text: '=1+1'});

  expect(await exportRows(organiser, 'questions.csv')).toEqual([
    {
      Stage: 'Main',
      Session: session.title,
      'Asked (UK time)': '09:00',
      Question: "'=1+1",
      Upvotes: '0',
      Outcome: 'Awaiting approval',
    },
  ]);
});

test('poll totals are exported, without drafts', async ({
  organiser,
  server,
}) => {
  const editor = await server.createEditor();
  const options = ['Buy', 'Build'];
  await editor.call('createPoll', {question: 'Draft?', options});
  const poll = await editor.call('createPoll', {question: 'Which?', options});
  await editor.call('openPoll', {id: poll.id});
  await editor.call('castVote', {id: poll.id, optionId: poll.options[1].id});

  const pollCells = {Session: '', Poll: 'Which?', Status: 'open'};
  expect(await exportRows(organiser, 'polls.csv')).toEqual([
    {...pollCells, Option: 'Buy', Votes: '0', Percentage: '0'},
    {...pollCells, Option: 'Build', Votes: '1', Percentage: '100'},
  ]);
});
