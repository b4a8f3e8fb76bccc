import type {EncodedFile, Profile} from '@foyer/contract';
import sql from 'sql-template-tag';
import VCard from 'vcard-creator';
import type {Queryable} from '../../platform/database';
import {ApiError} from '../../platform/errors';
import {encodeFile} from '../../platform/files';
import {listConnections} from './connections';
import {queryProfiles} from './profiles';

// The library does not escape a lone carriage return, which some parsers read as a line break.
function toSingleLine(text: string): string {
  return text.replace(/\s+/g, ' ');
}

function formatVcard({name, title, company, contact}: Profile): string {
  const [givenName, ...familyNames] = toSingleLine(name).split(' ');
  const card = new VCard().addName({
    givenName,
    familyName: familyNames.join(' '),
  });
  if (company) {
    card.addCompany({name: toSingleLine(company)});
  }
  if (title) {
    card.addJobtitle(toSingleLine(title));
  }
  if (contact?.email) {
    card.addEmail({address: contact.email});
  }
  if (contact?.phone) {
    card.addPhoneNumber({number: contact.phone});
  }
  if (contact?.link) {
    card.addUrl({url: toSingleLine(contact.link)});
  }
  return card.toString();
}

/** Private notes are left out, because a contact card is often passed on. */
export async function exportVcards(
  database: Queryable,
  userId: string,
  personId: string | undefined,
  now: Date,
): Promise<EncodedFile> {
  const connections = await listConnections(
    database,
    userId,
    personId ? sql`person.id = ${personId}` : undefined,
  );
  if (connections.length === 0) {
    throw new ApiError('not_found', 'There are no connections to share.');
  }
  const personIds = connections.map(connection => connection.person.id);
  const profiles = await queryProfiles(
    database,
    userId,
    sql`person.id = ANY(${personIds})`,
    now,
  );
  return encodeFile(
    'foyer-contacts.vcf',
    'text/vcard',
    profiles.map(formatVcard).join(''),
  );
}
