import {type Meeting, SLOT_MS} from '@foyer/contract';
import {useMeState} from '../api/account';
import {useMeetingsState} from '../api/meetings';
import {useNow} from '../store/useNow';

export type MeetingView = Meeting & {
  isIncoming: boolean;
  /** True for the attendee's side of a demo. */
  isWithSponsor: boolean;
  otherUserId: string;
  /** Requested or accepted, and not yet over. */
  isLive: boolean;
};

function toMeetingView(
  meeting: Meeting,
  userId: string | undefined,
  now: number,
): MeetingView {
  const startsAt = Date.parse(meeting.startsAt);
  const status =
    meeting.status === 'requested' && startsAt <= now
      ? 'expired'
      : meeting.status;
  const isIncoming = meeting.inviteeId === userId;
  return {
    ...meeting,
    status,
    isIncoming,
    isWithSponsor: meeting.kind === 'sponsor' && !isIncoming,
    otherUserId: isIncoming ? meeting.requesterId : meeting.inviteeId,
    isLive:
      status === 'requested' ||
      (status === 'accepted' && now < startsAt + SLOT_MS),
  };
}

/** Returns the user's meetings as they stand this minute, which the cache alone cannot say. */
export function useMeetingViews(): MeetingView[] {
  const meetings = useMeetingsState().data?.items ?? [];
  const userId = useMeState().data?.id;
  const now = useNow();
  return meetings.map(meeting => toMeetingView(meeting, userId, now));
}
