import {mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {
  formatCount,
  formatUkClock,
  getVotePercentage,
  type PublicQuestion,
} from '@foyer/contract';
import sql from 'sql-template-tag';
import {queryPolls} from '../areas/polls/polls';
import {publicQuestionColumnsSql} from '../areas/questions/questions';
import type {Queryable} from '../platform/database';
import {formatCsv} from '../platform/files';

type ExportFile = {fileName: string; summary: string; content: string};

function describeOutcome({status, isAnswered}: PublicQuestion): string {
  switch (status) {
    case 'pending':
      return 'Awaiting approval';
    case 'rejected':
      return 'Rejected';
    case 'approved':
      return isAnswered ? 'Answered' : 'Approved, not answered';
  }
}

async function buildQuestionsFile(database: Queryable): Promise<ExportFile> {
  const questions = await database.queryRows<
    PublicQuestion & {stageName: string; sessionTitle: string}
  >(sql`
    SELECT ${publicQuestionColumnsSql}, stages.name AS "stageName", title AS "sessionTitle"
    FROM questions JOIN sessions ON sessions.id = session_id JOIN stages ON stages.id = stage_id
    ORDER BY starts_at, position, session_id, upvotes DESC, created_at`);
  return {
    fileName: 'questions.csv',
    summary: formatCount(questions.length, 'question'),
    content: formatCsv(
      ['Stage', 'Session', 'Asked (UK time)', 'Question', 'Upvotes', 'Outcome'],
      questions.map(question => [
        question.stageName,
        question.sessionTitle,
        formatUkClock(question.createdAt),
        question.text,
        question.upvotes,
        describeOutcome(question),
      ]),
    ),
  };
}

async function buildPollsFile(database: Queryable): Promise<ExportFile> {
  const polls = await queryPolls(database, sql`status <> 'draft'`);
  const sessions = await database.queryRows<{id: string; title: string}>(
    sql`SELECT id, title FROM sessions`,
  );
  return {
    fileName: 'polls.csv',
    summary: formatCount(polls.length, 'poll'),
    content: formatCsv(
      ['Session', 'Poll', 'Status', 'Option', 'Votes', 'Percentage'],
      polls
        .toReversed()
        .flatMap(poll =>
          poll.options.map(({label, votes}) => [
            sessions.find(session => session.id === poll.sessionId)?.title,
            poll.question,
            poll.status,
            label,
            votes,
            getVotePercentage(poll, votes),
          ]),
        ),
    ),
  };
}

export async function exportResults(
  database: Queryable,
  outputDirectory: string,
): Promise<string[]> {
  const files = [
    await buildQuestionsFile(database),
    await buildPollsFile(database),
  ];
  await mkdir(outputDirectory, {recursive: true});
  return Promise.all(
    files.map(async ({fileName, summary, content}) => {
      const filePath = path.join(outputDirectory, fileName);
      await writeFile(filePath, content);
      return `Wrote ${summary} to ${filePath}`;
    }),
  );
}
