import {readFile} from 'node:fs/promises';
import {
  formatUkDay,
  parseUkTime,
  type EncodedFile,
  type EventDetails,
  type Ticket,
} from '@foyer/contract';
import {once} from 'es-toolkit';
import {PKPass} from 'passkit-generator';
import sharp from 'sharp';
import {encodeFile} from '../../platform/files';
import {resolveServerPath} from '../../platform/paths';
import type {WalletCredentials} from '../../platform/walletCredentials';

const iconSizes = {
  'icon.png': 29,
  'icon@2x.png': 58,
  'icon@3x.png': 87,
  'logo.png': 50,
  'logo@2x.png': 100,
};

const renderIcons = once(async (): Promise<Record<string, Buffer>> => {
  const mark = await readFile(resolveServerPath('assets/mark.svg'));
  const icons: Record<string, Buffer> = {};
  for (const [fileName, size] of Object.entries(iconSizes)) {
    icons[fileName] = await sharp(mark).resize(size).png().toBuffer();
  }
  return icons;
});

export async function buildWalletPass(
  ticket: Ticket,
  event: EventDetails,
  credentials: WalletCredentials,
): Promise<EncodedFile> {
  const {certificates, ...identifiers} = credentials;
  const {venue} = event;
  const opensAt = parseUkTime(event.date, event.opensAt);
  const pass = new PKPass(await renderIcons(), certificates, {
    ...identifiers,
    serialNumber: ticket.id,
    organizationName: event.name,
    description: `Ticket for ${event.name}`,
    logoText: event.name,
    backgroundColor: 'rgb(255, 138, 60)',
    foregroundColor: 'rgb(31, 31, 31)',
    labelColor: 'rgb(31, 31, 31)',
    sharingProhibited: true,
  });
  pass.type = 'eventTicket';
  pass.primaryFields.push({
    key: 'holder',
    label: ticket.type,
    value: ticket.name,
  });
  pass.secondaryFields.push(
    {key: 'date', label: 'Date', value: formatUkDay(opensAt)},
    {key: 'doors', label: 'Doors open', value: `${event.opensAt} UK time`},
  );
  pass.auxiliaryFields.push({key: 'venue', label: 'Venue', value: venue.name});
  pass.backFields.push(
    {key: 'address', label: 'Address', value: venue.address},
    {key: 'website', label: 'Website', value: event.website},
  );
  pass.setBarcodes({
    format: 'PKBarcodeFormatQR',
    message: ticket.qrPayload,
    messageEncoding: 'iso-8859-1',
  });
  pass.setLocations({latitude: venue.latitude, longitude: venue.longitude});
  pass.setRelevantDate(opensAt);
  pass.setRelevantDates([
    {startDate: opensAt, endDate: parseUkTime(event.date, event.closesAt)},
  ]);
  return encodeFile('ticket.pkpass', pass.mimeType, pass.getAsBuffer());
}
