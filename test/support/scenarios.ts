import sharp from 'sharp';
import {getEventTime} from './testEvent';

export async function openTestPoll(editor) {
  const {id} = await editor.call('createPoll', {
    question: 'Tea or coffee?',
    options: ['Tea', 'Coffee'],
  });
  return editor.call('openPoll', {id});
}

export function requestTestMeeting(requester, invitee, clock = '11:00') {
  return requester.call('requestMeeting', {
    inviteeId: invitee.id,
    startsAt: getEventTime(clock),
    place: 'Lounge',
  });
}

export async function arrangeTestMeeting(requester, invitee, clock = '11:00') {
  const {id} = await requestTestMeeting(requester, invitee, clock);
  return invitee.call('acceptMeeting', {id});
}

export function createTestSlot(representative, clock = '11:00') {
  return representative.call('createSlot', {startsAt: getEventTime(clock)});
}

/** The correct answers are [1, 0]. */
export function createTestQuiz(representative) {
  const questions = [1, 0].map(correctIndex => ({
    text: 'Which one?',
    options: ['First', 'Second'],
    correctIndex,
  }));
  return representative.call('saveQuiz', {questions});
}

export function createTestImage(width = 64, height = 64) {
  return sharp({create: {width, height, channels: 3, background: 'teal'}});
}
