import {Platform} from 'react-native';
import {presentEventCreatingDialog} from 'react-native-add-calendar-event';
import type {Calendar} from '../context/deviceTypes';

export const calendar: Calendar = {
  async addEntry({title, startsAt, endsAt, location, notes}) {
    const {action} = await presentEventCreatingDialog({
      title,
      location,
      notes,
      // Both native parsers require UTC with milliseconds.
      startDate: startsAt.toISOString(),
      endDate: endsAt.toISOString(),
    });
    if (action === 'SAVED') {
      return 'saved';
    }
    // Android infers `action` from event ids, possibly before the calendar app has saved.
    return Platform.OS === 'android' ? 'unknown' : 'cancelled';
  },
};
