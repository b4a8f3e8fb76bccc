import {formatCount, limits, type Ranking} from '@foyer/contract';
import {useNavigation} from '@react-navigation/native';
import ScanLineIcon from 'lucide-react-native/icons/scan-line';
import TrophyIcon from 'lucide-react-native/icons/trophy';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useGetLeaderboardQuery} from '../../api/quizzes';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {Fill, Row} from '../../components/layout';
import {palette, radii, spacing} from '../../constants/theme';
import {QueryList} from '../../containers/QueryList';
import {StackScreen} from '../../containers/StackScreen';

const PODIUM_SIZE = 3;

function RankingRow({
  ranking: {rank, name, score, isMe},
}: {
  ranking: Ranking;
}): ReactElement {
  return (
    <Card isHighlighted={isMe} style={styles.card}>
      <Row accessible>
        <View style={[styles.rank, rank <= PODIUM_SIZE && styles.podiumRank]}>
          <AppText variant="label" align="center">
            {rank}
          </AppText>
        </View>
        <Fill>
          <AppText variant="strong">{isMe ? `${name} (you)` : name}</AppText>
        </Fill>
        <AppText variant="label" color="brandText">
          {formatCount(score, 'pt')}
        </AppText>
      </Row>
    </Card>
  );
}

export function LeaderboardScreen(): ReactElement {
  const navigation = useNavigation();
  const query = useGetLeaderboardQuery();
  const ownRanking = query.data?.me;
  const footer = ownRanking ? (
    <RankingRow ranking={ownRanking} />
  ) : (
    <Button
      icon={ScanLineIcon}
      label="Scan a stand code to play"
      onPress={() => navigation.navigate('ScanStand')}
    />
  );

  return (
    <StackScreen title="Leaderboard" footer={footer}>
      <QueryList
        query={query}
        getKey={ranking => String(ranking.rank)}
        renderItem={ranking => <RankingRow ranking={ranking} />}
        header={
          <AppText variant="detail">
            The top {limits.leaderboardSize} across all stand quizzes. Ties go
            to the earlier finish. People outside the directory appear as
            “Attendee”, and staff are not ranked.
          </AppText>
        }
        empty={
          <EmptyState
            icon={TrophyIcon}
            title="No scores yet"
            hint="Play a quiz at a sponsor’s stand to take first place."
          />
        }
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  card: {paddingVertical: spacing.gap},
  rank: {
    minWidth: 36,
    padding: spacing.small,
    borderRadius: radii.button,
    backgroundColor: palette.surfaceMuted,
  },
  podiumRank: {backgroundColor: palette.brand},
});
