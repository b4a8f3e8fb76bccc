import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {type ReactElement, type ReactNode, useEffect} from 'react';
import {
  type FieldValues,
  type UseFormReturn,
  useFormState,
} from 'react-hook-form';
import {toFailure} from '../api/failure';
import {Button} from '../components/Button';
import {useConfirmation} from '../components/ConfirmDialog';
import {ScrollBody} from '../components/ScrollBody';
import {FieldError} from '../components/TextField';
import {showToast} from '../components/toasts';
import {useDeclareBusy} from '../context/busy';
import type {MutationResult} from './results';
import {StackScreen} from './StackScreen';

type Props<Values extends FieldValues> = {
  title: string;
  form: UseFormReturn<Values>;
  submitLabel?: string;
  successText: string;
  isSubmitDisabled?: boolean;
  onSubmit: (values: Values) => Promise<MutationResult>;
  children: ReactNode;
};

/** A form with a pinned Save button. It closes on success, and asks before discarding changes. */
export function FormScreen<Values extends FieldValues>({
  title,
  form,
  submitLabel = 'Save',
  successText,
  isSubmitDisabled,
  onSubmit,
  children,
}: Props<Values>): ReactElement {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const {isDirty, isSubmitSuccessful, errors} = useFormState({
    control: form.control,
  });
  useDeclareBusy();

  usePreventRemove(isDirty && !isSubmitSuccessful, async ({data: {action}}) => {
    const confirmation = {
      title: 'Discard your changes?',
      message: 'They have not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    };
    if (await requestConfirmation(confirmation)) {
      navigation.dispatch(action);
    }
  });

  useEffect(() => {
    if (isSubmitSuccessful) {
      navigation.goBack();
    }
  }, [isSubmitSuccessful, navigation]);

  const submitForm = form.handleSubmit(async values => {
    const {error} = await onSubmit(values);
    if (error) {
      form.setError('root', {message: toFailure(error).message});
    } else {
      showToast(successText);
    }
  });

  const errorText =
    Object.keys(errors).length > 0
      ? (errors.root?.message ?? 'Check the fields marked in red.')
      : undefined;
  return (
    <StackScreen
      title={title}
      footer={
        <>
          <FieldError message={errorText} />
          <Button
            label={submitLabel}
            isDisabled={isSubmitDisabled}
            onPress={submitForm}
          />
        </>
      }>
      <ScrollBody gap="card">{children}</ScrollBody>
    </StackScreen>
  );
}
