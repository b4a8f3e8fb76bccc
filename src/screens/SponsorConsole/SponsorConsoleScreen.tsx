import {useNavigation} from '@react-navigation/native';
import CalendarCheckIcon from 'lucide-react-native/icons/calendar-check';
import ClockIcon from 'lucide-react-native/icons/clock';
import ScanLineIcon from 'lucide-react-native/icons/scan-line';
import TrophyIcon from 'lucide-react-native/icons/trophy';
import UsersIcon from 'lucide-react-native/icons/users';
import type {ReactElement} from 'react';
import {useMeState} from '../../api/account';
import {useListLeadsQuery} from '../../api/leads';
import {useListSponsorsQuery} from '../../api/sponsors';
import {Button} from '../../components/Button';
import {IdentityCard} from '../../components/IdentityCard';
import {ScrollBody} from '../../components/ScrollBody';
import {Tile, TileGroup} from '../../components/Tiles';
import {StackScreen} from '../../containers/StackScreen';
import {useRefresh} from '../../store/hooks';
import {useBookings} from './BookingsScreen';

export function SponsorConsoleScreen(): ReactElement {
  const navigation = useNavigation();
  const sponsorId = useMeState().data?.sponsorId;
  const sponsor = useListSponsorsQuery().data?.items.find(
    candidate => candidate.id === sponsorId,
  );
  const leadCount = useListLeadsQuery().data?.items.length;
  const bookingCount = useBookings().length;

  return (
    <StackScreen
      title="Sponsor console"
      footer={
        <Button
          icon={ScanLineIcon}
          label="Scan a visitor"
          onPress={() => navigation.navigate('ScanVisitor')}
        />
      }>
      <ScrollBody gap="card" onRefresh={useRefresh()}>
        {sponsor && (
          <IdentityCard
            isLogo
            name={sponsor.name}
            description={sponsor.stand && `Stand ${sponsor.stand}`}
            photoKey={sponsor.logoKey}>
            <Button
              variant="outlined"
              label="Edit sponsor profile"
              onPress={() => navigation.navigate('EditSponsor', {sponsor})}
            />
          </IdentityCard>
        )}
        <TileGroup>
          <Tile
            icon={UsersIcon}
            label="Leads"
            count={leadCount}
            onPress={() => navigation.navigate('Leads')}
          />
          <Tile
            icon={CalendarCheckIcon}
            label="Bookings"
            count={bookingCount}
            onPress={() => navigation.navigate('Bookings')}
          />
          <Tile
            icon={ClockIcon}
            label="Demo slots"
            onPress={() => navigation.navigate('Slots')}
          />
          <Tile
            icon={TrophyIcon}
            label="Stand quiz"
            onPress={() => navigation.navigate('StandQuiz')}
          />
        </TileGroup>
      </ScrollBody>
    </StackScreen>
  );
}
