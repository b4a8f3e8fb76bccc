import type {Consent, Disclosure} from '@foyer/contract';
import StoreIcon from 'lucide-react-native/icons/store';
import type {ReactElement} from 'react';
import {useMeState} from '../../api/account';
import {useSetConsentMutation} from '../../api/leads';
import {Button} from '../../components/Button';
import {reportResult} from '../results';
import {BannerCard} from './BannerCard';

export function ConsentBanner({
  disclosure: {sponsorId, sponsorName},
}: {
  disclosure: Disclosure;
}): ReactElement {
  const email = useMeState().data?.email;
  const [setConsent] = useSetConsentMutation();

  async function saveConsent(consent: Consent): Promise<void> {
    reportResult(await setConsent({sponsorId, consent}));
  }

  return (
    <BannerCard
      icon={StoreIcon}
      title={`${sponsorName} has your name, job title and company`}
      text={`Give them ${email} too? You can withdraw in Settings.`}>
      <Button
        variant="quiet"
        label="No thanks"
        onPress={() => saveConsent('basic')}
      />
      <Button
        variant="outlined"
        label="Share e-mail"
        onPress={() => saveConsent('email')}
      />
    </BannerCard>
  );
}
