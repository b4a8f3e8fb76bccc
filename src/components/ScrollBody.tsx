import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {layout, spacing} from '../constants/theme';
import {Column} from './layout';
import {type RefreshHandler, useRefreshControl} from './useRefreshControl';

type Props = {
  children: ReactNode;
  gap?: keyof typeof spacing;
  onRefresh?: RefreshHandler;
};

export function ScrollBody({
  children,
  gap = 'section',
  onRefresh,
}: Props): ReactElement {
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}>
      <Column gap={gap} style={styles.content}>
        {children}
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: layout.maxContentWidth,
    padding: spacing.gutter,
  },
});
