import type {EncodedFile} from '@foyer/contract';
import {Linking} from 'react-native';
import {useConfirmation} from '../components/ConfirmDialog';
import {showToast} from '../components/toasts';
import {useServices} from '../context/services';
import {type MutationResult, reportResult} from './results';

export function openLink(url: string): void {
  Linking.openURL(url).catch(() =>
    showToast('Your phone could not open that link.', 'danger'),
  );
}

export function reportShareFailure(): void {
  showToast('Your phone could not share that. Please try again.', 'danger');
}

/** Returns a function that opens the share sheet for a downloaded file, or reports the download's failure. */
export function useFileSharing(): (
  download: MutationResult<EncodedFile>,
) => Promise<void> {
  const {sharing} = useServices();
  return async download => {
    const file = reportResult(download);
    if (file) {
      await sharing.shareFile(file).catch(reportShareFailure);
    }
  };
}

/** Returns a function that explains a missing permission and offers the phone's settings. */
export function useSettingsGuidance(): (
  title: string,
  message: string,
) => Promise<void> {
  const {permissions} = useServices();
  const requestConfirmation = useConfirmation();
  return async (title, message) => {
    if (
      await requestConfirmation({title, message, confirmLabel: 'Open settings'})
    ) {
      await permissions.openSettings();
    }
  };
}
