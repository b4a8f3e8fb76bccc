import type {User, UserChanges} from '@foyer/contract';
import type {Transaction} from '../../platform/database';
import {assertOwnsMedia, deleteUnusedPhoto} from '../media/media';
import {invalidateMatches} from '../people/matches';
import {getUser, lockUsers, saveUser} from './users';

const MATCH_FIELDS = ['interests', 'industry', 'inDirectory'];

export async function updateUser(
  transaction: Transaction,
  userId: string,
  changes: UserChanges,
): Promise<User> {
  await lockUsers(transaction, [userId]);
  const previousUser = await getUser(transaction, userId);
  const fields = {...previousUser, ...changes};
  if (changes.photoKey) {
    await assertOwnsMedia(transaction, userId, changes.photoKey);
  }
  await saveUser(transaction, userId, fields);
  if (previousUser.photoKey && previousUser.photoKey !== fields.photoKey) {
    await deleteUnusedPhoto(transaction, previousUser.photoKey);
  }
  if (MATCH_FIELDS.some(field => field in changes)) {
    await invalidateMatches(transaction, userId);
  }
  return getUser(transaction, userId);
}
