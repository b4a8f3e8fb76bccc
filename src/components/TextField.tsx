import type {ReactElement, Ref} from 'react';
import {StyleSheet, TextInput, type TextInputProps} from 'react-native';
import {layout, palette, radii, spacing, typeScale} from '../constants/theme';
import {useAnnouncement} from '../utils/accessibility';
import {AppText} from './AppText';
import {Column} from './layout';

export type TextFieldProps = Omit<TextInputProps, 'style'> & {
  label: string;
  value: string;
  hint?: string;
  error?: string;
  ref?: Ref<TextInput>;
};

export function TextField({
  label,
  hint,
  error,
  ...inputProps
}: TextFieldProps): ReactElement {
  const {multiline, maxLength, value} = inputProps;
  return (
    <Column gap="tiny">
      <AppText aria-hidden variant="label">
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        accessibilityHint={hint}
        placeholderTextColor={palette.secondary}
        style={[
          styles.input,
          multiline && styles.multiline,
          error !== undefined && styles.invalid,
        ]}
        {...inputProps}
      />
      <FieldError message={error} />
      {hint !== undefined && <AppText variant="detail">{hint}</AppText>}
      {multiline && maxLength !== undefined && (
        <AppText variant="caption" align="right">
          {value.length} / {maxLength}
        </AppText>
      )}
    </Column>
  );
}

export function FieldError({
  message,
}: {
  message: string | undefined;
}): ReactElement | null {
  useAnnouncement(message);
  return message ? (
    <AppText role="alert" aria-live="polite" variant="detail" color="danger">
      {message}
    </AppText>
  ) : null;
}

const styles = StyleSheet.create({
  input: {
    minHeight: layout.minTouchSize,
    padding: spacing.gap,
    borderWidth: 1,
    borderColor: palette.inputBorder,
    borderRadius: radii.input,
    backgroundColor: palette.surface,
    fontSize: typeScale.body.fontSize,
    color: palette.heading,
  },
  multiline: {minHeight: 96, textAlignVertical: 'top'},
  invalid: {borderColor: palette.danger},
});
