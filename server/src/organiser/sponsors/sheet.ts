import path from 'node:path';
import {
  createRequiredTextSchema,
  limits,
  sponsorFieldsSchema,
  type SponsorFields,
} from '@foyer/contract';
import type {z} from 'zod';
import {parseInput, type Diagnostics, type Located} from '../diagnostics';
import {findDuplicates} from '../grouping';
import type {Layout} from '../input/columns';
import {readInputFile} from '../input/file';
import {convertToPlainText} from '../input/markup';
import {
  findTable,
  noteUnreadColumns,
  readRows,
  type Row,
  type TableOptions,
} from '../input/table';
import {getNameKey} from '../input/text';
import {quoteText} from '../report';
import {loadLogo, type Logo} from './logos';

const headers = {
  name: [
    'Name',
    'Sponsor name',
    'Sponsor',
    'Company name',
    'Company',
    'Exhibitor',
  ],
  description: ['Description', 'About', 'Profile'],
  stand: ['Stand', 'Stand number', 'Stand no.', 'Booth', 'Booth number'],
  website: ['Website', 'Website URL', 'Web', 'URL', 'Link'],
  logo: ['Logo', 'Logo file', 'Image'],
};

type SponsorField = keyof typeof headers;

const layout: Layout<SponsorField> = {
  headers,
  requiredFields: ['name'],
  multilineFields: ['description'],
};

const BARE_HOST_NAME = /^[\w-]+(\.[\w-]+)+(\/|$)/;

const sponsorValuesSchema = sponsorFieldsSchema.extend({
  name: createRequiredTextSchema(limits.nameLength),
});

export type SponsorValues = z.infer<typeof sponsorValuesSchema>;

export type FileSponsor = Located & {
  values: SponsorValues;
  logoPath: string;
  logo?: Logo;
};

function buildLinks(website: string): SponsorFields['links'] {
  const url = BARE_HOST_NAME.test(website) ? `https://${website}` : website;
  return url ? [{label: 'Website', url}] : [];
}

function parseRow({location, cells}: Row<SponsorField>): FileSponsor {
  const values = parseInput(sponsorValuesSchema, {
    name: cells.name,
    description: convertToPlainText(cells.description),
    stand: cells.stand,
    links: buildLinks(cells.website),
  });
  return {location, values, logoPath: cells.logo};
}

export async function readSponsorFile(
  filePath: string,
  options: TableOptions,
  diagnostics: Diagnostics,
): Promise<FileSponsor[]> {
  const bytes = await readInputFile(filePath);
  const table = await findTable(bytes, layout, options, diagnostics);
  noteUnreadColumns(table, layout, diagnostics);
  const sponsors = diagnostics.parseRecords(
    readRows(table, layout, diagnostics),
    parseRow,
  );

  for (const group of findDuplicates(sponsors, ({values}) =>
    getNameKey(values.name),
  )) {
    diagnostics.addProblem(
      group,
      `${quoteText(group[0].values.name)} is listed more than once.`,
    );
  }
  for (const sponsor of sponsors.filter(({logoPath}) => logoPath)) {
    try {
      sponsor.logo = await loadLogo(sponsor.logoPath, path.dirname(filePath));
    } catch (error) {
      diagnostics.addError(sponsor, error);
    }
  }
  return sponsors;
}
