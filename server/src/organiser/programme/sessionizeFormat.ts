import {sortBy} from 'es-toolkit';
import {z} from 'zod';
import {InputError, parseInput} from '../diagnostics';
import {quoteText} from '../report';
import type {ProgrammeEntry} from './entry';
import {formatLocation, lineSchema, textSchema} from './jsonFields';

const sessionSchema = z.object({
  id: lineSchema,
  title: lineSchema,
  description: textSchema,
  startsAt: lineSchema,
  endsAt: lineSchema,
});

const allSchema = z.object({
  sessions: z.array(
    sessionSchema.extend({
      roomId: lineSchema,
      speakers: z.array(lineSchema).nullish(),
    }),
  ),
  speakers: z.array(z.object({id: lineSchema, fullName: lineSchema})),
  rooms: z.array(z.object({id: lineSchema, name: lineSchema})),
});

const gridSessionSchema = sessionSchema.extend({
  speakers: z.array(z.object({name: lineSchema})).nullish(),
});

// Each day repeats its sessions under `timeSlots`, which is not read.
const gridSchema = z.array(
  z.object({
    rooms: z.array(
      z.object({name: lineSchema, sessions: z.array(gridSessionSchema)}),
    ),
  }),
);

type ResolvedSession = z.infer<typeof sessionSchema> &
  Pick<ProgrammeEntry, 'stageName' | 'speakers'>;

function buildEntry(
  {id, startsAt, endsAt, ...fields}: ResolvedSession,
  index: number,
): ProgrammeEntry {
  return {
    ...fields,
    location: formatLocation(index, fields.title),
    sourceId: id,
    time: {date: '', start: startsAt, end: endsAt, duration: ''},
    isCancelled: false,
  };
}

export function parseSessionizeAll(document: unknown): ProgrammeEntry[] {
  const {sessions, speakers, rooms} = parseInput(allSchema, document);
  const namesById = {
    room: new Map(rooms.map(({id, name}) => [id, name])),
    speaker: new Map(speakers.map(({id, fullName}) => [id, fullName])),
  };

  function resolveName(
    kind: 'room' | 'speaker',
    id: string,
    title: string,
  ): string {
    const name = namesById[kind].get(id);
    if (name === undefined) {
      throw new InputError(
        `The session ${quoteText(title)} names the ${kind} ${quoteText(id)}, which the file does not list.`,
      );
    }
    return name;
  }

  const entries = sessions
    .map(({roomId, speakers: speakerIds, ...session}) => ({
      ...session,
      stageName: roomId && resolveName('room', roomId, session.title),
      speakers: (speakerIds ?? []).map(id =>
        resolveName('speaker', id, session.title),
      ),
    }))
    .map(buildEntry);
  // Stages are ordered by first appearance, which must follow `rooms`.
  return sortBy(entries, [
    entry => rooms.findIndex(room => room.name === entry.stageName),
  ]);
}

export function parseSessionizeGrid(document: unknown): ProgrammeEntry[] {
  return parseInput(gridSchema, document)
    .flatMap(day => day.rooms)
    .flatMap(room =>
      room.sessions.map(session => ({
        ...session,
        stageName: room.name,
        speakers: (session.speakers ?? []).map(speaker => speaker.name),
      })),
    )
    .map(buildEntry);
}
