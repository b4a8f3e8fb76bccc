import type {ProfileFields} from '@foyer/contract';
import {range, uniq} from 'es-toolkit';
import {sampleEvent} from './event';

const givenNames =
  'Amina Callum Priya Tomos Ingrid Kwame Lucía Hamish Noor Felix Yuki Oluwaseun Bronagh Mateo Hana Rafael Esme Dmitri Leila Ansel Chiara Jun Freya Tariq Odile Nikhil Saoirse Emeka Marit'.split(
    ' ',
  );
const familyNames =
  'Ashdown Bellweather Castellano Dunmore Eriksen Fairbairn Gallimore Haddadi Iwasaki Jankowska Kesteven Lindqvist Mbeki-Rowe Nandakumar Okonjo Pemberley Quartey Rasmussen Szabó Trelawney Underhill Varga Whitlock Xiang Yardley Żurawski D’Arcy Ferreira Mistry Novak'.split(
    ' ',
  );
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

/** Returns the same invented person for the same `index`. */
export function generatePerson(index: number): SamplePerson {
  const {interests, industries} = sampleEvent;
  const interestStep = 1 + (index % 5);
  return {
    name: `${selectCyclically(givenNames, index)} ${selectCyclically(familyNames, index * 7 + Math.floor(index / 870))}`,
    email: `person${index}@example.com`,
    title: selectCyclically(titles, index + 1),
    company: `${selectCyclically(companyStems, index)} ${selectCyclically(companySuffixes, index)}`,
    industry: selectCyclically(industries, index),
    bio: selectCyclically(bios, index),
    interests: uniq(
      range(3 + (index % 3)).map(offset =>
        selectCyclically(interests, index * 5 + offset * interestStep),
      ),
    ),
  };
}
