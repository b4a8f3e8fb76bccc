import {getAgenda} from '../../../server/src/areas/agenda/sessions';
import {getEventTime, testEvent} from '../../support/testEvent';
import {buildWorkbook, expect, test} from './organiserTest';

const opening = {
  title: 'Opening',
  speakers: ['Ada Quill', 'Bo Lund'],
  startsAt: getEventTime('09:10'),
  endsAt: getEventTime('09:50'),
};

const sessionizeSession = {
  id: '1',
  title: 'Opening',
  description: null,
  startsAt: '2027-06-10T09:10:00',
  endsAt: '2027-06-10T09:50:00',
};

const gridSession = {
  ...sessionizeSession,
  speakers: [{name: 'Ada Quill'}, {name: 'Bo Lund'}],
};

const frabTalk = {
  id: 1,
  title: 'Opening',
  date: '2027-06-10T04:10:00-04:00',
  start: '04:10',
  duration: '00:40',
  persons: [{public_name: 'Ada Quill'}, {name: 'Bo Lund'}],
};

const filesByFormat = {
  CSV: [
    'Room,Start,End,Title,Name',
    'Hall,09:10,09:50,Opening,Ada Quill & Bo Lund',
  ],
  'CSV with a banner, semicolons and numbered speakers': [
    'Our programme',
    '',
    'THEATRE;Time;Session title;Speaker 2 Name;Speaker 1 Name',
    'Hall;9:10 - 9.50;Opening;Bo Lund;Ada Quill',
  ],
  'CSV with spaces after its commas': [
    'Stage, Start, Duration, Title, Speakers\r',
    'Hall, 09:10, 40, Opening, "Ada Quill, Bo Lund"',
  ],
  'Sessionize All': JSON.stringify({
    sessions: [
      {...sessionizeSession, roomId: 7, speakers: ['a', 'b']},
      {id: '2', title: 'Unscheduled', startsAt: null, roomId: null},
    ],
    speakers: [
      {id: 'a', fullName: 'Ada Quill'},
      {id: 'b', fullName: 'Bo Lund'},
    ],
    rooms: [{id: 7, name: 'Hall'}],
  }),
  'Sessionize GridSmart': JSON.stringify([
    {
      rooms: [{name: 'Hall', sessions: [gridSession]}],
      timeSlots: [{rooms: [{name: 'Hall', session: gridSession}]}],
    },
  ]),
  pretalx: JSON.stringify({
    schedule: {conference: {days: [{rooms: {Hall: [frabTalk]}}]}},
  }),
};

for (const [format, content] of Object.entries(filesByFormat)) {
  test(`reads a programme from ${format}`, async ({organiser, database}) => {
    await organiser.importFile('programme', content);

    expect(await getAgenda(database)).toMatchObject({
      stages: [{name: 'Hall'}],
      sessions: [opening],
    });
  });
}

test('reads date and time cells from the workbook sheet that has the table', async ({
  organiser,
  database,
}) => {
  const buildDateCell = (timestamp, format) => ({
    value: new Date(timestamp),
    type: Date,
    format,
  });
  const workbook = await buildWorkbook({
    Notes: [['Draft 3']],
    Talks: [
      ['Date', 'Start', 'End', 'Title', 'Speakers'],
      [
        buildDateCell('2027-06-10T00:00Z', 'dd/mm/yyyy'),
        buildDateCell('1899-12-30T09:10Z', 'hh:mm'),
        buildDateCell('1899-12-30T09:50Z', 'hh:mm'),
        'Opening',
        'Ada Quill\nBo Lund',
      ],
    ],
  });

  await organiser.importFile('programme', workbook);

  expect((await getAgenda(database)).sessions).toMatchObject([opening]);
});

for (const [date, expectedStart] of [
  ['2027-03-28', '2027-03-28T09:00:00.000Z'],
  ['2027-03-29', '2027-03-29T09:00:00.000Z'],
  ['2027-10-31', '2027-10-31T10:00:00.000Z'],
  ['2027-11-01', '2027-11-01T10:00:00.000Z'],
]) {
  test(`10:00 on ${date}, just after the clocks change, is UK time`, async ({
    organiser,
    database,
  }) => {
    await organiser.importFile('event', JSON.stringify({...testEvent, date}));

    await organiser.importFile('programme', ['Start,Title', '10:00,Opening']);

    expect((await getAgenda(database)).sessions[0].startsAt).toBe(
      expectedStart,
    );
  });
}

test('sessions on other days are left out and counted', async ({organiser}) => {
  const report = await organiser.importFile('programme', [
    'Date,Start,Title',
    '10/06/27,09:00,Opening',
    '11/06/27,09:00,Workshop',
    ',10:00,Closing',
  ]);

  expect(report).toContain('Sessions: 1 added');
  expect(report).toContain('on another day, 2027-06-11 (2): row 3, row 4');
});

test('a session with no end runs until its stage’s next start, or for 30 minutes', async ({
  organiser,
  database,
}) => {
  await organiser.importFile('programme', [
    'Stage,Start,Title',
    'Hall,11:00,Closing',
    'Studio,09:30,Workshop',
    'hall.,09:00,Opening',
  ]);

  const {sessions} = await getAgenda(database);
  expect(sessions.map(session => session.endsAt)).toEqual(
    ['11:00', '10:00', '11:30'].map(getEventTime),
  );
});

test('every faulty row is named', async ({organiser}) => {
  const result = organiser.importFile('programme', [
    'Start,End,Title',
    '09:00,10:00,Opening',
    '',
    'soon,11:00,Panel',
    '12:00,11:00,Lunch',
    '13:00,14:00,',
  ]);

  await expect(result).rejects.toThrow(
    /row 4: .*"soon".*\n.*row 5: .*end after it starts.*\n.*row 6: title/,
  );
});

test('a file with no session on the event’s day is refused', async ({
  organiser,
}) => {
  await expect(
    organiser.importFile('programme', [
      'Date,Start,Title',
      '6/10/2027,09:00,Opening',
    ]),
  ).rejects.toThrow(/no sessions on the event’s day.*\n.*2027-10-06/);
});
