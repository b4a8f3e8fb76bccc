import type {ReactElement} from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {layout} from '../constants/theme';

type Props = Omit<PressableProps, 'style'> & {style?: StyleProp<ViewStyle>};

/** Base of every control: supplies the role, minimum target size and pressed state. */
export function Touchable({
  role = 'button',
  disabled,
  style,
  ...pressableProps
}: Props): ReactElement {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({pressed}) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: {minHeight: layout.minTouchSize, minWidth: layout.minTouchSize},
  pressed: {opacity: 0.7},
  disabled: {opacity: 0.45},
});
