import type {Mail, Mailer} from '../../server/src/platform/mailer';

export type MemoryMailer = Mailer & {mails: Mail[]};

export function createMemoryMailer(): MemoryMailer {
  const mails: Mail[] = [];
  return {
    mails,
    async sendMail(mail) {
      mails.push(mail);
    },
  };
}
