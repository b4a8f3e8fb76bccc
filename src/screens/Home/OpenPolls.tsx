import {getUkDate} from '@foyer/contract';
import {formatCount, getVoteCount, type VotablePoll} from '@foyer/contract';
import {useNavigation} from '@react-navigation/native';
import ChartColumnIcon from 'lucide-react-native/icons/chart-column';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import {memo, type ReactElement} from 'react';
import {AccessibilityInfo, StyleSheet} from 'react-native';
import {useAgendaState} from '../../api/agenda';
import {usePollsState} from '../../api/polls';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {Column, Row, WrapRow} from '../../components/layout';
import {palette} from '../../constants/theme';
import {useOutboxItems} from '../../store/hooks';
import {useNow} from '../../store/useNow';
import {useLiveEvent} from '../../sync/listeners';

const PollPrompt = memo(({poll}: {poll: VotablePoll}): ReactElement => {
  const navigation = useNavigation();
  const hasQueuedVote = useOutboxItems('castVote').some(
    item => item.request.id === poll.id,
  );
  const hasVoted = hasQueuedVote || poll.myOptionId !== null;
  return (
    <Card
      isHighlighted={!hasVoted}
      onPress={() => navigation.navigate('Poll', {pollId: poll.id})}>
      <WrapRow style={styles.header}>
        <Chip tone="success" icon={ChartColumnIcon} label="Live poll" />
        <AppText variant="caption">
          {formatCount(getVoteCount(poll), 'vote')}
        </AppText>
      </WrapRow>
      <AppText variant="strong">{poll.question}</AppText>
      <Row gap="tiny">
        <AppText variant="label" color="brandText">
          {hasVoted ? 'See the results' : 'Vote now'}
        </AppText>
        <ChevronRightIcon aria-hidden size={18} color={palette.brandText} />
      </Row>
    </Card>
  );
});

export function OpenPolls(): ReactElement | null {
  const eventDate = useAgendaState().data?.event.date;
  const isEventDay = getUkDate(useNow()) === eventDate;
  // A poll that was left open on the event's day does not stay on Home afterwards.
  const polls = (usePollsState().data?.items ?? []).filter(
    ({status, openedAt}) =>
      status === 'open' &&
      openedAt &&
      (isEventDay || getUkDate(openedAt) !== eventDate),
  );
  useLiveEvent('poll.opened', ({poll}) =>
    AccessibilityInfo.announceForAccessibility(`New poll: ${poll.question}`),
  );
  return polls.length > 0 ? (
    <Column>
      {polls.map(poll => (
        <PollPrompt key={poll.id} poll={poll} />
      ))}
    </Column>
  ) : null;
}

const styles = StyleSheet.create({header: {justifyContent: 'space-between'}});
