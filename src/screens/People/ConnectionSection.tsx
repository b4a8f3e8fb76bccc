import type {Profile} from '@foyer/contract';
import {useNavigation} from '@react-navigation/native';
import LinkIcon from 'lucide-react-native/icons/link';
import MailIcon from 'lucide-react-native/icons/mail';
import NotebookPenIcon from 'lucide-react-native/icons/notebook-pen';
import PhoneIcon from 'lucide-react-native/icons/phone';
import ShareIcon from 'lucide-react-native/icons/share';
import UserMinusIcon from 'lucide-react-native/icons/user-minus';
import {type ReactElement, useState} from 'react';
import {
  useExportConnectionsMutation,
  useRemoveConnectionMutation,
  useUpdateConnectionMutation,
} from '../../api/people';
import {Card} from '../../components/Card';
import {useConfirmation} from '../../components/ConfirmDialog';
import {DetailRow} from '../../components/DetailRow';
import {Section} from '../../components/Section';
import {openLink, useFileSharing} from '../../containers/deviceActions';
import {PromptSheet} from '../../containers/PromptSheet';
import {reportResult} from '../../containers/results';

type Props = {profile: Profile; connection: NonNullable<Profile['connection']>};

export function ConnectionSection({
  profile: {id: userId, name, contact},
  connection: {id, note},
}: Props): ReactElement {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const shareFile = useFileSharing();
  const [updateConnection] = useUpdateConnectionMutation();
  const [removeConnection] = useRemoveConnectionMutation();
  const [exportConnections] = useExportConnectionsMutation();
  const [isEditingNote, setIsEditingNote] = useState(false);

  async function confirmRemoval(): Promise<void> {
    const message = `It disappears for both of you, along with your note. Only you can restore it, by scanning ${name}’s ticket.`;
    const isConfirmed = await requestConfirmation({
      title: 'Remove this connection?',
      message,
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (
      isConfirmed &&
      reportResult(await removeConnection({id}), 'Connection removed')
    ) {
      navigation.goBack();
    }
  }

  return (
    <Section title="You are connected">
      <Card>
        {contact?.email ? (
          <DetailRow
            icon={MailIcon}
            title={contact.email}
            onPress={() =>
              openLink(
                `mailto:${contact.email.split('@').map(encodeURIComponent).join('@')}`,
              )
            }
          />
        ) : null}
        {contact?.phone ? (
          <DetailRow
            icon={PhoneIcon}
            title={contact.phone}
            onPress={() => openLink(`tel:${contact.phone.replace(/\s/g, '')}`)}
          />
        ) : null}
        {contact?.link ? (
          <DetailRow
            icon={LinkIcon}
            title={contact.link}
            onPress={() => openLink(contact.link)}
          />
        ) : null}
        <DetailRow
          icon={NotebookPenIcon}
          title="Private note"
          detail={note || 'Only you can see it'}
          onPress={() => setIsEditingNote(true)}
        />
        <DetailRow
          icon={ShareIcon}
          title="Share contact card"
          onPress={async () => shareFile(await exportConnections({userId}))}
        />
        <DetailRow
          icon={UserMinusIcon}
          title="Remove connection"
          onPress={confirmRemoval}
        />
      </Card>
      {isEditingNote && (
        <PromptSheet
          title={name}
          label="Private note"
          submitLabel="Save note"
          initialText={note}
          isOptional
          onSubmit={text => updateConnection({id, note: text})}
          onClose={() => setIsEditingNote(false)}
        />
      )}
    </Section>
  );
}
