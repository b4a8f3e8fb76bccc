import type {Transaction} from '../../platform/database';
import {Diagnostics} from '../diagnostics';
import type {TableOptions} from '../input/table';
import {getNameKey} from '../input/text';
import {formatChanges, formatSection} from '../report';
import {readSponsorFile} from './sheet';
import {
  deleteSponsorIfUnused,
  loadSponsorsForUpdate,
  saveSponsor,
  sponsorOutcomes,
  type SponsorChange,
} from './storage';

export async function importSponsors(
  transaction: Transaction,
  filePath: string,
  {removeMissing, ...tableOptions}: TableOptions & {removeMissing?: boolean},
): Promise<string[]> {
  const diagnostics = new Diagnostics();
  const sponsors = await readSponsorFile(filePath, tableOptions, diagnostics);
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

  const removedNames: string[] = [];
  const keptNames: string[] = [];
  for (const record of unmatchedRecords.values()) {
    if (removeMissing && (await deleteSponsorIfUnused(transaction, record))) {
      removedNames.push(record.current.name);
    } else {
      keptNames.push(record.current.name);
    }
  }
  transaction.publishChange('everyone', 'Sponsors');

  const keptReason = removeMissing
    ? 'for their representatives, demos, leads or quiz'
    : 'until you add --remove-missing';
  return [
    ...formatChanges('Sponsors', sponsorOutcomes, changes),
    ...formatSection('Removed', removedNames),
    ...formatSection(
      `Missing from the file, and kept ${keptReason}`,
      keptNames,
    ),
    ...diagnostics.formatNotes(),
  ];
}
