import {
  getNowNext,
  type NowNext,
  type Poll,
  type PublicQuestion,
  type Session,
  type Stage,
} from '@foyer/contract';
import {subMinutes} from 'date-fns';
import sql from 'sql-template-tag';
import type {Queryable} from '../../platform/database';
import {getEvent} from '../agenda/event';
import {sessionColumnsSql, stageColumnsSql} from '../agenda/sessions';
import {queryPolls} from '../polls/polls';
import {publicQuestionColumnsSql} from '../questions/questions';

const QUESTION_COUNT = 4;
const CLOSED_POLL_DISPLAY_MINUTES = 2;

export type ProjectorContent = NowNext & {
  eventName: string;
  stageName: string;
  now: Date;
  /** The question on stage comes first. */
  questions: PublicQuestion[];
  poll: Poll | undefined;
};

/** Returns undefined when `token` is unknown or revoked. */
export async function findProjectorContent(
  database: Queryable,
  token: string,
  now: Date,
): Promise<ProjectorContent | undefined> {
  const stage = await database.queryFirst<Stage>(
    sql`SELECT ${stageColumnsSql} FROM stages WHERE projector_token = ${token}`,
  );
  if (!stage) {
    return undefined;
  }
  const sessions = await database.queryRows<Session>(sql`
    SELECT ${sessionColumnsSql} FROM sessions WHERE stage_id = ${stage.id} ORDER BY starts_at, ends_at DESC, id`);
  const sessionIds = sessions.map(session => session.id);
  const nowNext = getNowNext(stage, sessions, now.getTime());
  // Between sessions the previous one may be overrunning, so its Q&A stays up.
  const questionSession =
    nowNext.current ??
    sessions.findLast(
      session => !session.isCancelled && new Date(session.startsAt) <= now,
    );
  const questions = await database.queryRows<PublicQuestion>(sql`
    SELECT ${publicQuestionColumnsSql} FROM questions
    WHERE (session_id = ${questionSession?.id} AND status = 'approved' AND NOT is_answered)
      OR (session_id = ANY(${sessionIds}) AND is_on_stage)
    ORDER BY is_on_stage DESC, upvotes DESC, created_at LIMIT ${QUESTION_COUNT}`);
  const polls = await queryPolls(
    database,
    sql`(session_id IS NULL OR session_id = ANY(${sessionIds}))
      AND (status = 'open' OR closed_at > ${subMinutes(now, CLOSED_POLL_DISPLAY_MINUTES)})`,
  );
  const event = await getEvent(database);
  return {
    ...nowNext,
    eventName: event.name,
    stageName: stage.name,
    now,
    questions,
    poll: polls[0],
  };
}
