import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {palette, radii, spacing} from '../constants/theme';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

export type Option<Value> = {value: Value; label: string};

export type SelectionProps<Value> = {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

export function Segments<Value extends string>({
  options,
  value,
  onChange,
}: SelectionProps<Value>): ReactElement {
  return (
    <View role="tablist" style={styles.tray}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.cell, isSelected && styles.selectedCell]}>
            <AppText
              variant="label"
              color={isSelected ? 'heading' : 'secondary'}
              align="center">
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tray: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: spacing.tiny,
    borderWidth: 1,
    borderColor: palette.cardBorder,
    borderRadius: radii.card,
    backgroundColor: palette.surface,
  },
  cell: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.small,
    borderRadius: radii.button,
  },
  selectedCell: {backgroundColor: palette.brand},
});
