import {limits} from '@foyer/contract';
import {type ReactElement, useState} from 'react';
import {toFailure} from '../api/failure';
import {Button} from '../components/Button';
import {Sheet} from '../components/Sheet';
import {TextField, type TextFieldProps} from '../components/TextField';
import {showToast} from '../components/toasts';
import type {MutationResult} from './results';

type Props = Omit<TextFieldProps, 'value'> & {
  title: string;
  submitLabel: string;
  successText?: string;
  initialText?: string;
  isOptional?: boolean;
  onSubmit: (text: string) => Promise<MutationResult>;
  onClose: () => void;
};

/** Asks for one piece of text. It closes on success, and keeps the text on failure. */
export function PromptSheet({
  title,
  submitLabel,
  successText,
  initialText = '',
  isOptional,
  onSubmit,
  onClose,
  ...fieldProps
}: Props): ReactElement {
  const [text, setText] = useState(initialText);
  const [errorText, setErrorText] = useState<string>();

  async function submitText(): Promise<void> {
    const {error} = await onSubmit(text.trim());
    if (error) {
      setErrorText(toFailure(error).message);
      return;
    }
    onClose();
    if (successText) {
      showToast(successText);
    }
  }

  return (
    <Sheet
      title={title}
      hasUnsavedText={text !== initialText}
      onClose={onClose}
      footer={
        <Button
          label={submitLabel}
          isDisabled={!isOptional && text.trim() === ''}
          onPress={submitText}
        />
      }>
      <TextField
        multiline
        maxLength={limits.noteLength}
        value={text}
        onChangeText={setText}
        error={errorText}
        {...fieldProps}
      />
    </Sheet>
  );
}
