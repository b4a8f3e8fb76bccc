import {randomUUID} from 'node:crypto';
import {isEqual} from 'es-toolkit';
import sql from 'sql-template-tag';
import {deleteUnusedPhoto, insertMedia} from '../../areas/media/media';
import type {Transaction} from '../../platform/database';
import {Diagnostics} from '../diagnostics';
import type {TableOptions} from '../input/table';
import {getNameKey} from '../input/text';
import {mergeValues} from '../merge';
import {formatChanges, formatSection, type Change} from '../report';
import type {Logo} from './logos';
import {readSponsorFile, type FileSponsor, type SponsorValues} from './sheet';

const sponsorOutcomes = ['added', 'changed', 'unchanged'] as const;

type SponsorChange = Change<(typeof sponsorOutcomes)[number]>;

type SponsorRecord = {
  id: string;
  logoKey: string | null;
  current: SponsorValues;
  imported: (SponsorValues & {logoHash?: string}) | null;
};

async function loadSponsorsForUpdate(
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

async function saveSponsor(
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

export async function importSponsors(
  transaction: Transaction,
  filePath: string,
  options: TableOptions,
): Promise<string[]> {
  const diagnostics = new Diagnostics();
  const sponsors = await readSponsorFile(filePath, options, diagnostics);
  diagnostics.assertNoProblems();

  const records = await loadSponsorsForUpdate(transaction);
  const unmatchedRecords = new Map(
    records.map(record => [getNameKey(record.current.name), record]),
  );
  const changes: SponsorChange[] = [];
  for (const sponsor of sponsors) {
    const key = getNameKey(sponsor.values.name);
    changes.push(
      await saveSponsor(transaction, sponsor, unmatchedRecords.get(key)),
    );
    unmatchedRecords.delete(key);
  }
  transaction.publishChange('everyone', 'Sponsors');

  return [
    ...formatChanges('Sponsors', sponsorOutcomes, changes),
    ...formatSection(
      'Missing from the file, and kept',
      [...unmatchedRecords.values()].map(record => record.current.name),
    ),
    ...diagnostics.formatNotes(),
  ];
}
