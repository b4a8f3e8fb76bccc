import {type EventDetails, eventSchema, parseUkTime} from '@foyer/contract';

export const sampleEvent = eventSchema.parse({
  name: 'Leading with AI',
  date: '2027-06-10',
  opensAt: '08:30',
  closesAt: '18:00',
  website: 'https://example.com/leading-with-ai',
  venue: {
    name: 'Tallow Wharf',
    address: '14 Chandlers Walk, London SE1',
    latitude: 51.5074,
    longitude: -0.0985,
  },
  interests: [
    'AI strategy',
    'Agents',
    'Governance',
    'Data platforms',
    'Customer service',
    'Skills',
    'Security',
    'Regulation',
    'Procurement',
    'Automation',
    'Product',
    'Sustainability',
  ],
  industries: [
    'Financial services',
    'Retail',
    'Healthcare',
    'Manufacturing',
    'Public sector',
    'Energy',
    'Media',
    'Legal',
    'Logistics',
    'Technology',
  ],
  meetingPoints: ['Meeting lounge', 'Atrium coffee bar', 'River terrace'],
  notes: [
    {label: 'Wi-Fi', text: 'Network TallowWharf, password riverside27'},
    {
      label: 'Help desk',
      text: 'By the main entrance, all day. Step-free access is on Chandlers Walk.',
    },
  ],
  privacyUrl: 'https://example.com/leading-with-ai/privacy',
  conductUrl: 'https://example.com/leading-with-ai/conduct',
});

export function getMidMorning({date}: EventDetails): Date {
  return parseUkTime(date, '10:20');
}

/** Converts a UK `clock` time ("10:00") on the sample event's day to an instant. */
export function getSampleTime(clock: string): Date {
  return parseUkTime(sampleEvent.date, clock);
}
