import type {ReactElement} from 'react';
import {
  type Control,
  type FieldPath,
  type FieldValues,
  useController,
} from 'react-hook-form';
import {TextField, type TextFieldProps} from './TextField';

type Props<Values extends FieldValues> = Omit<TextFieldProps, 'value'> & {
  control: Control<Values>;
  name: FieldPath<Values>;
};

export function ControlledTextField<Values extends FieldValues>({
  control,
  name,
  ...fieldProps
}: Props<Values>): ReactElement {
  const {field, fieldState} = useController({control, name});
  return (
    <TextField
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}
