import type {EncodedFile} from '@foyer/contract';
import WalletIcon from 'lucide-react-native/icons/wallet';
import type {ReactElement} from 'react';
import {useGetWalletPassMutation} from '../../api/tickets';
import {Button} from '../../components/Button';
import {useConfirmation} from '../../components/ConfirmDialog';
import {showToast} from '../../components/toasts';
import {useFileSharing} from '../../containers/deviceActions';
import {reportResult} from '../../containers/results';
import {useServices} from '../../context/services';

export function WalletButton(): ReactElement {
  const {wallet} = useServices();
  const requestConfirmation = useConfirmation();
  const shareFile = useFileSharing();
  const [getWalletPass] = useGetWalletPassMutation();

  async function offerImage(image: EncodedFile): Promise<void> {
    const message =
      'This event does not issue wallet passes. You can keep the QR code as a picture instead.';
    if (
      await requestConfirmation({
        title: 'Save your ticket as an image?',
        message,
        confirmLabel: 'Share image',
      })
    ) {
      await shareFile({data: image});
    }
  }

  async function addToWallet(): Promise<void> {
    const file = reportResult(await getWalletPass());
    if (file?.kind === 'image') {
      await offerImage(file);
    } else if (file) {
      const outcome = await wallet
        .addPass(file.base64)
        .catch(() => 'unavailable');
      if (outcome === 'unavailable') {
        showToast(
          'No wallet app on this phone could open the pass. Your ticket works here, even offline.',
          'danger',
        );
      }
    }
  }

  return (
    <Button
      variant="outlined"
      icon={WalletIcon}
      label="Add to Wallet"
      onPress={addToWallet}
    />
  );
}
