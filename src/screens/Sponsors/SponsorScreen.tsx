import {formatCount, formatUkClock, type Sponsor} from '@foyer/contract';
import {type StaticScreenProps, useNavigation} from '@react-navigation/native';
import CalendarCheckIcon from 'lucide-react-native/icons/calendar-check';
import ExternalLinkIcon from 'lucide-react-native/icons/external-link';
import TrophyIcon from 'lucide-react-native/icons/trophy';
import {type ReactElement, useState} from 'react';
import {useListSponsorsQuery} from '../../api/sponsors';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {DetailRow} from '../../components/DetailRow';
import {IdentityCard} from '../../components/IdentityCard';
import {ScrollBody} from '../../components/ScrollBody';
import {openLink} from '../../containers/deviceActions';
import {QueryView} from '../../containers/QueryView';
import {StackScreen} from '../../containers/StackScreen';
import {useMeetingViews} from '../../containers/useMeetingViews';
import {useAppSelector, useRefresh} from '../../store/hooks';
import {BookingSheet} from './BookingSheet';

export function SponsorScreen({
  route,
}: StaticScreenProps<{sponsorId: string}>): ReactElement {
  const query = useListSponsorsQuery();
  return (
    <StackScreen title="Sponsor">
      <ScrollBody gap="card" onRefresh={useRefresh()}>
        <QueryView query={query}>
          {({items}) =>
            items
              .filter(sponsor => sponsor.id === route.params.sponsorId)
              .map(sponsor => (
                <SponsorDetail key={sponsor.id} sponsor={sponsor} />
              ))
          }
        </QueryView>
      </ScrollBody>
    </StackScreen>
  );
}

function SponsorDetail({sponsor}: {sponsor: Sponsor}): ReactElement {
  const navigation = useNavigation();
  const [isBooking, setIsBooking] = useState(false);
  const {id, name, stand, logoKey, description, links, quiz} = sponsor;
  const booking = useMeetingViews().find(
    meeting =>
      meeting.isWithSponsor && meeting.sponsorId === id && meeting.isLive,
  );

  return (
    <>
      <IdentityCard
        isLogo
        name={name}
        description={stand && `Stand ${stand}`}
        photoKey={logoKey}>
        {booking ? (
          <Button
            variant="outlined"
            icon={CalendarCheckIcon}
            label={`Your demo at ${formatUkClock(booking.startsAt)}`}
            onPress={() =>
              navigation.navigate('Meeting', {meetingId: booking.id})
            }
          />
        ) : (
          <Button label="Book demo" onPress={() => setIsBooking(true)} />
        )}
      </IdentityCard>
      {(description !== '' || links.length > 0) && (
        <Card>
          {description !== '' && <AppText selectable>{description}</AppText>}
          {links.map(({label, url}, index) => (
            <DetailRow
              key={index}
              icon={ExternalLinkIcon}
              title={label}
              detail={url}
              onPress={() => openLink(url)}
            />
          ))}
        </Card>
      )}
      {quiz && (
        <Card>
          <QuizEntry quiz={quiz} />
        </Card>
      )}
      {isBooking && (
        <BookingSheet sponsor={sponsor} onClose={() => setIsBooking(false)} />
      )}
    </>
  );
}

function QuizEntry({
  quiz: {id, questionCount, myScore},
}: {
  quiz: NonNullable<Sponsor['quiz']>;
}): ReactElement {
  const navigation = useNavigation();
  const progress = useAppSelector(state => state.account.quizProgressById[id]);
  if (myScore !== null) {
    return (
      <DetailRow
        icon={TrophyIcon}
        title={`You scored ${myScore} of ${questionCount}`}
        detail="See the leaderboard"
        onPress={() => navigation.navigate('Leaderboard')}
      />
    );
  }
  return progress ? (
    <DetailRow
      icon={TrophyIcon}
      title="Continue the quiz"
      detail="Your answers so far are saved"
      onPress={() => navigation.navigate('Quiz', {quiz: progress.quiz})}
    />
  ) : (
    <DetailRow
      icon={TrophyIcon}
      title="Play the stand quiz"
      detail={`${formatCount(questionCount, 'question')}. Scan the code at the stand to start.`}
      onPress={() => navigation.navigate('ScanStand')}
    />
  );
}
