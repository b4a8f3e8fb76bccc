import type {Person} from '@foyer/contract';
import {useNavigation} from '@react-navigation/native';
import BanIcon from 'lucide-react-native/icons/ban';
import FlagIcon from 'lucide-react-native/icons/flag';
import {type ReactElement, useState} from 'react';
import {useBlockUserMutation} from '../api/safety';
import {Button} from '../components/Button';
import {useConfirmation} from '../components/ConfirmDialog';
import {ButtonRow} from '../components/layout';
import {ReportSheet} from './ReportSheet';
import {reportResult} from './results';

export function SafetyActions({
  person,
}: {
  person: Pick<Person, 'id' | 'name'>;
}): ReactElement {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const [blockUser] = useBlockUserMutation();
  const [isReporting, setIsReporting] = useState(false);

  async function confirmBlock(): Promise<void> {
    const message =
      'You will not see each other anywhere in Foyer, and any meetings between you are cancelled. They are not told. You can undo this in Settings.';
    const isConfirmed = await requestConfirmation({
      title: `Block ${person.name}?`,
      message,
      confirmLabel: 'Block',
      isDestructive: true,
    });
    if (
      isConfirmed &&
      reportResult(
        await blockUser({userId: person.id}),
        `${person.name} is blocked`,
      )
    ) {
      navigation.navigate('Tabs', undefined, {pop: true});
    }
  }

  return (
    <>
      <ButtonRow>
        <Button
          variant="quiet"
          icon={FlagIcon}
          label="Report"
          onPress={() => setIsReporting(true)}
        />
        <Button
          variant="quiet"
          icon={BanIcon}
          label="Block"
          onPress={confirmBlock}
        />
      </ButtonRow>
      {isReporting && (
        <ReportSheet userId={person.id} onClose={() => setIsReporting(false)} />
      )}
    </>
  );
}
