import {limits, type Meeting, type Person} from '@foyer/contract';
import {omit} from 'es-toolkit';
import sql, {type Sql} from 'sql-template-tag';
import type {Queryable} from '../../platform/database';
import {requireFound} from '../../platform/errors';
import {buildVisibleSql, personJsonSql} from '../people/visibility';

type MeetingRow = Omit<Meeting, 'counterpart' | 'durationMin'> & {
  person: Person;
  isPersonVisible: boolean;
  isPersonLead: boolean;
  sponsorName: string | null;
  logoKey: string | null;
};

function resolveCounterpart(
  row: MeetingRow,
  viewerId: string,
): Meeting['counterpart'] {
  const {name, title, company, photoKey} = row.person;
  if (row.sponsorName !== null && row.requesterId === viewerId) {
    return {
      name: row.sponsorName,
      title: row.isPersonVisible ? `With ${name}` : '',
      company: '',
      photoKey: row.logoKey,
    };
  }
  if (row.isPersonVisible) {
    return {name, title, company, photoKey};
  }
  return row.isPersonLead
    ? {name, title, company, photoKey: null}
    : {name: 'Attendee', title: '', company: '', photoKey: null};
}

export async function listMeetings(
  database: Queryable,
  viewerId: string,
  now: Date,
  condition: Sql = sql`true`,
): Promise<Meeting[]> {
  const rows = await database.queryRows<MeetingRow>(sql`
    SELECT meetings.id, kind, requester_id AS "requesterId", invitee_id AS "inviteeId",
      meetings.sponsor_id AS "sponsorId", starts_at AS "startsAt", place, note, cancel_reason AS "cancelReason",
      CASE WHEN status = 'requested' AND starts_at <= ${now} THEN 'expired' ELSE status END AS status,
      sponsors.name AS "sponsorName", logo_key AS "logoKey",
      ${personJsonSql} AS person, ${buildVisibleSql(viewerId, now)} AS "isPersonVisible",
      EXISTS (
        SELECT FROM leads JOIN users viewer USING (sponsor_id)
        WHERE viewer.id = ${viewerId} AND leads.sponsor_id = meetings.sponsor_id
          AND user_id = person.id AND NOT person.is_revoked AND consent IS DISTINCT FROM 'withdrawn'
      ) AS "isPersonLead"
    FROM meetings
    JOIN users person ON person.id = CASE WHEN requester_id = ${viewerId} THEN invitee_id ELSE requester_id END
    LEFT JOIN sponsors ON sponsors.id = meetings.sponsor_id
    WHERE ${viewerId} IN (requester_id, invitee_id) AND ${condition}
    ORDER BY starts_at, meetings.id`);
  return rows.map(row => ({
    ...omit(row, [
      'person',
      'isPersonVisible',
      'isPersonLead',
      'sponsorName',
      'logoKey',
    ]),
    // The other person may have written these.
    ...(row.kind === 'peer' &&
      !row.isPersonVisible && {place: '', note: null, cancelReason: null}),
    durationMin: limits.slotMinutes,
    counterpart: resolveCounterpart(row, viewerId),
  }));
}

/** Throws `not_found` unless `viewerId` is a participant. */
export async function getMeeting(
  database: Queryable,
  viewerId: string,
  meetingId: string,
  now: Date,
): Promise<Meeting> {
  const [meeting] = await listMeetings(
    database,
    viewerId,
    now,
    sql`meetings.id = ${meetingId}`,
  );
  return requireFound(meeting);
}
