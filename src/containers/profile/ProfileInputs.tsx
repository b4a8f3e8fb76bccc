import {
  limits,
  type ProfileFields,
  profileFieldsSchema,
  type User,
} from '@foyer/contract';
import {zodResolver} from '@hookform/resolvers/zod';
import {pick, uniq} from 'es-toolkit';
import type {ReactElement} from 'react';
import {
  type Control,
  useController,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import {useAgendaState} from '../../api/agenda';
import {ControlledTextField} from '../../components/ControlledTextField';
import {SelectField} from '../../components/SelectField';
import {HeadShotField} from './HeadShotField';
import {InterestsField} from './InterestsField';

export function useProfileForm(user: User): UseFormReturn<ProfileFields> {
  return useForm({
    resolver: zodResolver(profileFieldsSchema),
    defaultValues: pick(user, profileFieldsSchema.keyof().options),
  });
}

export function ProfileInputs({
  control,
}: {
  control: Control<ProfileFields>;
}): ReactElement {
  const {interests = [], industries = []} = useAgendaState().data?.event ?? {};
  const {field: industry} = useController({control, name: 'industry'});
  const industryOptions = uniq([null, ...industries, industry.value]).map(
    value => ({value, label: value ?? 'Not set'}),
  );

  return (
    <>
      <HeadShotField control={control} />
      <ControlledTextField
        control={control}
        name="name"
        label="Name"
        autoComplete="name"
        autoCapitalize="words"
        maxLength={limits.nameLength}
      />
      <ControlledTextField
        control={control}
        name="title"
        label="Job title"
        autoCapitalize="words"
        maxLength={limits.nameLength}
      />
      <ControlledTextField
        control={control}
        name="company"
        label="Company"
        autoCapitalize="words"
        maxLength={limits.nameLength}
      />
      {industries.length > 0 ? (
        <SelectField
          label="Industry"
          options={industryOptions}
          value={industry.value}
          onChange={industry.onChange}
        />
      ) : (
        <ControlledTextField
          control={control}
          name="industry"
          label="Industry"
          maxLength={limits.interestLength}
        />
      )}
      <ControlledTextField
        control={control}
        name="bio"
        label="Bio"
        multiline
        maxLength={limits.bioLength}
      />
      <InterestsField control={control} suggestions={interests} />
    </>
  );
}
