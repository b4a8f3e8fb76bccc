import CheckIcon from 'lucide-react-native/icons/check';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {palette, radii, spacing} from '../constants/theme';
import {AppText} from './AppText';
import {Fill} from './layout';
import {Touchable} from './Touchable';

type Props = {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
};

/** The whole row is the switch, so its target is large and it is announced once. */
export function SwitchRow({label, hint, value, onChange}: Props): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      accessibilityHint={hint}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}>
      <Fill>
        <AppText variant="label">{label}</AppText>
        {hint !== undefined && <AppText variant="detail">{hint}</AppText>}
      </Fill>
      <View aria-hidden style={[styles.track, value && styles.checkedTrack]}>
        <View style={styles.thumb}>
          {value && (
            <CheckIcon size={14} strokeWidth={3} color={palette.brandIcon} />
          )}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.gap},
  track: {
    width: 50,
    padding: 3,
    borderRadius: radii.round,
    backgroundColor: palette.inputBorder,
  },
  checkedTrack: {alignItems: 'flex-end', backgroundColor: palette.brandIcon},
  thumb: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: palette.surface,
  },
});
