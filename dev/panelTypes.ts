import type {EventDetails} from '@foyer/contract';

export type PanelState = {
  now: number;
  event: EventDetails;
  mails: {to: string; subject: string; text: string}[];
};

export type SampleCode = {label: string; value: string};
