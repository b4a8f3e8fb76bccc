import {showToast} from '../components/toasts';
import type {LocalPhoto} from '../context/deviceTypes';
import {useServices} from '../context/services';
import {usePermission} from '../context/usePermission';
import {useSettingsGuidance} from './deviceActions';

type PickPhoto = (source: 'library' | 'camera') => Promise<LocalPhoto | null>;

/** Returns a function that picks a photo, and explains a missing permission or a failure itself. */
export function usePhotoPicking(): PickPhoto {
  const {photoPicker} = useServices();
  const camera = usePermission('camera');
  const offerSettings = useSettingsGuidance();

  return async source => {
    if (source === 'camera' && !(await camera.requestPermission())) {
      await offerSettings(
        'The camera is off for Foyer',
        'Allow Camera in your phone’s settings, or choose a photo from your library.',
      );
      return null;
    }
    return photoPicker.pickPhoto(source).catch(() => {
      showToast('That photo could not be read. Please try another.', 'danger');
      return null;
    });
  };
}
