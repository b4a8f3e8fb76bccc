import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfigParams} from 'react-native-toast-message';
import {
  palette,
  radii,
  shadows,
  spacing,
  type Tone,
  tones,
} from '../constants/theme';
import {useAnnouncement} from '../utils/accessibility';
import {AppText} from './AppText';
import {Fill, Row} from './layout';

const DISPLAY_MS = 4000;

const renderers = {
  message: ({text1, props}: ToastConfigParams<{tone: Tone}>) => (
    <ToastCard text={text1} tone={props.tone} />
  ),
};

export function showToast(text: string, tone: Tone = 'success'): void {
  Toast.show({type: 'message', text1: text, props: {tone}});
}

function ToastCard({
  text,
  tone = 'success',
}: {
  text: string | undefined;
  tone?: Tone;
}): ReactElement {
  useAnnouncement(text);
  return (
    <Row role="status" aria-live="polite" style={styles.toast}>
      <View
        style={[styles.accent, {backgroundColor: palette[tones[tone].text]}]}
      />
      <Fill>
        <AppText variant="label" numberOfLines={6}>
          {text}
        </AppText>
      </Fill>
    </Row>
  );
}

export function ToastHost(): ReactElement {
  const {top} = useSafeAreaInsets();
  return (
    <View style={[StyleSheet.absoluteFill, styles.host]}>
      <Toast
        config={renderers}
        type="message"
        swipeable={false}
        topOffset={top + spacing.small}
        visibilityTime={DISPLAY_MS}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  host: {pointerEvents: 'none'},
  // Narrow enough to leave the header's buttons visible.
  toast: {
    pointerEvents: 'none',
    width: '70%',
    maxWidth: 420,
    padding: spacing.gap,
    borderRadius: radii.button,
    backgroundColor: palette.surface,
    boxShadow: shadows.toast,
  },
  accent: {
    alignSelf: 'stretch',
    width: 4,
    minHeight: 28,
    borderRadius: radii.round,
  },
});
