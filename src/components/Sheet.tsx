import XIcon from 'lucide-react-native/icons/x';
import {type ReactElement, type ReactNode, useEffect, useRef} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import ActionSheet, {type ActionSheetRef} from 'react-native-actions-sheet';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {layout, palette, radii, spacing} from '../constants/theme';
import {useDeclareBusy} from '../context/busy';
import {useIsMotionReduced} from '../utils/accessibility';
import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {Column, Fill, Row} from './layout';

type Props = {
  title: string;
  children: ReactNode;
  footer?: ReactNode;
  /** While true only the Close button closes the sheet, so a stray tap loses no text. */
  hasUnsavedText?: boolean;
  onClose: () => void;
};

/** Open while mounted. A sheet covers toasts and dialogs, so it must show its own errors. */
export function Sheet({
  title,
  children,
  footer,
  hasUnsavedText = false,
  onClose,
}: Props): ReactElement {
  const sheetRef = useRef<ActionSheetRef>(null);
  const insets = useSafeAreaInsets();
  const {height} = useWindowDimensions();
  const isMotionReduced = useIsMotionReduced();
  useDeclareBusy();
  useEffect(() => sheetRef.current?.show(), []);

  return (
    <ActionSheet
      ref={sheetRef}
      animated={!isMotionReduced}
      safeAreaInsets={insets}
      drawUnderStatusBar={false}
      closeOnTouchBackdrop={!hasUnsavedText}
      closeOnPressBack={!hasUnsavedText}
      backdropProps={{accessible: false, focusable: false}}
      containerStyle={styles.sheet}
      onClose={onClose}>
      <View
        style={[
          styles.frame,
          {maxHeight: (height - insets.top - insets.bottom) * 0.94},
        ]}>
        <Row style={styles.header}>
          <Fill>
            <AppText role="heading" variant="subtitle" numberOfLines={2}>
              {title}
            </AppText>
          </Fill>
          <IconButton
            icon={XIcon}
            label="Close"
            onPress={() => sheetRef.current?.hide()}
          />
        </Row>
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        {footer ? (
          <Column gap="small" style={styles.footer}>
            {footer}
          </Column>
        ) : null}
      </View>
    </ActionSheet>
  );
}

const styles = StyleSheet.create({
  sheet: {
    maxWidth: layout.maxContentWidth,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  frame: {flexShrink: 1},
  header: {
    paddingLeft: spacing.gutter,
    paddingRight: spacing.small,
    paddingVertical: spacing.small,
  },
  content: {
    gap: spacing.card,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.gutter,
  },
  footer: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.gap,
    borderTopWidth: 1,
    borderTopColor: palette.divider,
  },
});
