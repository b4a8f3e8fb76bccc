import {limits, type Announcement} from '@foyer/contract';
import sql from 'sql-template-tag';
import type {Queryable, Transaction} from '../../platform/database';

export function listAnnouncements(
  database: Queryable,
): Promise<Announcement[]> {
  return database.queryRows(sql`
    SELECT id, text, created_at AS "createdAt" FROM announcements ORDER BY created_at DESC LIMIT ${limits.pageSize}`);
}

export async function createAnnouncement(
  transaction: Transaction,
  text: string,
  now: Date,
): Promise<Announcement> {
  const announcement = await transaction.queryOne<Announcement>(sql`
    INSERT INTO announcements (text, created_at) VALUES (${text}, ${now})
    RETURNING id, text, created_at AS "createdAt"`);
  transaction.publishEvent('everyone', {
    type: 'announcement.new',
    announcement,
  });
  return announcement;
}

export async function removeAnnouncement(
  transaction: Transaction,
  announcementId: string,
): Promise<void> {
  await transaction.execute(
    sql`DELETE FROM announcements WHERE id = ${announcementId}`,
  );
  transaction.publishEvent('everyone', {
    type: 'announcement.removed',
    announcementId,
  });
}
