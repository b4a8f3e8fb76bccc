import type {ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {palette, spacing} from '../constants/theme';
import {type SelectionProps, TabList} from './TabList';

export function UnderlinedTabs<Value extends string>(
  props: SelectionProps<Value>,
): ReactElement {
  return (
    <View style={styles.bar}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled">
        <TabList {...props} styles={styles} selectedColor="brandText" />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {borderBottomWidth: 1, borderBottomColor: palette.cardBorder},
  list: {flexDirection: 'row', paddingHorizontal: spacing.small},
  tab: {
    justifyContent: 'center',
    paddingHorizontal: spacing.gap,
    borderBottomWidth: 3,
    borderBottomColor: 'transparent',
  },
  selectedTab: {borderBottomColor: palette.brandIcon},
});
