import {useNavigation} from '@react-navigation/native';
import SettingsIcon from 'lucide-react-native/icons/settings';
import SlidersHorizontalIcon from 'lucide-react-native/icons/sliders-horizontal';
import StoreIcon from 'lucide-react-native/icons/store';
import TrophyIcon from 'lucide-react-native/icons/trophy';
import type {ReactElement} from 'react';
import {useMeState} from '../../api/account';
import {useAgendaState} from '../../api/agenda';
import {Button} from '../../components/Button';
import {IconButton} from '../../components/IconButton';
import {ScrollBody} from '../../components/ScrollBody';
import {Section} from '../../components/Section';
import {Tile, TileGroup} from '../../components/Tiles';
import {MeetingCard} from '../../containers/MeetingCard';
import {QueryView} from '../../containers/QueryView';
import {TabScreen} from '../../containers/TabScreen';
import {useMeetingViews} from '../../containers/useMeetingViews';
import {useRefresh} from '../../store/hooks';
import {DayOverview} from './DayOverview';
import {OpenPolls} from './OpenPolls';
import {LatestAnnouncement, PracticalNotes} from './PracticalNotes';

export function HomeScreen(): ReactElement {
  const navigation = useNavigation();
  const agendaQuery = useAgendaState();
  const event = agendaQuery.data?.event;
  const refresh = useRefresh();

  return (
    <TabScreen
      title={event?.name ?? 'Foyer'}
      actions={
        <IconButton
          icon={SettingsIcon}
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      }>
      <ScrollBody onRefresh={refresh}>
        <ConsoleShortcut />
        <LatestAnnouncement />
        <OpenPolls />
        <QueryView query={agendaQuery}>
          {agenda => <DayOverview agenda={agenda} />}
        </QueryView>
        <UpcomingMeetings />
        <TileGroup>
          <Tile
            icon={StoreIcon}
            label="Sponsors"
            onPress={() => navigation.navigate('Sponsors')}
          />
          <Tile
            icon={TrophyIcon}
            label="Leaderboard"
            onPress={() => navigation.navigate('Leaderboard')}
          />
        </TileGroup>
        {event && <PracticalNotes event={event} />}
      </ScrollBody>
    </TabScreen>
  );
}

function ConsoleShortcut(): ReactElement | null {
  const navigation = useNavigation();
  const role = useMeState().data?.role;
  if (role === 'editor') {
    return (
      <Button
        icon={SlidersHorizontalIcon}
        label="Editor console"
        onPress={() => navigation.navigate('EditorConsole')}
      />
    );
  }
  return role === 'sponsor' ? (
    <Button
      icon={StoreIcon}
      label="Sponsor console"
      onPress={() => navigation.navigate('SponsorConsole')}
    />
  ) : null;
}

function UpcomingMeetings(): ReactElement | null {
  const meetings = useMeetingViews().filter(
    meeting => meeting.isLive && meeting.status === 'accepted',
  );
  return meetings.length > 0 ? (
    <Section title="Your next meetings">
      {meetings.slice(0, 3).map(meeting => (
        <MeetingCard key={meeting.id} meeting={meeting} />
      ))}
    </Section>
  ) : null;
}
