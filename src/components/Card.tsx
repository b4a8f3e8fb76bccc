import type {ReactElement, ReactNode} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import {palette, radii, shadows, spacing} from '../constants/theme';
import {Touchable} from './Touchable';

type Props = {
  children: ReactNode;
  isHighlighted?: boolean;
  /** A pressable card must not contain other controls. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
};

export function Card({
  children,
  isHighlighted,
  onPress,
  style,
}: Props): ReactElement {
  const cardStyle = [styles.card, isHighlighted && styles.highlighted, style];
  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  ) : (
    <View style={cardStyle}>{children}</View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.gap,
    padding: spacing.card,
    borderWidth: 1,
    borderColor: palette.cardBorder,
    borderRadius: radii.card,
    backgroundColor: palette.surface,
    boxShadow: shadows.row,
  },
  highlighted: {
    borderColor: palette.peachEdge,
    backgroundColor: palette.peachSelected,
  },
});
