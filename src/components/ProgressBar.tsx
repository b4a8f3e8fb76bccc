import {clamp} from 'es-toolkit';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {palette, radii} from '../constants/theme';

type Props = {label: string; percentage: number};

export function ProgressBar({label, percentage}: Props): ReactElement {
  const value = Math.round(clamp(percentage, 0, 100));
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={value}
      style={styles.track}>
      <View style={[styles.bar, {width: `${value}%`}]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    overflow: 'hidden',
    borderRadius: radii.round,
    backgroundColor: palette.peachEdge,
  },
  bar: {
    height: 6,
    borderRadius: radii.round,
    backgroundColor: palette.brandIcon,
  },
});
