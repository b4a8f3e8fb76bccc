import type {Person, Profile} from '@foyer/contract';
import type {StaticScreenProps} from '@react-navigation/native';
import BriefcaseIcon from 'lucide-react-native/icons/briefcase';
import CheckIcon from 'lucide-react-native/icons/check';
import StoreIcon from 'lucide-react-native/icons/store';
import type {ReactElement} from 'react';
import {isRefusal} from '../../api/failure';
import {useGetProfileQuery} from '../../api/people';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {DetailRow} from '../../components/DetailRow';
import {IdentityCard} from '../../components/IdentityCard';
import {WrapRow} from '../../components/layout';
import {ScrollBody} from '../../components/ScrollBody';
import {Section} from '../../components/Section';
import {QueryView} from '../../containers/QueryView';
import {SafetyActions} from '../../containers/SafetyActions';
import {StackScreen} from '../../containers/StackScreen';
import {useRefresh} from '../../store/hooks';
import {joinParts} from '../../utils/text';
import {ConnectionSection} from './ConnectionSection';
import {ContactButtons} from './ContactButtons';

export function ProfileScreen({
  route: {
    params: {userId, summary},
  },
}: StaticScreenProps<{userId: string; summary?: Person}>): ReactElement {
  const query = useGetProfileQuery({id: userId});
  const person = isRefusal(query.error)
    ? undefined
    : (query.currentData ?? summary);

  return (
    <StackScreen title="Profile">
      <ScrollBody onRefresh={useRefresh()}>
        {person && (
          <IdentityCard
            name={person.name}
            description={joinParts(person.title, person.company)}
            photoKey={person.photoKey}>
            <ContactButtons
              person={person}
              acceptsMeetings={query.currentData?.acceptsMeetings ?? false}
            />
          </IdentityCard>
        )}
        <QueryView query={{...query, data: query.currentData}}>
          {profile => (
            <>
              <ProfileAbout profile={profile} />
              {profile.connection && (
                <ConnectionSection
                  profile={profile}
                  connection={profile.connection}
                />
              )}
              <SafetyActions person={profile} />
            </>
          )}
        </QueryView>
      </ScrollBody>
    </StackScreen>
  );
}

function ProfileAbout({
  profile: {bio, industry, sponsorName, interests, sharedInterests},
}: {
  profile: Profile;
}): ReactElement {
  const otherInterests = interests.filter(
    interest => !sharedInterests.includes(interest),
  );
  return (
    <>
      {Boolean(bio || industry || sponsorName) && (
        <Card>
          {bio !== '' && <AppText selectable>{bio}</AppText>}
          {industry !== null && (
            <DetailRow icon={BriefcaseIcon} title={industry} />
          )}
          {sponsorName !== null && (
            <DetailRow
              icon={StoreIcon}
              title={`Represents the sponsor ${sponsorName}`}
            />
          )}
        </Card>
      )}
      {sharedInterests.length > 0 && (
        <Section title="Shared interests">
          <WrapRow>
            {sharedInterests.map(interest => (
              <Chip key={interest} icon={CheckIcon} label={interest} />
            ))}
          </WrapRow>
        </Section>
      )}
      {otherInterests.length > 0 && (
        <Section
          title={sharedInterests.length > 0 ? 'Other interests' : 'Interests'}>
          <WrapRow>
            {otherInterests.map(interest => (
              <Chip key={interest} label={interest} />
            ))}
          </WrapRow>
        </Section>
      )}
    </>
  );
}
