import {limits, type EventDetails} from '@foyer/contract';
import type {Job} from '../../platform/jobs';
import type {Mail} from '../../platform/mailer';
import {findEvent} from '../agenda/event';
import {issueCode, type IssuedCode} from './codes';

function composeCodeMail(
  {email, code, hasTicket}: IssuedCode,
  event: EventDetails | undefined,
): Mail {
  const paragraphs = [
    `Your Foyer sign-in code is ${code}`,
    `It works once and lasts ${limits.codeLifetimeMinutes} minutes.`,
    !hasTicket &&
      'No ticket was found for this address. Please sign in with the address on your ticket.',
    !hasTicket && event && `Tickets are on sale at ${event.website}`,
    'If you did not ask for this code, you can ignore this e-mail.',
    event?.name,
  ];
  return {
    to: email,
    subject: `${code} is your Foyer sign-in code`,
    text: paragraphs.filter(Boolean).join('\n\n'),
  };
}

export const mailCodeJob: Job<{requestId: string}> = {
  name: 'mailCode',
  priority: -1,
  async run({database, clock, mailer}, {requestId}) {
    const issuedCode = await database.runTransaction(transaction =>
      issueCode(transaction, requestId, clock.getNow()),
    );
    if (issuedCode) {
      await mailer.sendMail(
        composeCodeMail(issuedCode, await findEvent(database)),
      );
    }
  },
};
