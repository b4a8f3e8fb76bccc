import {
  formatCount,
  getVoteCount,
  getVotePercentage,
  type VotablePoll,
} from '@foyer/contract';
import type {ReactElement} from 'react';
import {joinParts} from '../utils/text';
import {AppText} from './AppText';
import {Column, Fill, Row} from './layout';
import {ProgressBar} from './ProgressBar';

export function PollResults({poll}: {poll: VotablePoll}): ReactElement {
  return (
    <Column>
      {poll.options.map(({id, label, votes}) => (
        <Column key={id} gap="tiny">
          <Row>
            <Fill>
              <AppText
                variant={id === poll.myOptionId ? 'label' : 'detail'}
                color="heading">
                {joinParts(label, id === poll.myOptionId && 'Your vote')}
              </AppText>
            </Fill>
            <AppText variant="label">{getVotePercentage(poll, votes)}%</AppText>
          </Row>
          <ProgressBar
            label={label}
            percentage={getVotePercentage(poll, votes)}
          />
        </Column>
      ))}
      <AppText variant="caption">
        {formatCount(getVoteCount(poll), 'vote')}
      </AppText>
    </Column>
  );
}
