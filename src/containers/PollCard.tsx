import type {VotablePoll} from '@foyer/contract';
import ChartColumnIcon from 'lucide-react-native/icons/chart-column';
import {memo, type ReactElement, useState} from 'react';
import {AppText} from '../components/AppText';
import {Button} from '../components/Button';
import {Card} from '../components/Card';
import {Chip} from '../components/Chip';
import {PollResults} from '../components/PollResults';
import {RadioCards} from '../components/RadioCards';
import {useAppDispatch, useOutboxItems} from '../store/hooks';
import {enqueueWrite} from '../store/outboxSlice';
import {DeliveryStatus} from './DeliveryStatus';

/** Memoised, so that a tally redraws only its own poll. */
export const PollCard = memo(({poll}: {poll: VotablePoll}): ReactElement => {
  const dispatch = useAppDispatch();
  const [optionId, setOptionId] = useState<string>();
  const queuedVote = useOutboxItems('castVote').find(
    item => item.request.id === poll.id,
  );
  const isOpen = poll.status === 'open';
  const canVote = isOpen && !poll.myOptionId && !queuedVote;

  return (
    <Card>
      <Chip
        tone={isOpen ? 'success' : 'neutral'}
        icon={ChartColumnIcon}
        label={isOpen ? 'Live poll' : 'Poll closed'}
      />
      <AppText variant="strong">{poll.question}</AppText>
      {canVote && (
        <RadioCards
          label={poll.question}
          options={poll.options.map(({id, label}) => ({value: id, label}))}
          value={optionId}
          onChange={setOptionId}
        />
      )}
      {canVote && optionId !== undefined && (
        <Button
          label="Vote"
          onPress={() =>
            dispatch(
              enqueueWrite({
                name: 'castVote',
                request: {id: poll.id, optionId},
              }),
            )
          }
        />
      )}
      {(!isOpen || poll.myOptionId !== null) && <PollResults poll={poll} />}
      {queuedVote && (
        <>
          <AppText>
            Your choice:{' '}
            {
              poll.options.find(
                option => option.id === queuedVote.request.optionId,
              )?.label
            }
          </AppText>
          <DeliveryStatus item={queuedVote} />
        </>
      )}
    </Card>
  );
});
