import {formatCount} from '@foyer/contract';
import {subMinutes} from 'date-fns';
import sql from 'sql-template-tag';
import {enqueueJob, type Job} from '../../platform/jobs';
import {mailUserJob} from '../account/userMail';
import {buildReachableSql} from '../people/visibility';

const UNREAD_MINUTES = 10;

/** Mails each recipient once. A conversation causes no further mail until it has been read. */
export const mailUnreadMessagesJob: Job = {
  name: 'mailUnreadMessages',
  schedule: '* * * * *',
  run: ({database, clock}) =>
    database.runTransaction(async transaction => {
      // The outer query sees `messages` as it was before the update.
      const recipients = await transaction.queryRows<{
        userId: string;
        messageCount: number;
      }>(sql`
        WITH overdue AS (
          UPDATE messages SET is_mailed = true
          WHERE NOT is_read AND NOT is_mailed AND created_at <= ${subMinutes(clock.getNow(), UNREAD_MINUTES)}
          RETURNING sender_id, recipient_id
        )
        SELECT recipient_id AS "userId", count(*) AS "messageCount"
        FROM overdue JOIN users person ON person.id = sender_id
        WHERE ${buildReachableSql(sql`recipient_id`)} AND NOT EXISTS (
          SELECT FROM messages mailed
          WHERE (mailed.sender_id, mailed.recipient_id) = (overdue.sender_id, overdue.recipient_id)
            AND NOT is_read AND is_mailed)
        GROUP BY recipient_id`);
      for (const {userId, messageCount} of recipients) {
        const summary = `You have ${formatCount(messageCount, 'unread message')} in Foyer`;
        await enqueueJob(transaction, mailUserJob, {
          userId,
          subject: summary,
          text: `${summary}. Open Messages in the app to reply.`,
        });
      }
    }),
};
