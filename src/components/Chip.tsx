import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {palette, radii, spacing, type Tone, tones} from '../constants/theme';
import {AppText} from './AppText';
import {Row} from './layout';

type Props = {label: string; tone?: Tone; icon?: LucideIcon};

export function Chip({label, tone = 'brand', icon: Icon}: Props): ReactElement {
  const {text, fill} = tones[tone];
  return (
    <Row gap="tiny" style={[styles.chip, {backgroundColor: palette[fill]}]}>
      {Icon && <Icon aria-hidden size={14} color={palette[text]} />}
      <AppText variant="caption" color={text} style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: spacing.small,
    paddingVertical: spacing.tiny,
    borderRadius: radii.input,
  },
  label: {flexShrink: 1, fontWeight: '600'},
});
