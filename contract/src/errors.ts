import {z} from 'zod';
import {limits} from './limits';

/** HTTP status and default user-facing message of each error code. */
export const errorCatalogue = {
  invalid_request: {status: 400, message: 'That request is not valid.'},
  invalid_code: {status: 400, message: 'That code is wrong or has expired.'},
  invalid_slot: {
    status: 400,
    message: 'Choose a 15-minute slot in event hours that has not started yet.',
  },
  invalid_image: {
    status: 400,
    message: 'That file is not a JPEG, PNG or WebP photo.',
  },
  own_ticket: {status: 400, message: 'That is your own ticket.'},
  unauthenticated: {status: 401, message: 'Please sign in again.'},
  revoked: {
    status: 401,
    message: 'Your ticket is no longer valid, so you have been signed out.',
  },
  forbidden: {status: 403, message: 'You do not have access to this.'},
  suspended: {
    status: 403,
    message:
      'The organisers have paused networking and Q&A for your account. Please speak to the help desk.',
  },
  not_found: {status: 404, message: 'This is no longer available.'},
  no_ticket: {status: 404, message: 'No ticket found for this address'},
  no_event: {status: 404, message: 'The event has not been set up yet.'},
  unknown_ticket: {
    status: 404,
    message: 'That is not a Foyer ticket for this event.',
  },
  unknown_stand_code: {
    status: 404,
    message: 'That is not a stand code. Look for the quiz code on the stand.',
  },
  ticket_revoked: {status: 409, message: 'That ticket is no longer valid.'},
  duplicate_ticket: {
    status: 409,
    message: 'That address already has a valid ticket.',
  },
  connection_removed: {
    status: 409,
    message: 'Ask them to scan your ticket to connect.',
  },
  lead_withdrawn: {
    status: 409,
    message: 'This visitor has chosen not to share their details with you.',
  },
  stale_state: {status: 409, message: 'Someone else has just changed this.'},
  idempotency_key_reused: {
    status: 409,
    message: 'That Idempotency-Key was already used for a different request.',
  },
  already_voted: {status: 409, message: 'You have already voted in this poll.'},
  poll_closed: {
    status: 409,
    message: 'The poll closed before your vote arrived.',
  },
  too_many_questions: {
    status: 409,
    message: `You already have ${limits.pendingQuestionsPerSession} questions awaiting approval in this session.`,
  },
  too_many_meeting_requests: {
    status: 409,
    message: `You already have ${limits.pendingMeetingRequests} requests awaiting an answer.`,
  },
  meetings_disabled: {
    status: 409,
    message: 'This person is not taking meeting requests.',
  },
  clash: {status: 409, message: 'That time clashes with another meeting.'},
  slot_taken: {status: 409, message: 'Slot just taken'},
  already_booked: {
    status: 409,
    message: 'You already have a demo booked with this sponsor.',
  },
  already_attempted: {
    status: 409,
    message: 'You have already played this quiz.',
  },
  quiz_frozen: {
    status: 409,
    message: 'Someone has started this quiz, so its questions cannot change.',
  },
  too_large: {status: 413, message: 'That is too large to send.'},
  too_many_conversations: {
    status: 429,
    message: `You can start ${limits.newConversationsPerHour} new conversations an hour. Please try again later.`,
  },
  rate_limited: {
    status: 429,
    message: 'That is too many at once. Please wait a moment.',
  },
  internal: {
    status: 500,
    message: 'Something went wrong on our side. Please try again.',
  },
  openers_unavailable: {status: 502, message: 'Suggestions unavailable'},
  unavailable: {status: 503, message: 'The server is busy. Please try again.'},
} as const;

export type ErrorCode = keyof typeof errorCatalogue;

/** `error` is any string, so an installed app can show an error added by a later server. */
export const errorBodySchema = z.object({
  error: z.string(),
  message: z.string(),
});
