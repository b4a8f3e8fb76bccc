import {sourceTicketSchema} from '@foyer/contract';
import {compact, isEqual, without} from 'es-toolkit';
import type {z} from 'zod';
import {
  InputError,
  parseInput,
  type Diagnostics,
  type Located,
} from '../diagnostics';
import {findDuplicates} from '../grouping';
import type {Row} from '../input/table';
import {quoteText} from '../report';
import type {TicketField} from './headers';
import {isRoundedNumber, removeNumberFormatting} from './numbers';
import {guestList, type Seller} from './sellers';
import {findVoidReason, statusFields} from './status';

const UNASSIGNED_EMAIL = /^(info requested)?$/i;
const HONORIFIC = /^(mr|mrs|ms|miss|mx|dr|prof|sir|dame)\.?$/i;

const rowTicketSchema = sourceTicketSchema.extend({
  id: sourceTicketSchema.shape.id.nullable(),
});

type Cells = Row<TicketField>['cells'];

export type TicketRow = Located & {ticket: z.infer<typeof rowTicketSchema>};

function getTicketId({order, id}: Cells): string | null {
  if (isRoundedNumber(id)) {
    throw new InputError(
      `A spreadsheet has rounded the ticket’s id to ${id}. Export the file again and import it without resaving it.`,
    );
  }
  return id ? compact([order, removeNumberFormatting(id)]).join('-') : null;
}

function getHolderName({name, firstName, lastName}: Cells): string {
  // Beside a surname column, "Name" holds either the full name or the first name.
  const isFullName =
    name !== '' && (firstName !== '' || name.includes(lastName));
  return isFullName ? name : compact([firstName || name, lastName]).join(' ');
}

/** Keeps one row for each id. A valid row takes precedence over a void one. */
function removeRepeatedIds(
  rows: TicketRow[],
  diagnostics: Diagnostics,
): TicketRow[] {
  const keptRows = new Set(rows);
  for (const group of findDuplicates(rows, row => row.ticket.id)) {
    const validRows = group.filter(row => row.ticket.status === 'valid');
    const keptRow = validRows[0] ?? group[0];
    if (validRows.some(row => !isEqual(row.ticket, keptRow.ticket))) {
      diagnostics.addProblem(
        validRows,
        `Different tickets share the id ${quoteText(String(keptRow.ticket.id))}.`,
      );
    }
    for (const row of without(group, keptRow)) {
      keptRows.delete(row);
      diagnostics.addNote(row, 'Skipped, another row has the same ticket');
    }
  }
  return [...keptRows];
}

/** Clears each barcode that would not identify one ticket at the door. */
function clearUnusableBarcodes(
  rows: TicketRow[],
  diagnostics: Diagnostics,
): void {
  function clearBarcode(row: TicketRow, reason: string): void {
    row.ticket.barcode = null;
    diagnostics.addNote(row, `Barcode not imported, ${reason}`);
  }

  rows
    .filter(row => isRoundedNumber(row.ticket.barcode ?? ''))
    .forEach(row => clearBarcode(row, 'a spreadsheet has rounded it'));
  findDuplicates(rows, row => row.ticket.barcode)
    .flat()
    .forEach(row => clearBarcode(row, 'several tickets share it'));
}

export function parseTicketRows(
  rows: Row<TicketField>[],
  seller: Seller,
  diagnostics: Diagnostics,
): TicketRow[] {
  const usedStatusFields = statusFields.filter(field =>
    rows.some(row => row.cells[field]),
  );

  function parseRow(row: Row<TicketField>): TicketRow | undefined {
    const {cells, location} = row;
    const email = cells.email || cells.buyerEmail;
    if (cells.addOnTo) {
      diagnostics.addNote(row, 'Skipped, an add-on to another ticket');
      return undefined;
    }
    if (UNASSIGNED_EMAIL.test(email)) {
      diagnostics.addNote(row, 'Skipped, no e-mail address');
      return undefined;
    }
    // A row that was cut short may have lost the cell that voids it.
    if (seller !== guestList && !row.isComplete) {
      throw new InputError(
        'It has fewer cells than the header. Download the export again.',
      );
    }
    const statuses = usedStatusFields.map(field => cells[field]);
    const voidReason = findVoidReason(cells.void, statuses, seller);
    if (voidReason) {
      diagnostics.addNote(row, `Not valid for entry, ${voidReason}`);
    }
    const ticket = parseInput(rowTicketSchema, {
      id: getTicketId(cells),
      email,
      name: getHolderName(cells),
      title: HONORIFIC.test(cells.title) ? '' : cells.title,
      company: cells.company,
      type: cells.type || undefined,
      barcode:
        (seller.extractBarcode?.(cells.barcode) ??
          removeNumberFormatting(cells.barcode)) ||
        null,
      status: voidReason ? 'revoked' : 'valid',
    });
    return {location, ticket};
  }

  const ticketRows = removeRepeatedIds(
    diagnostics.parseRecords(rows, parseRow),
    diagnostics,
  );
  clearUnusableBarcodes(ticketRows, diagnostics);
  return ticketRows;
}
