import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import CircleXIcon from 'lucide-react-native/icons/circle-x';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {palette, radii, spacing} from '../../constants/theme';
import {useAnnouncement} from '../../utils/accessibility';
import {joinParts} from '../../utils/text';
import {AppText} from '../AppText';
import {Button} from '../Button';
import {Column, Row} from '../layout';
import type {Verdict} from './useScanLatch';

type Props = {verdict: Verdict; onActionTaken: () => void};

const appearances = {
  success: {Icon: CircleCheckIcon, fill: 'success', text: 'inverse'},
  warning: {Icon: TriangleAlertIcon, fill: 'scannerAmber', text: 'heading'},
  danger: {Icon: CircleXIcon, fill: 'danger', text: 'inverse'},
} as const;

export function VerdictPanel({
  verdict: {tone, title, subject, detail, action},
  onActionTaken,
}: Props): ReactElement {
  const {Icon, fill, text} = appearances[tone];
  useAnnouncement(joinParts(title, subject, detail));

  function takeAction(): void {
    action?.onPress();
    onActionTaken();
  }

  return (
    <Column gap="small">
      <Row gap="small" style={[styles.pill, {backgroundColor: palette[fill]}]}>
        <View aria-hidden>
          <Icon size={22} color={palette[text]} />
        </View>
        <AppText variant="subtitle" color={text} style={styles.title}>
          {title}
        </AppText>
      </Row>
      {subject ? (
        <AppText variant="title" color="inverse" align="center">
          {subject}
        </AppText>
      ) : null}
      {detail ? (
        <AppText color="scannerSecondary" align="center">
          {detail}
        </AppText>
      ) : null}
      {action && (
        <Button variant="onDark" label={action.label} onPress={takeAction} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'center',
    maxWidth: '100%',
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.small,
    borderRadius: radii.sheet,
  },
  title: {flexShrink: 1},
});
