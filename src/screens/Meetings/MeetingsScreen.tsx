import {useNavigation} from '@react-navigation/native';
import HandshakeIcon from 'lucide-react-native/icons/handshake';
import PlusIcon from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useMeetingsState} from '../../api/meetings';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {ScrollBody} from '../../components/ScrollBody';
import {Section} from '../../components/Section';
import {MeetingCard} from '../../containers/MeetingCard';
import {QueryView} from '../../containers/QueryView';
import {TabScreen} from '../../containers/TabScreen';
import {
  type MeetingView,
  useMeetingViews,
} from '../../containers/useMeetingViews';
import {useRefresh} from '../../store/hooks';
import {RequestActions} from './RequestActions';

const sectionTitles = [
  'Requests in',
  'Upcoming',
  'Requests out',
  'Sponsor demos',
  'Past and cancelled',
] as const;

function getSectionTitle({
  isLive,
  kind,
  status,
  isIncoming,
}: MeetingView): (typeof sectionTitles)[number] {
  if (!isLive) {
    return 'Past and cancelled';
  }
  if (kind === 'sponsor') {
    return 'Sponsor demos';
  }
  if (status === 'accepted') {
    return 'Upcoming';
  }
  return isIncoming ? 'Requests in' : 'Requests out';
}

export function MeetingsScreen(): ReactElement {
  const navigation = useNavigation();
  const query = useMeetingsState();
  const meetings = useMeetingViews();

  function renderSection(
    title: (typeof sectionTitles)[number],
  ): ReactElement | null {
    const sectionMeetings = meetings.filter(
      meeting => getSectionTitle(meeting) === title,
    );
    const isDemoSection = title === 'Sponsor demos';
    return sectionMeetings.length > 0 || isDemoSection ? (
      <Section key={title} title={title}>
        {sectionMeetings.map(meeting => (
          <MeetingCard key={meeting.id} meeting={meeting}>
            {title === 'Requests in' && <RequestActions meeting={meeting} />}
          </MeetingCard>
        ))}
        {isDemoSection && (
          <Button
            variant="dashed"
            icon={PlusIcon}
            label="Book a sponsor demo"
            onPress={() => navigation.navigate('Sponsors')}
          />
        )}
      </Section>
    ) : null;
  }

  return (
    <TabScreen title="Meetings">
      <ScrollBody onRefresh={useRefresh()}>
        <QueryView query={query}>
          {() => (
            <>
              {meetings.length === 0 && (
                <EmptyState
                  icon={HandshakeIcon}
                  title="No meetings yet"
                  hint="Open someone’s profile to ask for 15 minutes.">
                  <Button
                    variant="outlined"
                    label="See my matches"
                    onPress={() =>
                      navigation.navigate('Tabs', {
                        screen: 'People',
                        params: {segment: 'matches'},
                      })
                    }
                  />
                </EmptyState>
              )}
              {sectionTitles.map(renderSection)}
            </>
          )}
        </QueryView>
      </ScrollBody>
    </TabScreen>
  );
}
