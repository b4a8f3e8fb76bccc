import type {ReactElement, ReactNode} from 'react';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {layout, palette, spacing} from '../constants/theme';
import {Column, Fill} from './layout';

type Props = {children: ReactNode; footer?: ReactNode};

/** Fills the window, and keeps `children` and the pinned `footer` clear of the keyboard and the home bar. */
export function Page({children, footer}: Props): ReactElement {
  return (
    <SafeAreaView
      edges={['bottom', 'left', 'right']}
      style={[styles.page, Boolean(footer) && styles.pageWithFooter]}>
      <KeyboardAvoidingView behavior="padding" style={styles.page}>
        <Fill>{children}</Fill>
        {footer ? (
          <View style={styles.footer}>
            <Column gap="small" style={styles.footerContent}>
              {footer}
            </Column>
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: {flex: 1, backgroundColor: palette.background},
  pageWithFooter: {backgroundColor: palette.surface},
  footer: {
    borderTopWidth: 1,
    borderTopColor: palette.divider,
    backgroundColor: palette.surface,
  },
  footerContent: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: layout.maxContentWidth,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.gap,
  },
});
