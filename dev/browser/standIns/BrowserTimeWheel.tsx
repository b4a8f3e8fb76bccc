import {formatUkClock, getUkDate, parseUkTime} from '@foyer/contract';
import type {ReactElement} from 'react';
import type {TimeWheelProps} from '../../../src/context/deviceTypes';

const inputStyle = {
  minHeight: 48,
  font: '20px system-ui',
  textAlign: 'center',
} as const;

export function BrowserTimeWheel({
  label,
  value,
  minuteInterval,
  onChange,
}: TimeWheelProps): ReactElement {
  return (
    <input
      type="time"
      aria-label={`${label} time`}
      step={minuteInterval * 60}
      value={formatUkClock(value)}
      style={inputStyle}
      onChange={({target}) =>
        target.value && onChange(parseUkTime(getUkDate(value), target.value))
      }
    />
  );
}
