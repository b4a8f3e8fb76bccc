import type {z} from 'zod';
import {accountEndpoints} from './areas/account';
import {agendaEndpoints} from './areas/agenda';
import {doorEndpoints} from './areas/door';
import {leadEndpoints} from './areas/leads';
import {mediaEndpoints} from './areas/media';
import {meetingEndpoints} from './areas/meetings';
import {messageEndpoints} from './areas/messages';
import {peopleEndpoints} from './areas/people';
import {pollEndpoints} from './areas/polls';
import {questionEndpoints} from './areas/questions';
import {quizEndpoints} from './areas/quizzes';
import {safetyEndpoints} from './areas/safety';
import {sponsorEndpoints} from './areas/sponsors';
import {stageEndpoints} from './areas/stages';
import {statusEndpoints} from './areas/status';
import {ticketEndpoints} from './areas/tickets';

/** The endpoint table. The server's routes, the app's calls and the API reference derive from it. */
export const endpoints = {
  ...statusEndpoints,
  ...accountEndpoints,
  ...mediaEndpoints,
  ...ticketEndpoints,
  ...doorEndpoints,
  ...agendaEndpoints,
  ...stageEndpoints,
  ...questionEndpoints,
  ...pollEndpoints,
  ...peopleEndpoints,
  ...safetyEndpoints,
  ...messageEndpoints,
  ...meetingEndpoints,
  ...sponsorEndpoints,
  ...leadEndpoints,
  ...quizEndpoints,
};

export type Endpoints = typeof endpoints;

export type EndpointName = keyof Endpoints;

/** What a client passes. */
export type RequestOf<Name extends EndpointName> = Endpoints[Name] extends {
  request: infer Schema;
}
  ? z.input<Schema>
  : void;

/** What a handler receives, with defaults applied. */
export type InputOf<Name extends EndpointName> = Endpoints[Name] extends {
  request: infer Schema;
}
  ? z.output<Schema>
  : undefined;

export type ResponseOf<Name extends EndpointName> = Endpoints[Name] extends {
  response: infer Schema;
}
  ? z.output<Schema>
  : never;
