import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {layout, palette} from '../constants/theme';

type Props = {list: ReactNode; detail: ReactNode};

export function useIsWide(): boolean {
  return useWindowDimensions().width >= layout.splitViewMinWidth;
}

/** Shows `detail` beside `list` in a wide window, and `list` alone otherwise. */
export function SplitView({list, detail}: Props): ReactElement {
  const isWide = useIsWide();
  return (
    <View style={styles.container}>
      <View style={styles.list}>{list}</View>
      {isWide && <View style={styles.detail}>{detail}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1, flexDirection: 'row'},
  list: {flex: 5},
  detail: {flex: 6, borderLeftWidth: 1, borderLeftColor: palette.cardBorder},
});
