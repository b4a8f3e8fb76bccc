import type {Question} from '@foyer/contract';
import CheckIcon from 'lucide-react-native/icons/check';
import ChevronUpIcon from 'lucide-react-native/icons/chevron-up';
import ClockIcon from 'lucide-react-native/icons/clock';
import MicVocalIcon from 'lucide-react-native/icons/mic-vocal';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {Column, WrapRow} from '../../components/layout';
import {Touchable} from '../../components/Touchable';
import {palette, radii, spacing} from '../../constants/theme';
import {useAppDispatch, useOutboxItems} from '../../store/hooks';
import {enqueueWrite} from '../../store/outboxSlice';

function UpvoteButton({question}: {question: Question}): ReactElement {
  const dispatch = useAppDispatch();
  const {id} = question;
  const queuedChange = useOutboxItems('setUpvote')
    .filter(item => item.request.id === id && !item.refusal)
    .pop();
  const isUpvoted = queuedChange?.request.isUpvoted ?? question.isUpvoted;
  const upvotes = Math.max(
    question.upvotes + Number(isUpvoted) - Number(question.isUpvoted),
    0,
  );

  return (
    <Touchable
      role="switch"
      aria-checked={isUpvoted}
      aria-label={`Upvote, ${upvotes} so far`}
      onPress={() =>
        dispatch(
          enqueueWrite({
            name: 'setUpvote',
            request: {id, isUpvoted: !isUpvoted},
            orderingKey: `upvote:${id}`,
          }),
        )
      }
      style={[styles.upvote, isUpvoted && styles.upvoted]}>
      <ChevronUpIcon
        aria-hidden
        size={20}
        strokeWidth={isUpvoted ? 3.5 : 2}
        color={palette.heading}
      />
      <AppText variant="label">{upvotes}</AppText>
    </Touchable>
  );
}

export function QuestionCard({question}: {question: Question}): ReactElement {
  const {text, status, isOnStage, isAnswered} = question;
  const isMine = question.authorId !== null;
  return (
    <Card isHighlighted={isOnStage} style={styles.card}>
      <Column gap="small" style={styles.text}>
        <AppText>{text}</AppText>
        {(isMine || isOnStage || isAnswered) && (
          <WrapRow>
            {status === 'pending' && (
              <Chip icon={ClockIcon} label="Awaiting approval" />
            )}
            {status === 'rejected' && (
              <Chip tone="neutral" label="Not selected" />
            )}
            {isOnStage && (
              <Chip tone="success" icon={MicVocalIcon} label="On stage" />
            )}
            {isAnswered && (
              <Chip tone="neutral" icon={CheckIcon} label="Answered" />
            )}
            {isMine && status === 'approved' && (
              <Chip tone="info" label="Yours" />
            )}
          </WrapRow>
        )}
      </Column>
      {status === 'approved' && <UpvoteButton question={question} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'flex-start'},
  text: {flex: 1},
  upvote: {
    alignItems: 'center',
    padding: spacing.tiny,
    borderRadius: radii.button,
    backgroundColor: palette.surfaceMuted,
  },
  upvoted: {backgroundColor: palette.brand},
});
