import {limits} from '@foyer/contract';
import {ApiError} from '../../platform/errors';
import {encodeFile} from '../../platform/files';
import {toList} from '../../platform/http/lists';
import {
  defineRoute,
  defineWriteRoute,
  type Area,
} from '../../platform/http/route';
import {createRateLimit} from '../../platform/rateLimit';
import {bookSlot} from '../sponsors/bookings';
import {formatCalendar} from './calendar';
import {getMeeting, listMeetings} from './meetings';
import {assertInvitable, requestMeeting} from './requests';
import {listBusyTimes} from './slots';
import {transitionMeeting} from './transitions';

export function createMeetingArea(): Area {
  // Each request or booking mails another person, so repeating and cancelling must be bounded.
  const consumeRequestQuota = createRateLimit(
    limits.meetingRequestsPerHour,
    3600,
  );

  return {
    routes: [
      defineRoute('listMeetings', async ({database, caller, now}) =>
        toList(await listMeetings(database, caller.userId, now)),
      ),

      defineRoute('listBusySlots', async ({database, caller, input, now}) => {
        await assertInvitable(database, caller.userId, input.id, now);
        return toList(await listBusyTimes(database, [caller.userId, input.id]));
      }),

      defineWriteRoute(
        'requestMeeting',
        async ({transaction, caller, input, now}) => {
          await consumeRequestQuota(caller.userId);
          return requestMeeting(transaction, caller.userId, input, now);
        },
      ),

      defineWriteRoute(
        'bookSlot',
        async ({transaction, caller, input, now}) => {
          await consumeRequestQuota(caller.userId);
          return bookSlot(transaction, caller.userId, input.id, now);
        },
      ),

      defineWriteRoute('acceptMeeting', ({transaction, caller, input, now}) =>
        transitionMeeting(
          transaction,
          caller.userId,
          {meetingId: input.id, status: 'accepted'},
          now,
        ),
      ),

      defineWriteRoute('declineMeeting', ({transaction, caller, input, now}) =>
        transitionMeeting(
          transaction,
          caller.userId,
          {meetingId: input.id, status: 'declined'},
          now,
        ),
      ),

      defineWriteRoute('cancelMeeting', ({transaction, caller, input, now}) =>
        transitionMeeting(
          transaction,
          caller.userId,
          {
            meetingId: input.id,
            status: 'cancelled',
            cancelReason: input.reason,
          },
          now,
        ),
      ),

      defineRoute('exportMeeting', async ({database, caller, input, now}) => {
        const meeting = await getMeeting(
          database,
          caller.userId,
          input.id,
          now,
        );
        if (meeting.status !== 'accepted') {
          throw new ApiError(
            'stale_state',
            'Only a confirmed meeting can be added to a calendar.',
          );
        }
        return encodeFile(
          'meeting.ics',
          'text/calendar',
          formatCalendar(meeting, now),
        );
      }),
    ],
  };
}
