import LinkIcon from 'lucide-react-native/icons/link';
import PresentationIcon from 'lucide-react-native/icons/presentation';
import type {ReactElement} from 'react';
import {
  useCreateProjectorLinkMutation,
  useRevokeProjectorLinkMutation,
} from '../../api/stages';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {useConfirmation} from '../../components/ConfirmDialog';
import {DetailRow} from '../../components/DetailRow';
import {ButtonRow} from '../../components/layout';
import {Section} from '../../components/Section';
import {openLink, reportShareFailure} from '../../containers/deviceActions';
import {reportResult} from '../../containers/results';
import {useServices} from '../../context/services';

type Props = {stageId: string; url: string | null};

export function ProjectorSection({stageId: id, url}: Props): ReactElement {
  const {sharing} = useServices();
  const requestConfirmation = useConfirmation();
  const [createLink] = useCreateProjectorLinkMutation();
  const [revokeLink] = useRevokeProjectorLinkMutation();

  async function confirmRevocation(): Promise<void> {
    if (
      await requestConfirmation({
        title: 'Revoke this link?',
        message: 'Any screen showing it stops at once.',
        confirmLabel: 'Revoke',
        isDestructive: true,
      })
    ) {
      reportResult(await revokeLink({id}));
    }
  }

  return (
    <Section title="Projector">
      <Card>
        <AppText variant="detail">
          Open the link in a browser on the hall’s computer. It needs no sign-in
          and shows approved content only.
        </AppText>
        {url ? (
          <>
            <DetailRow
              icon={PresentationIcon}
              title="Open the projector page"
              detail={url}
              onPress={() => openLink(url)}
            />
            <ButtonRow>
              <Button
                variant="quiet"
                label="Revoke link"
                onPress={confirmRevocation}
              />
              <Button
                label="Share link"
                onPress={() => sharing.shareText(url).catch(reportShareFailure)}
              />
            </ButtonRow>
          </>
        ) : (
          <Button
            variant="outlined"
            icon={LinkIcon}
            label="Create a link"
            onPress={async () => reportResult(await createLink({id}))}
          />
        )}
      </Card>
    </Section>
  );
}
