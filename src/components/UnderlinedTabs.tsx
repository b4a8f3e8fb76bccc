import type {ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {palette, spacing} from '../constants/theme';
import {AppText} from './AppText';
import type {SelectionProps} from './Segments';
import {Touchable} from './Touchable';

export function UnderlinedTabs<Value extends string>({
  options,
  value,
  onChange,
}: SelectionProps<Value>): ReactElement {
  return (
    <View style={styles.bar}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled">
        <View role="tablist" style={styles.tabs}>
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
                  color={isSelected ? 'brandText' : 'secondary'}
                  align="center">
                  {option.label}
                </AppText>
              </Touchable>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {borderBottomWidth: 1, borderBottomColor: palette.cardBorder},
  tabs: {flexDirection: 'row', paddingHorizontal: spacing.small},
  tab: {
    justifyContent: 'center',
    paddingHorizontal: spacing.gap,
    borderBottomWidth: 3,
    borderBottomColor: 'transparent',
  },
  selectedTab: {borderBottomColor: palette.brandIcon},
});
