import {syncTickets} from '../../areas/tickets/sync';
import type {Transaction} from '../../platform/database';
import {Diagnostics, InputError} from '../diagnostics';
import {readInputFile} from '../input/file';
import {
  findTable,
  noteUnreadColumns,
  readRows,
  type TableOptions,
} from '../input/table';
import {getNameKey} from '../input/text';
import {formatConflicts, formatSection, formatTotals} from '../report';
import {assignMissingIds} from './ids';
import {parseTicketRows, type TicketRow} from './rows';
import {
  getTicketLayout,
  guestList,
  identifySeller,
  type Seller,
} from './sellers';

type TicketOptions = TableOptions & {list?: string; revokeMissing?: boolean};

async function readTicketFile(
  filePath: string,
  options: TableOptions,
  diagnostics: Diagnostics,
): Promise<{seller: Seller; rows: TicketRow[]}> {
  const bytes = await readInputFile(filePath);
  const table = await findTable(
    bytes,
    getTicketLayout(guestList),
    options,
    diagnostics,
  );
  const seller = identifySeller(table.header);
  const layout = getTicketLayout(seller);
  if (seller === guestList) {
    noteUnreadColumns(table, layout, diagnostics);
  }
  const rows = parseTicketRows(
    readRows(table, layout, diagnostics),
    seller,
    diagnostics,
  );
  diagnostics.assertNoProblems();
  if (rows.length === 0) {
    throw new InputError(
      ['The file has no tickets.', ...diagnostics.formatNotes()].join('\n'),
    );
  }
  return {seller, rows};
}

export async function importTickets(
  transaction: Transaction,
  filePath: string,
  {list, revokeMissing, ...tableOptions}: TicketOptions,
  now: Date,
): Promise<string[]> {
  const diagnostics = new Diagnostics();
  const {seller, rows} = await readTicketFile(
    filePath,
    tableOptions,
    diagnostics,
  );
  const source = list ? `${seller.name} (${getNameKey(list)})` : seller.name;
  const tickets = await assignMissingIds(
    transaction,
    source,
    rows.map(row => row.ticket),
  );
  const {report, missingTickets} = await syncTickets(
    transaction,
    {source, tickets, missing: revokeMissing ? 'revoke' : 'report'},
    now,
  );

  const {conflicts, ...totals} = report;
  return [
    `${source} tickets: ${formatTotals(totals)}.`,
    ...diagnostics.formatNotes(),
    ...formatSection(
      revokeMissing
        ? 'Missing from the file'
        : 'Missing from the file, and valid until you add --revoke-missing',
      missingTickets.map(({name, email}) => `${name} <${email}>`.trim()),
    ),
    ...formatConflicts(conflicts.map(conflict => conflict.message)),
  ];
}
