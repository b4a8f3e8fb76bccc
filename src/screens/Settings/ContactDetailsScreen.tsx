import {contactFieldsSchema, type User} from '@foyer/contract';
import {zodResolver} from '@hookform/resolvers/zod';
import type {StaticScreenProps} from '@react-navigation/native';
import {pick} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useController, useForm} from 'react-hook-form';
import {useUpdateMeMutation} from '../../api/account';
import {Card} from '../../components/Card';
import {ControlledTextField} from '../../components/ControlledTextField';
import {SwitchRow} from '../../components/SwitchRow';
import {FormScreen} from '../../containers/FormScreen';

const verbatimInput = {autoCapitalize: 'none', autoCorrect: false} as const;

export function ContactDetailsScreen({
  route,
}: StaticScreenProps<{user: User}>): ReactElement {
  const form = useForm({
    resolver: zodResolver(contactFieldsSchema),
    defaultValues: pick(route.params.user, contactFieldsSchema.keyof().options),
  });
  const {field: sharing} = useController({
    control: form.control,
    name: 'sharesContactDetails',
  });
  const [updateMe] = useUpdateMeMutation();

  return (
    <FormScreen
      title="Contact details"
      form={form}
      successText="Contact details saved"
      onSubmit={updateMe}>
      <Card>
        <SwitchRow
          label="Show to my connections"
          hint="All three are optional. Other attendees never see the address you sign in with."
          value={sharing.value}
          onChange={sharing.onChange}
        />
      </Card>
      <ControlledTextField
        control={form.control}
        name="contactEmail"
        label="Work e-mail"
        inputMode="email"
        autoComplete="email"
        {...verbatimInput}
      />
      <ControlledTextField
        control={form.control}
        name="contactPhone"
        label="Phone"
        inputMode="tel"
        autoComplete="tel"
      />
      <ControlledTextField
        control={form.control}
        name="contactLink"
        label="Link"
        placeholder="https://"
        inputMode="url"
        {...verbatimInput}
      />
    </FormScreen>
  );
}
