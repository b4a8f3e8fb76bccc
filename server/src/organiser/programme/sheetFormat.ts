import type {Diagnostics} from '../diagnostics';
import type {Layout} from '../input/columns';
import {
  findTable,
  noteUnreadColumns,
  readRows,
  type TableOptions,
} from '../input/table';
import type {ProgrammeEntry} from './entry';

// "Name" is the title's last choice, and is the speaker's name when there is a better one.
const headers = {
  title: [
    'Title',
    'Session title',
    'Talk title',
    'Session name',
    'Session',
    'Talk',
    'Topic',
    'Activity',
    'Name',
  ],
  start: [
    'Start',
    'Start time',
    'Starts at',
    'Starts',
    'Time start',
    'From',
    'Time',
    'Time slot',
    'Scheduled at',
    'When',
  ],
  end: [
    'End',
    'End time',
    'Ends at',
    'Ends',
    'Time end',
    'Finish',
    'Finish time',
    'To',
    'Until',
  ],
  duration: [
    'Duration',
    'Duration (min)',
    'Duration (mins)',
    'Duration (minutes)',
    'Scheduled duration',
    'Length',
    'Minutes',
  ],
  date: ['Date', 'Start date', 'Session date', 'Day'],
  stage: [
    'Stage',
    'Stage name',
    'Room',
    'Room name',
    'Theatre',
    'Theater',
    'Hall',
    'Location',
    'Venue',
    'Track',
  ],
  speakers: [
    'Speakers',
    'Speaker name',
    'Speaker names',
    'Speaker',
    'Presenters',
    'Presenter',
    'Name',
  ],
  description: [
    'Description',
    'Session description',
    'Abstract',
    'Summary',
    'Synopsis',
    'Details',
  ],
  id: ['Session ID', 'ID', 'Code'],
  status: ['Status'],
};

const layout: Layout<keyof typeof headers> = {
  headers,
  requiredFields: ['title', 'start'],
  multilineFields: ['speakers', 'description'],
};

/** Commas separate speakers only when nothing stronger does, so "Ada Quill, CTO; Bo Lund" is two. */
function splitSpeakers(text: string): string[] {
  const strongSeparator = /[\n;|]/;
  return text
    .split(strongSeparator.test(text) ? strongSeparator : /,| & | and /)
    .map(speaker => speaker.trim())
    .filter(Boolean);
}

export async function parseSheetProgramme(
  bytes: Buffer,
  options: TableOptions,
  diagnostics: Diagnostics,
): Promise<ProgrammeEntry[]> {
  const table = await findTable(bytes, layout, options, diagnostics);
  noteUnreadColumns(table, layout, diagnostics);

  let date = '';
  return readRows(table, layout, diagnostics).map(({location, cells}) => {
    const {title, speakers, start, end, duration} = cells;
    // A sheet often gives the date only in each day's first row.
    date = cells.date || date;
    return {
      location,
      sourceId: cells.id,
      stageName: cells.stage,
      title,
      description: cells.description,
      speakers: speakers === title ? [] : splitSpeakers(speakers),
      time: {date, start, end, duration},
      isCancelled: /^cancell?ed$/i.test(cells.status),
    };
  });
}
