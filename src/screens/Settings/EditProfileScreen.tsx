import type {User} from '@foyer/contract';
import type {StaticScreenProps} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useUpdateMeMutation} from '../../api/account';
import {FormScreen} from '../../containers/FormScreen';
import {useIsHeadShotUploading} from '../../containers/profile/HeadShotField';
import {
  ProfileInputs,
  useProfileForm,
} from '../../containers/profile/ProfileInputs';

export function EditProfileScreen({
  route,
}: StaticScreenProps<{user: User}>): ReactElement {
  const form = useProfileForm(route.params.user);
  const [updateMe] = useUpdateMeMutation();
  return (
    <FormScreen
      title="Edit profile"
      form={form}
      successText="Profile saved"
      isSubmitDisabled={useIsHeadShotUploading()}
      onSubmit={updateMe}>
      <ProfileInputs control={form.control} />
    </FormScreen>
  );
}
