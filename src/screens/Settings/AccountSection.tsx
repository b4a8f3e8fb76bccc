import {formatCount} from '@foyer/contract';
import DownloadIcon from 'lucide-react-native/icons/download';
import LogOutIcon from 'lucide-react-native/icons/log-out';
import TrashIcon from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {useExportMyDataMutation} from '../../api/account';
import {Button} from '../../components/Button';
import {useConfirmation} from '../../components/ConfirmDialog';
import {Section} from '../../components/Section';
import {useFileSharing} from '../../containers/deviceActions';
import {reportResult} from '../../containers/results';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {deleteAccount, signOut} from '../../store/sessionThunks';

const DELETION_MESSAGE =
  'This erases your profile, photos, messages, connections, meetings, reminders, votes and the leads that sponsors hold in Foyer. ' +
  'Your questions stay without your name. Your ticket still admits you. This cannot be undone.';

export function AccountSection(): ReactElement {
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();
  const shareFile = useFileSharing();
  const unsentCount = useAppSelector(state => state.outbox.items.length);
  const [exportMyData] = useExportMyDataMutation();

  async function confirmSignOut(): Promise<void> {
    const warning =
      unsentCount > 0
        ? `${formatCount(unsentCount, 'unsent item')} will be lost. `
        : '';
    const message = `${warning}Your ticket and reminders leave this phone until you sign in again.`;
    if (
      await requestConfirmation({
        title: 'Sign out?',
        message,
        confirmLabel: 'Sign out',
        isDestructive: unsentCount > 0,
      })
    ) {
      await dispatch(signOut());
    }
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete your account?',
      message: DELETION_MESSAGE,
      confirmLabel: 'Delete',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (isConfirmed) {
      reportResult(
        await dispatch(deleteAccount()),
        'Your account has been deleted',
      );
    }
  }

  return (
    <Section title="Account">
      <Button
        variant="quiet"
        icon={DownloadIcon}
        label="Download my data"
        onPress={async () => shareFile(await exportMyData())}
      />
      <Button
        variant="quiet"
        icon={LogOutIcon}
        label="Sign out"
        onPress={confirmSignOut}
      />
      <Button
        variant="text"
        icon={TrashIcon}
        label="Delete account"
        onPress={confirmDeletion}
      />
    </Section>
  );
}
