import GlobeIcon from 'lucide-react-native/icons/globe';
import HeartHandshakeIcon from 'lucide-react-native/icons/heart-handshake';
import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import type {ReactElement} from 'react';
import {useAgendaState} from '../../api/agenda';
import {Card} from '../../components/Card';
import {DetailRow} from '../../components/DetailRow';
import {openLink} from '../deviceActions';

export function PolicyLinks(): ReactElement | null {
  const event = useAgendaState().data?.event;
  if (!event) {
    return null;
  }
  const {conductUrl, privacyUrl, website} = event;
  return (
    <Card>
      {conductUrl !== null && (
        <DetailRow
          icon={HeartHandshakeIcon}
          title="Code of conduct"
          onPress={() => openLink(conductUrl)}
        />
      )}
      {privacyUrl !== null && (
        <DetailRow
          icon={ShieldCheckIcon}
          title="Privacy notice"
          onPress={() => openLink(privacyUrl)}
        />
      )}
      <DetailRow
        icon={GlobeIcon}
        title="Event website"
        onPress={() => openLink(website)}
      />
    </Card>
  );
}
