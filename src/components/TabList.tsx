import type {ReactElement} from 'react';
import {View, type ViewStyle} from 'react-native';
import type {ColorName} from '../constants/theme';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

export type Option<Value> = {value: Value; label: string};

export type SelectionProps<Value> = {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

type Props<Value> = SelectionProps<Value> & {
  styles: Record<'list' | 'tab' | 'selectedTab', ViewStyle>;
  selectedColor: ColorName;
};

export function TabList<Value extends string>({
  options,
  value,
  onChange,
  styles,
  selectedColor,
}: Props<Value>): ReactElement {
  return (
    <View role="tablist" style={styles.list}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.tab, isSelected && styles.selectedTab]}>
            <AppText
              variant="label"
              color={isSelected ? selectedColor : 'secondary'}
              align="center">
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}
