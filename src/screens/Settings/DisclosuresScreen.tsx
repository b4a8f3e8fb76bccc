import {type Connection, formatUkMoment} from '@foyer/contract';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useMeState} from '../../api/account';
import {useDisclosuresState} from '../../api/leads';
import {useConnectionsState} from '../../api/people';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Notice} from '../../components/Notice';
import {PersonSummary} from '../../components/PersonSummary';
import {ScrollBody} from '../../components/ScrollBody';
import {Section} from '../../components/Section';
import {QueryView} from '../../containers/QueryView';
import {StackScreen} from '../../containers/StackScreen';
import {useRefresh} from '../../store/hooks';
import {useNow} from '../../store/useNow';
import {DisclosureCard} from './DisclosureCard';

export function DisclosuresScreen(): ReactElement {
  const navigation = useNavigation();
  const disclosuresQuery = useDisclosuresState();
  const connectionsQuery = useConnectionsState();
  const sharedWithConnections = useMeState().data?.sharesContactDetails
    ? 'Your profile and contact details'
    : 'Your profile';
  const now = useNow();

  function renderConnection({id, person, createdAt}: Connection): ReactElement {
    return (
      <Card
        key={id}
        onPress={() =>
          navigation.navigate('Profile', {userId: person.id, summary: person})
        }>
        <PersonSummary person={person} />
        <AppText variant="detail">
          {sharedWithConnections}, since {formatUkMoment(createdAt, now)}. Tap
          to review or remove.
        </AppText>
      </Card>
    );
  }

  return (
    <StackScreen title="Who has my details">
      <ScrollBody onRefresh={useRefresh()}>
        <Section title="Sponsors">
          <QueryView query={disclosuresQuery}>
            {({items}) =>
              items.length > 0 ? (
                items.map(disclosure => (
                  <DisclosureCard
                    key={disclosure.sponsorId}
                    disclosure={disclosure}
                  />
                ))
              ) : (
                <Notice text="No sponsor has your details. They get them only if you let them scan your ticket or you book a demo." />
              )
            }
          </QueryView>
        </Section>
        <Section title="Connections">
          <QueryView query={connectionsQuery}>
            {({items}) =>
              items.length > 0 ? (
                items.map(renderConnection)
              ) : (
                <Notice text="You have no connections. One is made when you scan an attendee’s ticket or they scan yours." />
              )
            }
          </QueryView>
        </Section>
      </ScrollBody>
    </StackScreen>
  );
}
