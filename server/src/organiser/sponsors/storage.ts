import {randomUUID} from 'node:crypto';
import {isEqual} from 'es-toolkit';
import sql from 'sql-template-tag';
import {deleteUnusedPhoto, insertMedia} from '../../areas/media/media';
import type {Transaction} from '../../platform/database';
import {mergeValues} from '../merge';
import type {Change} from '../report';
import type {Logo} from './logos';
import type {FileSponsor, SponsorValues} from './sheet';

export const sponsorOutcomes = ['added', 'changed', 'unchanged'] as const;

export type SponsorChange = Change<(typeof sponsorOutcomes)[number]>;

type SponsorRecord = {
  id: string;
  logoKey: string | null;
  current: SponsorValues;
  imported: (SponsorValues & {logoHash?: string}) | null;
};

export async function loadSponsorsForUpdate(
  transaction: Transaction,
): Promise<SponsorRecord[]> {
  await transaction.acquireLock('sponsor-import');
  return transaction.queryRows(sql`
    SELECT id, logo_key AS "logoKey", imported,
      json_build_object('name', name, 'description', description, 'stand', stand, 'links', links) AS current
    FROM sponsors ORDER BY lower(name) FOR NO KEY UPDATE`);
}

/** Phones cache an image by its key, so a different logo needs a new key. */
async function replaceLogo(
  transaction: Transaction,
  record: SponsorRecord | undefined,
  logo: Logo | undefined,
): Promise<string | null> {
  if (record?.logoKey) {
    await deleteUnusedPhoto(transaction, record.logoKey);
  }
  return logo ? insertMedia(transaction, null, logo.image) : null;
}

export async function saveSponsor(
  transaction: Transaction,
  {values, logo}: FileSponsor,
  record: SponsorRecord | undefined,
): Promise<SponsorChange> {
  const previous = record?.current ?? values;
  const {current, imported, conflictingKeys} = mergeValues<SponsorValues>(
    {current: previous, imported: record?.imported ?? previous},
    values,
  );
  const logoHash = logo?.fileHash;
  const isSameLogo = logoHash === record?.imported?.logoHash;
  const logoKey = isSameLogo
    ? record?.logoKey
    : await replaceLogo(transaction, record, logo);

  await transaction.execute(sql`
    INSERT INTO sponsors (id, name, description, stand, links, logo_key, imported)
    VALUES (${record?.id ?? randomUUID()}, ${current.name}, ${current.description}, ${current.stand},
      ${JSON.stringify(current.links)}, ${logoKey}, ${JSON.stringify({...imported, logoHash})})
    ON CONFLICT (id) DO UPDATE SET
      name = excluded.name, description = excluded.description, stand = excluded.stand,
      links = excluded.links, logo_key = excluded.logo_key, imported = excluded.imported`);

  const updateOutcome =
    isSameLogo && isEqual(current, previous) ? 'unchanged' : 'changed';
  return {
    outcome: record ? updateOutcome : 'added',
    label: current.name,
    conflictingFields: conflictingKeys,
  };
}

/** Deletes the sponsor and its logo unless another record refers to it, and returns whether it did. */
export async function deleteSponsorIfUnused(
  transaction: Transaction,
  {id, logoKey}: SponsorRecord,
): Promise<boolean> {
  const isDeleted = await transaction.hasRows(sql`
    DELETE FROM sponsors WHERE id = ${id}
      AND NOT EXISTS (SELECT FROM users WHERE sponsor_id = sponsors.id)
      AND NOT EXISTS (SELECT FROM meetings WHERE sponsor_id = sponsors.id)
      AND NOT EXISTS (SELECT FROM leads WHERE sponsor_id = sponsors.id)
      AND NOT EXISTS (SELECT FROM quizzes WHERE sponsor_id = sponsors.id)
    RETURNING id`);
  if (isDeleted && logoKey) {
    await deleteUnusedPhoto(transaction, logoKey);
  }
  return isDeleted;
}
