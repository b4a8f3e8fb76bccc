import {limits, type ProfileFields} from '@foyer/contract';
import {uniq, xor} from 'es-toolkit';
import PlusIcon from 'lucide-react-native/icons/plus';
import {type ReactElement, useState} from 'react';
import {type Control, useController} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {ChoiceChip, ChoiceGroup} from '../../components/ChoiceChip';
import {IconButton} from '../../components/IconButton';
import {Column, Fill, Row} from '../../components/layout';
import {TextField} from '../../components/TextField';

type Props = {control: Control<ProfileFields>; suggestions: string[]};

export function InterestsField({control, suggestions}: Props): ReactElement {
  const {field} = useController({control, name: 'interests'});
  const [typedInterest, setTypedInterest] = useState('');
  const choices = uniq([...suggestions, ...field.value]);
  const isFull = field.value.length >= limits.interestCount;

  function addTypedInterest(): void {
    const interest = typedInterest.trim();
    if (interest) {
      field.onChange(
        uniq([
          ...field.value,
          choices.find(
            choice => choice.toLowerCase() === interest.toLowerCase(),
          ) ?? interest,
        ]),
      );
      setTypedInterest('');
    }
  }

  return (
    <Column>
      <ChoiceGroup
        label={`Interests (${field.value.length} of ${limits.interestCount})`}
        role="group">
        {choices.map(interest => {
          const isChecked = field.value.includes(interest);
          return (
            <ChoiceChip
              key={interest}
              role="checkbox"
              label={interest}
              isChecked={isChecked}
              isDisabled={isFull && !isChecked}
              onPress={() => field.onChange(xor(field.value, [interest]))}
            />
          );
        })}
      </ChoiceGroup>
      {!isFull && (
        <Row gap="tiny" style={styles.custom}>
          <Fill>
            <TextField
              label="Add your own interest"
              value={typedInterest}
              maxLength={limits.interestLength}
              enterKeyHint="done"
              onChangeText={setTypedInterest}
              onBlur={addTypedInterest}
              onSubmitEditing={addTypedInterest}
            />
          </Fill>
          <IconButton
            icon={PlusIcon}
            label="Add interest"
            variant="outlined"
            onPress={addTypedInterest}
          />
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({custom: {alignItems: 'flex-end'}});
