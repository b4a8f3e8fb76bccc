import {compact, uniq} from 'es-toolkit';
import {z} from 'zod';
import {parseInput} from '../diagnostics';
import {cleanLine} from '../input/text';
import type {ProgrammeEntry} from './entry';
import {formatLocation, lineSchema, textSchema} from './jsonFields';

const personNameSchema = z
  .object({
    public_name: lineSchema,
    full_public_name: lineSchema,
    name: lineSchema,
  })
  .transform(
    person => person.public_name || person.full_public_name || person.name,
  );

const talkSchema = z.object({
  guid: lineSchema,
  id: lineSchema,
  title: lineSchema,
  abstract: textSchema,
  description: textSchema,
  date: lineSchema,
  duration: lineSchema,
  persons: z.array(personNameSchema).nullish(),
});

const daySchema = z.object({rooms: z.record(z.string(), z.array(talkSchema))});

const documentSchema = z.object({
  schedule: z.object({conference: z.object({days: z.array(daySchema)})}),
});

/** pretalx exports this format too. */
export function parseFrabSchedule(document: unknown): ProgrammeEntry[] {
  const {days} = parseInput(documentSchema, document).schedule.conference;
  return days
    .flatMap(day => Object.entries(day.rooms))
    .flatMap(([room, talks]) => talks.map(talk => ({...talk, room})))
    .map((talk, index) => ({
      location: formatLocation(index, talk.title),
      sourceId: talk.guid || talk.id,
      stageName: cleanLine(talk.room),
      title: talk.title,
      description: uniq(compact([talk.abstract, talk.description])).join(
        '\n\n',
      ),
      speakers: talk.persons ?? [],
      time: {date: '', start: talk.date, end: '', duration: talk.duration},
      isCancelled: false,
    }));
}
