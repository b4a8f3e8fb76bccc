import type {Layout} from '../input/columns';
import {getKeywordKey} from '../input/text';
import {commonHeaders, type TicketField} from './headers';

export type Seller = {
  /** Stored as each ticket's source, so it must not change. */
  name: string;
  /** Any one of these identifies the seller's export. */
  identifyingHeaders: string[];
  headers: Partial<Record<TicketField, string[]>>;
  /** When set, every other status is void rather than unknown. */
  onlyValidStatus?: string;
  extractBarcode?(cell: string): string;
};

export const guestList: Seller = {
  name: 'Guest list',
  identifyingHeaders: [],
  headers: {},
};

const sellers: Seller[] = [
  {
    name: 'Tito',
    identifyingHeaders: ['Unique Ticket URL', 'Void Status'],
    headers: {
      id: ['Ticket Reference', 'Unique Ticket URL'],
      barcode: ['Unique Ticket URL'],
    },
    extractBarcode: url => url.slice(url.lastIndexOf('/') + 1),
  },
  {
    name: 'pretix',
    identifyingHeaders: ['Order code', 'Ticket secret'],
    headers: {
      order: ['Order code'],
      id: ['Position ID', 'Ticket secret', 'Secret'],
      barcode: ['Ticket secret', 'Secret'],
      buyerEmail: ['Email'],
    },
  },
  {
    name: 'Luma',
    identifyingHeaders: ['qr_code_url'],
    headers: {
      id: ['guest_id', 'api_id'],
      barcode: ['qr_code_url'],
      payment: [],
    },
    onlyValidStatus: 'approved',
  },
  {
    name: 'Hi.Events',
    identifyingHeaders: ['Public ID'],
    headers: {id: ['Public ID'], barcode: ['Public ID']},
  },
  {
    name: 'Ticket Tailor',
    identifyingHeaders: ['Ticket code'],
    headers: {id: ['Ticket code'], barcode: ['Ticket code']},
  },
  {
    name: 'Eventbrite',
    identifyingHeaders: [
      'Attendee #',
      'Attendee no.',
      'Barcode #',
      'Barcode no.',
    ],
    headers: {
      id: ['Attendee #', 'Attendee no.', 'Barcode #', 'Barcode no.'],
      barcode: ['Barcode #', 'Barcode no.'],
    },
  },
];

export function identifySeller(headerRow: string[]): Seller {
  const keys = new Set(headerRow.map(getKeywordKey));
  const seller = sellers.find(({identifyingHeaders}) =>
    identifyingHeaders.some(header => keys.has(getKeywordKey(header))),
  );
  return seller ?? guestList;
}

export function getTicketLayout(seller: Seller): Layout<TicketField> {
  return {
    headers: {...commonHeaders, ...seller.headers},
    requiredFields: ['email'],
    multilineFields: [],
  };
}
