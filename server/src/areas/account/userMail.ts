import sql from 'sql-template-tag';
import type {Job} from '../../platform/jobs';
import type {Mail} from '../../platform/mailer';

export type UserMail = Omit<Mail, 'to'>;

const FOOTER = 'To stop these e-mails, open Settings in the Foyer app.';

/** Sends an optional notice, unless the user has turned such mail off or lost access by then. */
export const mailUserJob: Job<UserMail & {userId: string}> = {
  name: 'mailUser',
  async run({database, mailer}, {userId, ...mail}) {
    const user = await database.queryFirst<{email: string}>(sql`
      SELECT email FROM users WHERE id = ${userId} AND receives_mail AND NOT is_revoked`);
    if (user) {
      await mailer.sendMail({
        ...mail,
        to: user.email,
        text: `${mail.text}\n\n${FOOTER}`,
      });
    }
  },
};
