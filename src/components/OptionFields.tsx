import {limits} from '@foyer/contract';
import PlusIcon from 'lucide-react-native/icons/plus';
import TrashIcon from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {
  type Control,
  type FieldPath,
  type FieldValues,
  useController,
  useWatch,
} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {Button} from './Button';
import {ControlledTextField} from './ControlledTextField';
import {IconButton} from './IconButton';
import {Column, Fill, Row} from './layout';

type Props<Values extends FieldValues> = {
  control: Control<Values>;
  /** The path of an array of strings. */
  name: FieldPath<Values>;
  onRemove?: (index: number) => void;
};

const MIN_OPTION_COUNT = 2;

/** Edits the options of a poll or a quiz question. */
export function OptionFields<Values extends FieldValues>({
  control,
  name,
  onRemove,
}: Props<Values>): ReactElement {
  const {field} = useController({control, name});
  const options: string[] = useWatch({control, name});

  function removeOption(removedIndex: number): void {
    field.onChange(options.filter((_option, index) => index !== removedIndex));
    onRemove?.(removedIndex);
  }

  return (
    <Column>
      {options.map((_option, index) => (
        <Row key={index} gap="tiny" style={styles.option}>
          <Fill>
            <ControlledTextField
              control={control}
              name={`${name}.${index}` as FieldPath<Values>}
              label={`Option ${index + 1}`}
              maxLength={limits.optionLength}
            />
          </Fill>
          {options.length > MIN_OPTION_COUNT && (
            <IconButton
              icon={TrashIcon}
              label={`Remove option ${index + 1}`}
              onPress={() => removeOption(index)}
            />
          )}
        </Row>
      ))}
      {options.length < limits.optionCount && (
        <Button
          variant="dashed"
          icon={PlusIcon}
          label="Add an option"
          onPress={() => field.onChange([...options, ''])}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({option: {alignItems: 'flex-end'}});
