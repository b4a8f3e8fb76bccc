import {limits, type Sponsor, sponsorFieldsSchema} from '@foyer/contract';
import {zodResolver} from '@hookform/resolvers/zod';
import type {StaticScreenProps} from '@react-navigation/native';
import {pick} from 'es-toolkit';
import PlusIcon from 'lucide-react-native/icons/plus';
import TrashIcon from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {useFieldArray, useForm} from 'react-hook-form';
import {useUpdateSponsorMutation} from '../../api/sponsors';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {ControlledTextField} from '../../components/ControlledTextField';
import {FormScreen} from '../../containers/FormScreen';

export function EditSponsorScreen({
  route: {
    params: {sponsor},
  },
}: StaticScreenProps<{sponsor: Sponsor}>): ReactElement {
  const [updateSponsor] = useUpdateSponsorMutation();
  const form = useForm({
    resolver: zodResolver(sponsorFieldsSchema),
    defaultValues: pick(sponsor, ['description', 'stand', 'links']),
  });
  const {control} = form;
  const links = useFieldArray({control, name: 'links'});

  return (
    <FormScreen
      title={sponsor.name}
      form={form}
      successText="Sponsor profile saved"
      onSubmit={updateSponsor}>
      <ControlledTextField
        control={control}
        name="stand"
        label="Stand number"
      />
      <ControlledTextField
        control={control}
        name="description"
        label="Description"
        multiline
        maxLength={limits.sponsorDescriptionLength}
      />
      {links.fields.map((link, index) => (
        <Card key={link.id}>
          <ControlledTextField
            control={control}
            name={`links.${index}.label`}
            label={`Link ${index + 1} title`}
          />
          <ControlledTextField
            control={control}
            name={`links.${index}.url`}
            label={`Link ${index + 1} address`}
            placeholder="https://"
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
          />
          <Button
            variant="text"
            icon={TrashIcon}
            label={`Remove link ${index + 1}`}
            onPress={() => links.remove(index)}
          />
        </Card>
      ))}
      {links.fields.length < limits.sponsorLinkCount && (
        <Button
          variant="dashed"
          icon={PlusIcon}
          label="Add a link"
          onPress={() => links.append({label: '', url: ''})}
        />
      )}
    </FormScreen>
  );
}
