import {createTransport} from 'nodemailer';
import type {Logger} from 'pino';

const SMTP_TIMEOUT_MS = 10_000;

export type Mail = {
  to: string;
  subject: string;
  text: string;
  calendar?: {method: 'PUBLISH' | 'CANCEL'; content: string};
};

export interface Mailer {
  /** Rejects when a retry could succeed. */
  sendMail(mail: Mail): Promise<void>;
}

function isRecipientRejected(error: unknown): boolean {
  const {command, responseCode = 0} = error as {
    command?: string;
    responseCode?: number;
  };
  return command === 'RCPT TO' && responseCode >= 500;
}

export function createSmtpMailer(
  smtpUrl: string,
  from: string,
  logger: Logger,
): Mailer & {close(): void} {
  const url = new URL(smtpUrl);
  const transport = createTransport({
    pool: true,
    maxConnections: 8,
    host: url.hostname,
    port: Number(url.port) || undefined,
    secure: url.protocol === 'smtps:',
    // Without requireTLS, a server that offers no STARTTLS would receive the password in clear.
    requireTLS: url.username !== '',
    auth: url.username
      ? {
          user: decodeURIComponent(url.username),
          pass: decodeURIComponent(url.password),
        }
      : undefined,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    async sendMail({to, subject, text, calendar}) {
      try {
        await transport.sendMail({
          from,
          to: {name: '', address: to},
          subject,
          text,
          icalEvent: calendar && {...calendar, filename: 'meeting.ics'},
        });
      } catch (error) {
        if (!isRecipientRejected(error)) {
          throw error;
        }
        logger.warn({error}, 'SMTP server permanently rejected the recipient');
      }
    },
    close: () => transport.close(),
  };
}
