import {formatUkClock, getUkDate} from '@foyer/contract';
import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import {startOfMinute} from 'date-fns/startOfMinute';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import DatePicker from 'react-native-date-picker';
import {palette} from '../constants/theme';
import type {TimeWheelProps} from '../context/deviceTypes';

function getUkOffsetMinutes(instant: Date): number {
  const ukTimeAsUtc = new Date(
    `${getUkDate(instant)}T${formatUkClock(instant)}:00Z`,
  );
  return differenceInMinutes(ukTimeAsUtc, startOfMinute(instant));
}

export function TimeWheel({
  label,
  value,
  minuteInterval,
  onChange,
}: TimeWheelProps): ReactElement {
  return (
    <DatePicker
      accessibilityLabel={label}
      mode="time"
      locale="en-GB"
      is24hourSource="locale"
      theme="light"
      dividerColor={palette.brandIcon}
      timeZoneOffsetInMinutes={getUkOffsetMinutes(value)}
      date={value}
      minuteInterval={minuteInterval}
      onDateChange={onChange}
      style={styles.wheel}
    />
  );
}

const styles = StyleSheet.create({
  wheel: {alignSelf: 'center'},
});
