import {
  formatUkClock,
  formatUkRange,
  type NowNext,
  type Session,
  type Stage,
} from '@foyer/contract';
import {useNavigation} from '@react-navigation/native';
import MicVocalIcon from 'lucide-react-native/icons/mic-vocal';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {ProgressBar} from '../../components/ProgressBar';
import {Touchable} from '../../components/Touchable';
import {spacing} from '../../constants/theme';
import {joinParts} from '../../utils/text';

type Props = NowNext & {stage: Stage; now: number};

function getElapsedPercentage(
  {startsAt, endsAt}: Session,
  now: number,
): number {
  return (
    (100 * (now - Date.parse(startsAt))) /
    (Date.parse(endsAt) - Date.parse(startsAt))
  );
}

export function NowNextCard({stage, current, next, now}: Props): ReactElement {
  const navigation = useNavigation();
  return (
    <Card style={styles.card}>
      <Chip icon={MicVocalIcon} label={stage.name} />
      {current && (
        <>
          <Touchable
            onPress={() =>
              navigation.navigate('Session', {sessionId: current.id})
            }
            style={styles.session}>
            <AppText variant="strong">{current.title}</AppText>
            <AppText variant="detail">
              {joinParts(
                'Now',
                formatUkRange(current.startsAt, current.endsAt),
                current.speakers.join(', '),
              )}
            </AppText>
          </Touchable>
          <ProgressBar
            label={`Progress of ${current.title}`}
            percentage={getElapsedPercentage(current, now)}
          />
        </>
      )}
      {next && (
        <Touchable
          onPress={() => navigation.navigate('Session', {sessionId: next.id})}
          style={styles.session}>
          <AppText variant="caption">
            Next at {formatUkClock(next.startsAt)}
          </AppText>
          <AppText variant="label" color="body">
            {next.title}
          </AppText>
        </Touchable>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.small},
  session: {justifyContent: 'center', gap: 2},
});
