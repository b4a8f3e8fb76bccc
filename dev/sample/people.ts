import {hash} from 'node:crypto';
import type {ProfileFields} from '@foyer/contract';
import {uniq} from 'es-toolkit';
import {sampleEvent} from './event';

// Alternates between women's and men's names, as the drawn hair styles do.
const givenNames = splitWords(`
  Amina Callum Priya Tomos Ingrid Kwame Lucía Hamish Noor Felix Yuki Oluwaseun Bronagh Mateo
  Hana Rafael Esme Dmitri Leila Ansel Chiara Jun Freya Tariq Odile Nikhil Saoirse Emeka
  Marit Alasdair Adaeze Benedict Anneke Arjun Beatriz Bartosz Carys Desmond Dilys Ewan
  Farida Gideon Greta Hugo Imogen Joaquim Keiko Lorcan Mirela Nasser Orla Piers Rosalind
  Stellan Tamsin Umar Vesna Wilfred Aylin Abel Agnes Aled`);
const familyNames = splitWords(`
  Ashdown Bellweather Castellano Dunmore Eriksen Fairbairn Gallimore Haddadi Iwasaki Jankel
  Kesteven Lindqvist Mbeki-Rowe Nandakumar Okonjo Pemberley Quartey Rasmussen Szabó Trelawney
  Underhill Varga Whitlock Xiang Yardley Żuraw D’Arcy Ferreira Mistry Novak Abernethy Brightwell
  Coleridge Delacroix Ellwood Fontaine Greenhalgh`);
const titles = [
  'Chief Executive',
  'Chief Data Officer',
  'Chief Operating Officer',
  'Head of AI',
  'Director of Transformation',
  'General Counsel',
  'Chief People Officer',
  'VP Product',
  'Finance Director',
  'Head of Risk',
  'Chief Technology Officer',
];
const companyStems = [
  'Harrowgate',
  'Brindlemere',
  'Oxmoor',
  'Pellam',
  'Wrenfield',
  'Caldermouth',
  'Northolme',
];
// One for each of the sample event's industries, in the same order.
const companySuffixes = [
  'Mutual',
  'Stores',
  'Health',
  'Engineering',
  'Council',
  'Power',
  'Studios',
  'Law',
  'Freight',
  'Software',
];
const bios = [
  'Taking three pilots into production this year, and keen to hear what broke for everyone else.',
  'I answer to the board for our AI spending. Looking for honest numbers on payback.',
  'Twenty years in operations. Sceptical, but open to being convinced over coffee.',
  'Building a small team that ships every month. Happy to share our evaluation checklist.',
  'Writing our first AI policy and would value a second opinion.',
  'Retraining 4,000 colleagues without stopping the day job.',
];

export type SamplePerson = Omit<ProfileFields, 'photoKey'> & {email: string};

export function selectCyclically<Item>(
  items: readonly Item[],
  index: number,
): Item {
  return items[index % items.length] as Item;
}

function splitWords(text: string): string[] {
  return text.trim().split(/\s+/);
}

/** Returns the same invented person for the same `index`. */
export function generatePerson(index: number): SamplePerson {
  const digest = hash('sha256', String(index), 'buffer');
  const selectItem = <Item>(items: Item[], byteIndex: number): Item =>
    selectCyclically(items, digest.readUInt16BE(byteIndex));
  return {
    name: `${selectCyclically(givenNames, index)} ${selectCyclically(familyNames, index * 7)}`,
    email: `person${index}@example.com`,
    title: selectItem(titles, 0),
    company: `${selectItem(companyStems, 2)} ${selectItem(companySuffixes, 4)}`,
    industry: selectItem(sampleEvent.industries, 4),
    bio: selectItem(bios, 6),
    interests: uniq(
      [8, 10, 12, 14, 16].map(byteIndex =>
        selectItem(sampleEvent.interests, byteIndex),
      ),
    ),
  };
}
