import {errorCatalogue, type User, type UserChanges} from '@foyer/contract';
import {useNavigation} from '@react-navigation/native';
import BanIcon from 'lucide-react-native/icons/ban';
import ContactIcon from 'lucide-react-native/icons/contact';
import EyeIcon from 'lucide-react-native/icons/eye';
import UserPenIcon from 'lucide-react-native/icons/user-pen';
import type {ReactElement} from 'react';
import {useMeState, useUpdateMeMutation} from '../../api/account';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {DetailRow} from '../../components/DetailRow';
import {Notice} from '../../components/Notice';
import {PersonSummary} from '../../components/PersonSummary';
import {ScrollBody} from '../../components/ScrollBody';
import {Section} from '../../components/Section';
import {SwitchRow} from '../../components/SwitchRow';
import {ArrivalSwitch} from '../../containers/profile/ArrivalSwitch';
import {NotificationPermission} from '../../containers/profile/NotificationPermission';
import {PolicyLinks} from '../../containers/profile/PolicyLinks';
import {PrivacySwitches} from '../../containers/profile/PrivacySwitches';
import {QueryView} from '../../containers/QueryView';
import {reportResult} from '../../containers/results';
import {StackScreen} from '../../containers/StackScreen';
import {useRefresh} from '../../store/hooks';
import {AccountSection} from './AccountSection';

export function SettingsScreen(): ReactElement {
  const query = useMeState();
  return (
    <StackScreen title="Settings">
      <ScrollBody onRefresh={useRefresh()}>
        <QueryView query={query}>
          {user => <Preferences user={user} />}
        </QueryView>
        <Section title="About this event">
          <PolicyLinks />
        </Section>
        <AccountSection />
      </ScrollBody>
    </StackScreen>
  );
}

function Preferences({user}: {user: User}): ReactElement {
  const navigation = useNavigation();
  const [updateMe, {isLoading, originalArgs: pendingChanges}] =
    useUpdateMeMutation();
  // A switch moves at once, and moves back if the change is not saved.
  const values = isLoading ? {...user, ...pendingChanges} : user;

  async function saveChanges(changes: UserChanges): Promise<void> {
    reportResult(await updateMe(changes));
  }

  return (
    <>
      <Card>
        <PersonSummary person={user} />
        <AppText variant="detail">Signed in as {user.email}</AppText>
        <DetailRow
          icon={UserPenIcon}
          title="Edit profile"
          onPress={() => navigation.navigate('EditProfile', {user})}
        />
        <DetailRow
          icon={ContactIcon}
          title="Contact details"
          detail={
            user.sharesContactDetails
              ? 'Shown to your connections'
              : 'Not shown to anyone'
          }
          onPress={() => navigation.navigate('ContactDetails', {user})}
        />
      </Card>
      {user.isSuspended && <Notice text={errorCatalogue.suspended.message} />}
      <Section title="Privacy">
        <Card>
          <PrivacySwitches values={values} onChange={saveChanges} />
          <ArrivalSwitch
            value={values.arrivalDetection}
            onChange={arrivalDetection => saveChanges({arrivalDetection})}
          />
          <DetailRow
            icon={EyeIcon}
            title="Who has my details"
            onPress={() => navigation.navigate('Disclosures')}
          />
          <DetailRow
            icon={BanIcon}
            title="Blocked people"
            onPress={() => navigation.navigate('Blocked')}
          />
        </Card>
      </Section>
      <Section title="Notifications">
        <Card>
          <NotificationPermission />
          <SwitchRow
            label="E-mail me"
            hint="About meeting changes and unread messages, which cannot reach you while Foyer is closed."
            value={values.receivesMail}
            onChange={receivesMail => saveChanges({receivesMail})}
          />
        </Card>
      </Section>
    </>
  );
}
