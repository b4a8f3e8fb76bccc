import type {ProfileFields} from '@foyer/contract';
import {noop} from 'es-toolkit';
import CameraIcon from 'lucide-react-native/icons/camera';
import TrashIcon from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {type Control, useController, useWatch} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {useUploadPhotoMutation} from '../../api/media';
import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {Button} from '../../components/Button';
import {IconButton} from '../../components/IconButton';
import {Column, WrapRow} from '../../components/layout';
import {useServices} from '../../context/services';
import {reportResult} from '../results';
import {usePhotoPicking} from '../usePhotoPicking';

export function HeadShotField({
  control,
}: {
  control: Control<ProfileFields>;
}): ReactElement {
  const {photoPicker} = useServices();
  const {field} = useController({control, name: 'photoKey'});
  const name = useWatch({control, name: 'name'});
  const pickPhoto = usePhotoPicking();
  const [uploadHeadShot, {isLoading}] = useUploadPhotoMutation(headShotUpload);

  async function replaceHeadShot(source: 'library' | 'camera'): Promise<void> {
    const photo = await pickPhoto(source);
    if (photo) {
      const media = reportResult(await uploadHeadShot(photo));
      field.onChange(media?.key ?? field.value);
      photoPicker.deletePhoto(photo).catch(noop);
    }
  }

  return (
    <WrapRow gap="card">
      <Avatar name={name} photoKey={field.value} size={80} />
      <Column gap="small" style={styles.actions}>
        <AppText variant="label">Head shot</AppText>
        <WrapRow gap="tiny">
          <Button
            variant="outlined"
            label="Choose photo"
            isBusy={isLoading}
            onPress={() => replaceHeadShot('library')}
          />
          <IconButton
            icon={CameraIcon}
            label="Take a photo"
            variant="outlined"
            isDisabled={isLoading}
            onPress={() => replaceHeadShot('camera')}
          />
          {field.value !== null && (
            <IconButton
              icon={TrashIcon}
              label="Remove head shot"
              variant="outlined"
              onPress={() => field.onChange(null)}
            />
          )}
        </WrapRow>
      </Column>
    </WrapRow>
  );
}

const headShotUpload = {fixedCacheKey: 'headShot'};

/** A form saved during the upload would lose the photo. */
export function useIsHeadShotUploading(): boolean {
  return useUploadPhotoMutation(headShotUpload)[1].isLoading;
}

const styles = StyleSheet.create({actions: {flexShrink: 1}});
