import {formatUkClock} from '@foyer/contract';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {ChoiceChip, ChoiceGroup} from './ChoiceChip';

export type Slot = {startsAt: string; isAvailable: boolean};

type Props = {
  slots: Slot[];
  value: string | undefined;
  onChange: (startsAt: string) => void;
};

export function SlotPicker({slots, value, onChange}: Props): ReactElement {
  return (
    <ChoiceGroup label="Start time (UK time)" role="radiogroup">
      {slots.map(({startsAt, isAvailable}) => (
        <ChoiceChip
          key={startsAt}
          role="radio"
          label={formatUkClock(startsAt)}
          isChecked={startsAt === value}
          isDisabled={!isAvailable}
          onPress={() => onChange(startsAt)}
          style={styles.slot}
        />
      ))}
    </ChoiceGroup>
  );
}

const styles = StyleSheet.create({slot: {minWidth: '22.5%'}});
