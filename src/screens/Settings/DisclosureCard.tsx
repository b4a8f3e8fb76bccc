import {type Consent, type Disclosure, formatUkMoment} from '@foyer/contract';
import type {ReactElement} from 'react';
import {useSetConsentMutation} from '../../api/leads';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {useConfirmation} from '../../components/ConfirmDialog';
import {ButtonRow} from '../../components/layout';
import {PersonSummary} from '../../components/PersonSummary';
import {reportResult} from '../../containers/results';
import {useNow} from '../../store/useNow';
import {joinParts} from '../../utils/text';

const consentDescriptions: Record<Consent, string> = {
  basic: 'Has your name, job title and company',
  email: 'Has your name, job title, company and e-mail address',
  withdrawn: 'You withdrew your details',
};

export function DisclosureCard({
  disclosure,
}: {
  disclosure: Disclosure;
}): ReactElement {
  const {sponsorId, sponsorName, logoKey, source, createdAt, decidedAt} =
    disclosure;
  const consent = disclosure.consent ?? 'basic';
  const now = useNow();
  const requestConfirmation = useConfirmation();
  const [setConsent] = useSetConsentMutation();

  async function saveConsent(newConsent: Consent): Promise<void> {
    reportResult(await setConsent({sponsorId, consent: newConsent}));
  }

  async function confirmWithdrawal(): Promise<void> {
    const message = `You leave ${sponsorName}’s list of leads and any later export. A file they have already exported cannot be recalled.`;
    if (
      await requestConfirmation({
        title: 'Withdraw your details?',
        message,
        confirmLabel: 'Withdraw',
        isDestructive: true,
      })
    ) {
      await saveConsent('withdrawn');
    }
  }

  const history = joinParts(
    `${source === 'scan' ? 'Ticket scanned' : 'Demo booked'} ${formatUkMoment(createdAt, now)}`,
    decidedAt && `Your choice saved ${formatUkMoment(decidedAt, now)}`,
  );
  return (
    <Card>
      <PersonSummary
        isLogo
        person={{
          name: sponsorName,
          title: history,
          company: '',
          photoKey: logoKey,
        }}
      />
      <AppText variant="label">{consentDescriptions[consent]}</AppText>
      <ButtonRow>
        {consent === 'basic' && (
          <Button
            variant="outlined"
            label="Share my e-mail"
            onPress={() => saveConsent('email')}
          />
        )}
        {consent === 'email' && (
          <Button
            variant="outlined"
            label="Hide my e-mail"
            onPress={() => saveConsent('basic')}
          />
        )}
        {consent === 'withdrawn' ? (
          <Button
            variant="outlined"
            label="Share again"
            onPress={() => saveConsent('basic')}
          />
        ) : (
          <Button
            variant="quiet"
            label="Withdraw"
            onPress={confirmWithdrawal}
          />
        )}
      </ButtonRow>
    </Card>
  );
}
