import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {palette, radii} from '../constants/theme';
import {AppText} from './AppText';

export function CountBadge({count}: {count: number}): ReactElement | null {
  return count > 0 ? (
    <View style={styles.badge}>
      <AppText
        variant="caption"
        color="inverse"
        align="center"
        numberOfLines={1}>
        {count > 99 ? '99+' : count}
      </AppText>
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radii.round,
    backgroundColor: palette.danger,
  },
});
