import type {LucideIcon} from 'lucide-react-native';
import {useState} from 'react';
import type {ReactElement} from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {palette, radii, spacing, type ColorName} from '../constants/theme';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

type Variant =
  | 'filled'
  | 'outlined'
  | 'quiet'
  | 'destructive'
  | 'dashed'
  | 'text'
  | 'onDark';

type Props = {
  label: string;
  /** If it returns a promise, the button is busy until that settles. */
  onPress: () => unknown;
  variant?: Variant;
  icon?: LucideIcon;
  /** Replaces `label` for screen readers when several buttons share one label. */
  accessibilityLabel?: string;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

const labelColors: Record<Variant, ColorName> = {
  filled: 'heading',
  outlined: 'brandText',
  quiet: 'body',
  destructive: 'inverse',
  dashed: 'brandText',
  text: 'brandText',
  onDark: 'inverse',
};

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon: Icon,
  accessibilityLabel = label,
  isBusy: isOwnerBusy = false,
  isDisabled = false,
  style,
}: Props): ReactElement {
  const [isPending, setIsPending] = useState(false);
  const isBusy = isOwnerBusy || isPending;
  const color = labelColors[variant];

  function handlePress(): void {
    const result = onPress();
    if (result instanceof Promise) {
      setIsPending(true);
      result.finally(() => setIsPending(false));
    }
  }

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={handlePress}
      style={[styles.button, styles[variant], style]}>
      {isBusy ? (
        <ActivityIndicator aria-hidden color={palette[color]} />
      ) : (
        Icon && <Icon aria-hidden size={20} color={palette[color]} />
      )}
      <AppText
        variant="strong"
        color={color}
        align="center"
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    paddingHorizontal: 14,
    paddingVertical: spacing.gap,
    borderRadius: radii.button,
  },
  label: {flexShrink: 1, fontWeight: '600'},
  filled: {backgroundColor: palette.brand},
  outlined: {
    borderWidth: 1,
    borderColor: palette.brandIcon,
    backgroundColor: palette.surface,
  },
  quiet: {
    borderWidth: 1,
    borderColor: palette.cardBorder,
    backgroundColor: palette.surfaceMuted,
  },
  destructive: {backgroundColor: palette.danger},
  dashed: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.brandIcon,
  },
  text: {paddingHorizontal: spacing.small},
  onDark: {borderWidth: 1, borderColor: palette.secondary},
});
