import {
  launchCamera,
  launchImageLibrary,
  type OptionsCommon,
} from 'react-native-image-picker';
import type {PhotoPicker} from '../context/deviceTypes';
import {assertFileExists, deleteFile, resolvePersistedUri} from './files';
import {encodePhoto} from './photoEncoder';

const pickerOptions: OptionsCommon = {
  mediaType: 'photo',
  assetRepresentationMode: 'compatible',
  presentationStyle: 'fullScreen',
};

export const photoPicker: PhotoPicker = {
  async pickPhoto(source) {
    const launchPicker =
      source === 'camera' ? launchCamera : launchImageLibrary;
    const {didCancel, assets, errorCode, errorMessage} =
      await launchPicker(pickerOptions);
    if (didCancel) {
      return null;
    }
    const temporaryUri = assets?.[0]?.uri;
    if (!temporaryUri) {
      throw new Error(
        `The ${source} picker failed: ${errorMessage ?? errorCode ?? 'no asset'}`,
      );
    }
    try {
      return await encodePhoto(temporaryUri);
    } finally {
      // The picker's copy keeps the original metadata.
      await deleteFile(temporaryUri);
    }
  },

  async appendPhoto(form, fieldName, photo) {
    const uri = resolvePersistedUri(photo.uri);
    // An upload reports a missing file as a network error, which the outbox would retry forever.
    await assertFileExists(uri);
    form.append(fieldName, {uri, name: 'photo.jpg', type: 'image/jpeg'});
  },

  deletePhoto: photo => deleteFile(resolvePersistedUri(photo.uri)),
};
