import {Platform} from 'react-native';
import {presentEventCreatingDialog} from 'react-native-add-calendar-event';
import {calendar} from '../../../src/device/calendar';

jest.mock('react-native-add-calendar-event', () => ({
  presentEventCreatingDialog: jest.fn(async () => ({action: 'SAVED'})),
}));

const entry = {
  title: 'Meeting with Ada',
  location: 'Table 4',
  notes: 'Pricing',
  startsAt: new Date('2027-06-10T10:00+01:00'),
  endsAt: new Date('2027-06-10T10:15+01:00'),
};

test('passes times as UTC with milliseconds', async () => {
  await calendar.addEntry(entry);
  expect(presentEventCreatingDialog).toHaveBeenCalledWith({
    title: 'Meeting with Ada',
    location: 'Table 4',
    notes: 'Pricing',
    startDate: '2027-06-10T09:00:00.000Z',
    endDate: '2027-06-10T09:15:00.000Z',
  });
});

test('reports a saved entry', async () => {
  expect(await calendar.addEntry(entry)).toBe('saved');
});

test('reports a cancellation only where the system confirms it', async () => {
  presentEventCreatingDialog.mockResolvedValueOnce({action: 'CANCELED'});
  expect(await calendar.addEntry(entry)).toBe(
    Platform.select({ios: 'cancelled', android: 'unknown'}),
  );
});

test('rejects when the editor cannot open', async () => {
  presentEventCreatingDialog.mockRejectedValueOnce(
    new Error('No Activity found'),
  );
  await expect(calendar.addEntry(entry)).rejects.toThrow('No Activity found');
});
