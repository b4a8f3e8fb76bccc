import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {palette, radii, spacing} from '../constants/theme';
import {AppText} from './AppText';
import {Column, Fill} from './layout';
import type {Option} from './TabList';
import {Touchable} from './Touchable';

type Props<Value> = {
  label: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
};

export function RadioCards<Value extends string | number | null>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  return (
    <Column gap="small" role="radiogroup" aria-label={label}>
      {options.map(option => {
        const isChecked = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isChecked}
            onPress={() => onChange(option.value)}
            style={[styles.card, isChecked && styles.checkedCard]}>
            <View style={[styles.dot, isChecked && styles.checkedDot]} />
            <Fill>
              <AppText>{option.label}</AppText>
            </Fill>
          </Touchable>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    padding: spacing.gap,
    borderWidth: 1,
    borderColor: palette.cardBorder,
    borderRadius: radii.button,
    backgroundColor: palette.surface,
  },
  checkedCard: {
    borderColor: palette.brandIcon,
    backgroundColor: palette.peachSelected,
  },
  dot: {
    width: 20,
    height: 20,
    borderWidth: 2,
    borderColor: palette.inputBorder,
    borderRadius: radii.round,
  },
  checkedDot: {borderWidth: 6, borderColor: palette.brandIcon},
});
