import {formatUkClock} from '@foyer/contract';
import {type ReactElement, useState} from 'react';
import type {TimeWheelProps} from '../context/deviceTypes';
import {useServices} from '../context/services';
import {DisclosureField} from './DisclosureField';
import {Column} from './layout';

type Props = {
  label: string;
  /** An ISO time. The wheel changes only its time of day. */
  value: string;
  minuteInterval: TimeWheelProps['minuteInterval'];
  onChange: (value: string) => void;
};

export function TimeField({
  label,
  value,
  minuteInterval,
  onChange,
}: Props): ReactElement {
  const {TimeWheel} = useServices();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Column gap="small">
      <DisclosureField
        label={label}
        text={`${formatUkClock(value)} UK time`}
        isExpanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && (
        <TimeWheel
          label={label}
          value={new Date(value)}
          minuteInterval={minuteInterval}
          onChange={time => onChange(time.toISOString())}
        />
      )}
    </Column>
  );
}
