import type {ModerationAction} from '@foyer/contract';
import {addMinutes} from 'date-fns';
import {createAnnouncement} from '../../server/src/areas/agenda/announcements';
import {createPoll, openPoll} from '../../server/src/areas/polls/polls';
import {insertBallots} from '../../server/src/areas/polls/votes';
import {moderateQuestion} from '../../server/src/areas/questions/moderation';
import {
  askQuestion,
  setUpvote,
} from '../../server/src/areas/questions/questions';
import type {Transaction} from '../../server/src/platform/database';
import type {SampleAccounts} from './accounts';
import {getSampleTime} from './event';
import {selectCyclically} from './people';

const questions: [
  text: string,
  actions: ModerationAction[],
  upvotes: number,
][] = [
  [
    'How long did you give a pilot before deciding to stop it?',
    ['approveQuestion', 'stageQuestion'],
    34,
  ],
  [
    'Which cost surprised you most once you reached production?',
    ['approveQuestion'],
    21,
  ],
  [
    'Who on your board actually understands this, and does it matter?',
    ['approveQuestion'],
    12,
  ],
  [
    'Did the savings reach customers, staff or shareholders?',
    ['approveQuestion', 'answerQuestion'],
    9,
  ],
  ['What would you do first with a budget of only £100,000?', [], 0],
  [
    'How do you separate the effect of AI from everything else that changed?',
    [],
    0,
  ],
];

export async function seedStageActivity(
  transaction: Transaction,
  {others}: SampleAccounts,
  sessionId: string,
): Promise<void> {
  const now = getSampleTime('10:10');
  for (const [index, [text, actions, upvotes]] of questions.entries()) {
    const {id} = await askQuestion(
      transaction,
      selectCyclically(others, 30 + index).id,
      {sessionId, text},
      addMinutes(now, index),
    );
    for (const action of actions) {
      await moderateQuestion(transaction, action, id);
    }
    for (const voter of others.slice(0, upvotes)) {
      await setUpvote(transaction, voter.id, {id, isUpvoted: true});
    }
  }

  const poll = await createPoll(transaction, {
    sessionId,
    question: 'How many of your AI pilots have reached production?',
    options: ['None yet', 'One or two', 'Three or more'],
  });
  await openPoll(transaction, poll.id, now);
  await insertBallots(
    transaction,
    others.slice(0, 118).map(({id}, index) => ({
      pollId: poll.id,
      userId: id,
      optionId: selectCyclically(
        poll.options,
        selectCyclically([1, 0, 1, 2, 1, 0, 1], index),
      ).id,
    })),
  );
  await createPoll(transaction, {
    question: 'What holds your organisation back most?',
    options: ['Data', 'Skills', 'Budget', 'Risk appetite'],
  });
  await createAnnouncement(
    transaction,
    'Coffee is served in the atrium from 10:45.',
    now,
  );
}
