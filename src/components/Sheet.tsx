import XIcon from 'lucide-react-native/icons/x';
import {useState} from 'react';
import {type ReactElement, type ReactNode, useRef} from 'react';
import {
  Platform,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import ActionSheet, {type ActionSheetRef} from 'react-native-actions-sheet';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {layout, palette, radii, spacing} from '../constants/theme';
import {useIsMotionReduced} from '../utils/accessibility';
import {useIsKeyboardVisible} from '../utils/useIsKeyboardVisible';
import {AppText} from './AppText';
import {Button} from './Button';
import {IconButton} from './IconButton';
import {ButtonRow, Column, Fill, Row} from './layout';
import {Overlay} from './Overlay';
import {FieldError} from './TextField';

type Props = {
  title: string;
  children: ReactNode;
  footer?: ReactNode;
  /** While true, closing the sheet asks first. */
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
  // The library lifts the sheet by the keyboard's height, which on Android excludes the navigation bar.
  const paddingBottom =
    useIsKeyboardVisible() && Platform.OS === 'android' ? insets.bottom : 0;

  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function requestClose(): void {
    if (hasUnsavedText) {
      setIsConfirmingDiscard(true);
    } else {
      sheetRef.current?.hide();
    }
  }

  const visibleFooter = isConfirmingDiscard ? (
    <>
      <FieldError message="Discard what you have typed?" />
      <ButtonRow>
        <Button
          variant="quiet"
          label="Keep editing"
          onPress={() => setIsConfirmingDiscard(false)}
        />
        <Button variant="destructive" label="Discard" onPress={onClose} />
      </ButtonRow>
    </>
  ) : (
    footer
  );

  return (
    // The library's own Modal cannot be given an accessible name.
    <Overlay
      aria-label={title}
      onShow={() => sheetRef.current?.show()}
      onRequestClose={requestClose}>
      <ActionSheet
        ref={sheetRef}
        isModal={false}
        animated={!isMotionReduced}
        safeAreaInsets={insets}
        drawUnderStatusBar={false}
        closeOnTouchBackdrop={false}
        onTouchBackdrop={requestClose}
        closeOnPressBack={false}
        backdropProps={{accessible: false, focusable: false}}
        containerStyle={styles.sheet}
        onClose={onClose}>
        <View
          style={[
            styles.frame,
            {
              maxHeight: (height - insets.top - insets.bottom) * 0.94,
              paddingBottom,
            },
          ]}>
          <Row style={styles.header}>
            <Fill>
              <AppText role="heading" variant="subtitle" numberOfLines={2}>
                {title}
              </AppText>
            </Fill>
            <IconButton icon={XIcon} label="Close" onPress={requestClose} />
          </Row>
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {visibleFooter ? (
            <Column gap="small" style={styles.footer}>
              {visibleFooter}
            </Column>
          ) : null}
        </View>
      </ActionSheet>
    </Overlay>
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
