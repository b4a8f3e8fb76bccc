import type {LucideIcon} from 'lucide-react-native';
import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import InfoIcon from 'lucide-react-native/icons/info';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {palette, radii, spacing, type Tone, tones} from '../constants/theme';
import {useAnnouncement} from '../utils/accessibility';
import {AppText} from './AppText';
import {Column, Fill, Row} from './layout';

type Props = {
  text: string;
  tone?: Tone;
  icon?: LucideIcon;
  children?: ReactNode;
};

export function Notice({
  text,
  tone = 'brand',
  icon,
  children,
}: Props): ReactElement {
  const isError = tone === 'danger';
  const Icon = icon ?? (isError ? CircleAlertIcon : InfoIcon);
  useAnnouncement(isError ? text : undefined);
  return (
    <Column
      role={isError ? 'alert' : undefined}
      aria-live={isError ? 'assertive' : undefined}
      style={[styles.notice, {backgroundColor: palette[tones[tone].fill]}]}>
      <Row style={styles.message}>
        <View aria-hidden>
          <Icon size={20} color={palette[tones[tone].text]} />
        </View>
        <Fill>
          <AppText variant="detail" color="body">
            {text}
          </AppText>
        </Fill>
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: {padding: spacing.gap, borderRadius: radii.button},
  message: {alignItems: 'flex-start'},
});
