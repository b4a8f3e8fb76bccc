import type {Session} from '@foyer/contract';
import {range} from 'es-toolkit';
import sql from 'sql-template-tag';
import {createSession} from '../../server/src/areas/agenda/sessions';
import type {Transaction} from '../../server/src/platform/database';
import {getSampleTime} from './event';
import {generatePerson} from './people';

type SessionRow = [
  start: string,
  end: string,
  title: string,
  description: string,
  speakerCount: number,
];

const programme: Record<string, SessionRow[]> = {
  'Main Hall': [
    [
      '09:00',
      '09:15',
      'Welcome and the day ahead',
      'What is on, where it is, and how to get your question to the stage.',
      1,
    ],
    [
      '09:15',
      '09:55',
      'Keynote: the year AI met the balance sheet',
      'Where the money went, where it came back, and what the firms that profited did differently.',
      1,
    ],
    [
      '10:00',
      '10:45',
      'From pilot to profit: what boards should ask',
      'Three chief executives open their books on projects that paid and projects that did not. You will leave with five questions for your next board meeting.',
      2,
    ],
    [
      '11:00',
      '11:40',
      'Agents at work: who is accountable?',
      'When software acts for the firm, someone still signs. A panel on delegation, limits and audit trails.',
      3,
    ],
    [
      '11:50',
      '12:30',
      'Regulation without the panic',
      'What UK and EU rules require this year, and what can safely wait.',
      1,
    ],
    [
      '12:30',
      '13:30',
      'Lunch',
      'Served in the atrium and on the river terrace.',
      0,
    ],
    [
      '13:30',
      '14:10',
      'The operating model after automation',
      'How teams, budgets and reporting lines change when routine work disappears.',
      2,
    ],
    [
      '14:20',
      '15:00',
      'In conversation: a failure worth £40 million',
      'A frank account of a programme that was stopped, and what was salvaged.',
      2,
    ],
    [
      '15:30',
      '16:10',
      'Debate: build, buy or wait',
      'Three positions, ten minutes each, and you have the vote.',
      3,
    ],
    [
      '16:20',
      '17:00',
      'Closing keynote: leading people through it',
      'What colleagues need to hear from you on Monday morning.',
      1,
    ],
    [
      '17:00',
      '18:00',
      'Drinks on the terrace',
      'Finish the conversations you started.',
      0,
    ],
  ],
  'River Room': [
    [
      '09:30',
      '10:00',
      'Claims settled in minutes: an insurer’s story',
      'Eighteen months from first trial to two in three claims.',
      1,
    ],
    [
      '10:10',
      '10:50',
      'Customer service that people prefer',
      'How a retailer raised satisfaction while halving its waiting times.',
      2,
    ],
    [
      '11:00',
      '11:30',
      'Safer wards with better forecasts',
      'A hospital trust on predicting demand and earning clinicians’ trust.',
      1,
    ],
    [
      '11:40',
      '12:20',
      'The factory that schedules itself',
      'Planning across nine sites, with planners still in charge.',
      1,
    ],
    [
      '13:30',
      '14:00',
      'Contracts reviewed overnight',
      'What a legal team automated, and what it never will.',
      1,
    ],
    [
      '14:10',
      '14:50',
      'Public services, public scrutiny',
      'Publishing how decisions are made, and handling appeals.',
      2,
    ],
    [
      '15:00',
      '15:30',
      'Counting the energy cost',
      'Measuring and cutting the footprint of everyday AI use.',
      1,
    ],
    [
      '15:40',
      '16:15',
      'Fraud: fighting models with models',
      'The attacks a bank now sees, and the defences that hold.',
      1,
    ],
    [
      '16:20',
      '16:50',
      'Ask the practitioners',
      'Today’s case-study speakers return for your questions.',
      3,
    ],
  ],
  'The Workshop': [
    [
      '09:20',
      '09:55',
      'AI in plain English',
      'The dozen terms you need, with no mathematics.',
      1,
    ],
    [
      '10:00',
      '11:00',
      'Write a one-page AI policy',
      'Bring your questions and leave with a first draft.',
      1,
    ],
    [
      '11:10',
      '11:50',
      'Is your data ready?',
      'A self-assessment to complete with your table.',
      1,
    ],
    [
      '11:55',
      '12:30',
      'How to question a supplier',
      'Contract terms, evidence to demand and warning signs.',
      2,
    ],
    [
      '13:30',
      '14:15',
      'Building the business case',
      'Cost one real project from your own organisation.',
      1,
    ],
    [
      '14:20',
      '15:05',
      'Crisis exercise: the chatbot said what?',
      'Forty-five minutes in the incident room.',
      2,
    ],
    [
      '15:15',
      '15:50',
      'Measuring quality before launch',
      'Tests that a non-specialist can read and challenge.',
      1,
    ],
    [
      '15:55',
      '16:25',
      'Skills planning for 2028',
      'Which roles change first, and how to prepare people.',
      1,
    ],
    [
      '16:30',
      '17:00',
      'Your next ninety days',
      'Turn today’s notes into three commitments.',
      1,
    ],
  ],
};

export async function seedProgramme(
  transaction: Transaction,
): Promise<Session[]> {
  const sessions: Session[] = [];
  for (const [position, [stageName, rows]] of Object.entries(
    programme,
  ).entries()) {
    const stage = await transaction.queryOne<{id: string}>(
      sql`INSERT INTO stages (name, position) VALUES (${stageName}, ${position}) RETURNING id`,
    );
    for (const [start, end, title, description, speakerCount] of rows) {
      sessions.push(
        await createSession(transaction, {
          stageId: stage.id,
          title,
          description,
          speakers: range(speakerCount).map(
            offset => generatePerson(20 + sessions.length * 3 + offset).name,
          ),
          startsAt: getSampleTime(start).toISOString(),
          endsAt: getSampleTime(end).toISOString(),
        }),
      );
    }
  }
  return sessions;
}
