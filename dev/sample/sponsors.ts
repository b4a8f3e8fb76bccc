import {listSlotTimes, type QuizFields} from '@foyer/contract';
import {addMinutes} from 'date-fns';
import {kebabCase} from 'es-toolkit';
import sql from 'sql-template-tag';
import {setUserRole} from '../../server/src/areas/account/roles';
import {updateUser} from '../../server/src/areas/account/update';
import {recordLead} from '../../server/src/areas/leads/leads';
import {insertMedia} from '../../server/src/areas/media/media';
import {startQuiz, submitQuiz} from '../../server/src/areas/quizzes/attempts';
import {saveQuiz} from '../../server/src/areas/quizzes/editing';
import {bookSlot} from '../../server/src/areas/sponsors/bookings';
import {createSlots} from '../../server/src/areas/sponsors/slots';
import {updateSponsor} from '../../server/src/areas/sponsors/sponsors';
import type {Transaction} from '../../server/src/platform/database';
import {encodeImage} from '../../server/src/platform/images';
import type {SampleAccount, SampleAccounts} from './accounts';
import {drawLogo} from './drawings';
import {getSampleTime, sampleEvent} from './event';
import {selectCyclically} from './people';

const sponsors: [
  name: string,
  description: string,
  colour: string,
  logoShape: string,
][] = [
  [
    'Quillon Data',
    'One catalogue for every table, report and model in your organisation, so you know what you hold before you build on it.',
    '#23395B',
    'M50 26a22 22 0 1 0 .1 0M58 58l18 18',
  ],
  [
    'Marlowe Assurance',
    'Independent testing and audit of AI systems for regulated firms.',
    '#2F5D50',
    'M26 72V30l24 28 24-28v42',
  ],
  [
    'Tidewell Cloud',
    'UK-hosted computing for private models, powered by offshore wind.',
    '#1F6F8B',
    'M22 40q14-14 28 0t28 0M22 62q14-14 28 0t28 0',
  ],
  [
    'Pennant Learning',
    'Practical AI training for boards, managers and front-line teams.',
    '#8A2B4B',
    'M32 78V24l42 17-42 17',
  ],
  [
    'Orrery Labs',
    'Agents for finance and procurement, with a person approving every payment.',
    '#5B4B8A',
    'M50 24a26 26 0 1 0 .1 0M50 46a4 4 0 1 0 .1 0',
  ],
  [
    'Halyard Security',
    'Finds out what staff paste into AI tools, and stops the leaks.',
    '#3B3B42',
    'M50 22l24 9v19q0 20-24 29-24-9-24-29V31Z',
  ],
];

const quizQuestions: QuizFields['questions'] = [
  {
    text: 'What is it called when a model states something false with confidence?',
    options: ['Drift', 'Hallucination', 'Overfitting'],
    correctIndex: 1,
  },
  {
    text: 'Which of these is personal data under UK law?',
    options: [
      'A named work e-mail address',
      'A company’s turnover',
      'A weather forecast',
    ],
    correctIndex: 0,
  },
  {
    text: 'What does the G in RAG stand for?',
    options: ['Governance', 'Graph', 'Generation'],
    correctIndex: 2,
  },
];

const QUIZ_COUNT = 3;

export async function seedSponsors(
  transaction: Transaction,
  accounts: SampleAccounts,
): Promise<void> {
  const now = getSampleTime('09:30');
  const slotTimes = listSlotTimes(sampleEvent).slice(10, 26);

  for (const [
    index,
    [name, description, colour, logoShape],
  ] of sponsors.entries()) {
    const logoKey = await insertMedia(
      transaction,
      null,
      await encodeImage(await drawLogo(colour, logoShape), 'png'),
    );
    const {id: sponsorId} = await transaction.queryOne<{id: string}>(
      sql`INSERT INTO sponsors (name, logo_key) VALUES (${name}, ${logoKey}) RETURNING id`,
    );
    const {id: userId} =
      index === 0
        ? accounts.sponsor
        : selectCyclically(accounts.others, 180 + index);
    await setUserRole(transaction, userId, 'sponsor', sponsorId, now);
    await updateUser(transaction, userId, {
      title: 'Partnerships Lead',
      company: name,
    });
    await updateSponsor(
      transaction,
      {userId, sponsorId},
      {
        description,
        stand: `A${index + 1}`,
        links: [
          {label: 'Website', url: `https://example.com/${kebabCase(name)}`},
        ],
      },
    );

    const slots = await createSlots(
      transaction,
      {userId, sponsorId},
      slotTimes,
    );
    await bookSlot(
      transaction,
      selectCyclically(accounts.others, 60 + index).id,
      selectCyclically(slots, 5).id,
      now,
    );
    const visitors = accounts.others.slice(70 + 6 * index, 90 + 3 * index);
    for (const visitor of visitors.slice(0, 4)) {
      await recordLead(
        transaction,
        {sponsorId, userId: visitor.id, source: 'scan'},
        now,
      );
    }
    if (index < QUIZ_COUNT) {
      await seedQuiz(transaction, sponsorId, visitors, now);
    }
  }
}

async function seedQuiz(
  transaction: Transaction,
  sponsorId: string,
  players: SampleAccount[],
  now: Date,
): Promise<void> {
  const {id, standCode} = await saveQuiz(transaction, sponsorId, {
    questions: quizQuestions,
  });
  for (const [index, player] of players.entries()) {
    await startQuiz(transaction, player.id, standCode);
    await submitQuiz(
      transaction,
      player.id,
      {id, answers: [1, index % 2, index % 3]},
      addMinutes(now, index),
    );
  }
}
