import type {Mail, Mailer} from '../../server/src/platform/mailer';

export type MemoryMailer = Mailer & {mails: Mail[]};

export function createMemoryMailer(
  onMail?: (mail: Mail) => void,
): MemoryMailer {
  const mails: Mail[] = [];
  return {
    mails,
    async sendMail(mail) {
      mails.push(mail);
      onMail?.(mail);
    },
  };
}
