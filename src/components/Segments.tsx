import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {palette, radii, spacing} from '../constants/theme';
import {type SelectionProps, TabList} from './TabList';

export function Segments<Value extends string>(
  props: SelectionProps<Value>,
): ReactElement {
  return <TabList {...props} styles={styles} selectedColor="heading" />;
}

const styles = StyleSheet.create({
  list: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: spacing.tiny,
    borderWidth: 1,
    borderColor: palette.cardBorder,
    borderRadius: radii.card,
    backgroundColor: palette.surface,
  },
  tab: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.small,
    borderRadius: radii.button,
  },
  selectedTab: {backgroundColor: palette.brand},
});
