import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {palette, spacing} from '../constants/theme';

export function Spinner(): ReactElement {
  return (
    <ActivityIndicator
      aria-label="Loading"
      size="large"
      color={palette.brandIcon}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({spinner: {padding: spacing.section}});
