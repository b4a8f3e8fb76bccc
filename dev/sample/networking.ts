import type {Meeting} from '@foyer/contract';
import {addMinutes} from 'date-fns';
import {requestMeeting} from '../../server/src/areas/meetings/requests';
import {transitionMeeting} from '../../server/src/areas/meetings/transitions';
import {markConversationRead} from '../../server/src/areas/messages/conversations';
import {
  buildOutgoingMessage,
  sendSingleMessage,
} from '../../server/src/areas/messages/sending';
import {connectByScan} from '../../server/src/areas/people/connections';
import type {Transaction} from '../../server/src/platform/database';
import type {SampleAccount, SampleAccounts} from './accounts';
import {getSampleTime, sampleEvent} from './event';
import {selectCyclically} from './people';

export async function seedNetworking(
  transaction: Transaction,
  accounts: SampleAccounts,
): Promise<void> {
  const now = getSampleTime('09:40');

  async function seedThread(
    firstId: string,
    secondId: string,
    texts: string[],
  ): Promise<void> {
    for (const [index, text] of texts.entries()) {
      const [senderId, recipientId] =
        index % 2 === 0 ? [firstId, secondId] : [secondId, firstId];
      const {sequence} = await sendSingleMessage(
        transaction,
        buildOutgoingMessage(
          senderId,
          {recipientId, text},
          addMinutes(now, 4 * index),
        ),
      );
      await markConversationRead(transaction, senderId, {
        userId: recipientId,
        sequence,
      });
    }
  }

  function seedRequest(
    requesterId: string,
    inviteeId: string,
    clock: string,
    note?: string,
  ): Promise<Meeting> {
    const place = selectCyclically(
      sampleEvent.meetingPoints,
      Number.parseInt(clock, 10),
    );
    return requestMeeting(
      transaction,
      requesterId,
      {inviteeId, startsAt: getSampleTime(clock).toISOString(), place, note},
      now,
    );
  }

  for (const [index, {id}] of [
    accounts.attendee,
    accounts.secondAttendee,
    accounts.editor,
    accounts.sponsor,
  ].entries()) {
    // Every second sample person is in the directory and accepts meetings.
    const getPeer = (offset: number): SampleAccount =>
      selectCyclically(accounts.others, 2 * (4 * index + offset));
    await connectByScan(transaction, id, getPeer(0).ticket.qrPayload, now);
    await connectByScan(transaction, id, getPeer(1).ticket.qrPayload, now);
    await seedThread(id, getPeer(1).id, [
      'Lovely to meet you in the queue. I will send that checklist tonight.',
    ]);
    await seedThread(getPeer(0).id, id, [
      'Good to meet you just now. Shall we compare notes on governance later?',
      'Yes please. We are halfway through writing our policy.',
      'Perfect. I have put 11:45 in, see you there.',
    ]);
    const meeting = await seedRequest(
      getPeer(0).id,
      id,
      '11:45',
      'Comparing notes on governance.',
    );
    await transitionMeeting(
      transaction,
      id,
      {meetingId: meeting.id, status: 'accepted'},
      now,
    );
    await seedRequest(
      getPeer(2).id,
      id,
      '13:15',
      'I would love to hear how you chose your first projects.',
    );
    await seedRequest(id, getPeer(3).id, '15:00');
  }
}
