import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {palette, radii} from '../constants/theme';
import {Touchable} from './Touchable';

type Props = {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'outlined' | 'filled' | 'onDark';
  /** Makes the button a switch. */
  isChecked?: boolean;
  isDisabled?: boolean;
};

export function IconButton({
  icon: Icon,
  label,
  onPress,
  variant = 'plain',
  isChecked,
  isDisabled,
}: Props): ReactElement {
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.centred}>
      <View style={[styles.centred, styles.circle, styles[variant]]}>
        <Icon
          aria-hidden
          size={22}
          color={variant === 'onDark' ? palette.inverse : palette.heading}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  centred: {alignItems: 'center', justifyContent: 'center'},
  circle: {width: 40, height: 40, borderRadius: radii.round},
  plain: {},
  outlined: {
    borderWidth: 1,
    borderColor: palette.cardBorder,
    backgroundColor: palette.surface,
  },
  filled: {backgroundColor: palette.brand},
  onDark: {backgroundColor: palette.backdrop},
});
