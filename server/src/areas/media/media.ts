import {limits} from '@foyer/contract';
import sql, {raw} from 'sql-template-tag';
import type {Caller} from '../../platform/authenticator';
import type {Queryable} from '../../platform/database';
import {ApiError, requireFound} from '../../platform/errors';
import type {EncodedImage} from '../../platform/images';
import {buildVisibleSql} from '../people/visibility';

type StoredImage = {contentType: string; content: Buffer};

export async function insertMedia(
  database: Queryable,
  ownerId: string | null,
  {contentType, image, thumbnail}: EncodedImage,
): Promise<string> {
  const {key} = await database.queryOne<{key: string}>(sql`
    INSERT INTO media (owner_id, content_type, image, thumbnail)
    VALUES (${ownerId}, ${contentType}, ${image}, ${thumbnail}) RETURNING key`);
  return key;
}

export async function assertWithinPhotoQuota(
  database: Queryable,
  userId: string,
): Promise<void> {
  const {photoCount} = await database.queryOne<{photoCount: number}>(sql`
    SELECT count(*) AS "photoCount" FROM media WHERE owner_id = ${userId}`);
  if (photoCount >= limits.photosPerAccount) {
    throw new ApiError(
      'too_large',
      `You have reached the limit of ${limits.photosPerAccount} photos.`,
    );
  }
}

export async function assertOwnsMedia(
  database: Queryable,
  userId: string,
  key: string,
): Promise<void> {
  if (
    !(await database.hasRows(
      sql`SELECT FROM media WHERE key = ${key} AND owner_id = ${userId}`,
    ))
  ) {
    throw new ApiError(
      'invalid_request',
      'That photo is not one that you uploaded.',
    );
  }
}

export async function deleteUnusedPhoto(
  database: Queryable,
  key: string,
): Promise<void> {
  await database.execute(sql`
    DELETE FROM media WHERE key = ${key} AND NOT EXISTS (SELECT FROM messages WHERE photo_key = key)`);
}

/** Serves own photos, logos, a visible person's head shot or message photo, and to editors a report's copy. */
export async function getVisibleImage(
  database: Queryable,
  {userId, role}: Caller,
  {key, size}: {key: string; size: 'full' | 'thumbnail'},
  now: Date,
): Promise<StoredImage> {
  const image = await database.queryFirst<StoredImage>(sql`
    SELECT content_type AS "contentType", ${raw(size === 'full' ? 'image' : 'thumbnail')} AS content
    FROM media LEFT JOIN users person ON person.id = owner_id
    WHERE key = ${key} AND CASE
      WHEN owner_id = ${userId} THEN true
      WHEN owner_id IS NULL THEN
        EXISTS (SELECT FROM sponsors WHERE logo_key = key)
        OR (${role === 'editor'} AND EXISTS (SELECT FROM reports WHERE photo_key = key))
      ELSE ${buildVisibleSql(userId, now)} AND (
        person.photo_key = key
        OR EXISTS (SELECT FROM messages WHERE photo_key = key AND recipient_id = ${userId}))
    END`);
  return requireFound(image);
}
