import {formatUkClock} from '@foyer/contract';
import type {ReactElement} from 'react';
import {AppText} from './AppText';
import {ChoiceChip} from './ChoiceChip';
import {Column, Columns} from './layout';

export type Slot = {startsAt: string; isAvailable: boolean};

type Props = {
  slots: Slot[];
  value: string | undefined;
  onChange: (startsAt: string) => void;
};

const LABEL = 'Start time (UK time)';

export function SlotPicker({slots, value, onChange}: Props): ReactElement {
  return (
    <Column gap="small" role="radiogroup" aria-label={LABEL}>
      <AppText variant="label">{LABEL}</AppText>
      <Columns count={4}>
        {slots.map(({startsAt, isAvailable}) => (
          <ChoiceChip
            key={startsAt}
            role="radio"
            label={formatUkClock(startsAt)}
            isChecked={startsAt === value}
            isDisabled={!isAvailable}
            onPress={() => onChange(startsAt)}
          />
        ))}
      </Columns>
    </Column>
  );
}
