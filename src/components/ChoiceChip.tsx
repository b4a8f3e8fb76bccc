import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {palette, radii, spacing} from '../constants/theme';
import {AppText} from './AppText';
import {Column, WrapRow} from './layout';
import {Touchable} from './Touchable';

type Props = {
  label: string;
  role: 'radio' | 'checkbox';
  isChecked: boolean;
  isDisabled?: boolean;
  onPress: () => void;
};

export function ChoiceChip({
  label,
  role,
  isChecked,
  isDisabled,
  onPress,
}: Props): ReactElement {
  return (
    <Touchable
      role={role}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.chip,
        isChecked && styles.checked,
        isDisabled && styles.disabled,
      ]}>
      <AppText
        variant={isChecked ? 'label' : 'detail'}
        color="heading"
        align="center"
        style={isDisabled && styles.disabledLabel}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function ChoiceGroup({
  label,
  role,
  children,
}: {
  label: string;
  role: 'radiogroup' | 'group';
  children: ReactNode;
}): ReactElement {
  return (
    <Column gap="small">
      <AppText variant="label">{label}</AppText>
      <WrapRow role={role} aria-label={label}>
        {children}
      </WrapRow>
    </Column>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.tiny,
    borderWidth: 1,
    borderColor: palette.peachEdge,
    borderRadius: radii.button,
    backgroundColor: palette.surface,
  },
  checked: {borderColor: palette.brandText, backgroundColor: palette.brand},
  disabled: {borderColor: palette.cardBorder, backgroundColor: palette.divider},
  disabledLabel: {textDecorationLine: 'line-through'},
});
