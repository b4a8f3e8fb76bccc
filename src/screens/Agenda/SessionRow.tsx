import {formatUkClock, type Session} from '@foyer/contract';
import BellIcon from 'lucide-react-native/icons/bell';
import BellRingIcon from 'lucide-react-native/icons/bell-ring';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {IconButton} from '../../components/IconButton';
import {Column} from '../../components/layout';
import {Touchable} from '../../components/Touchable';
import {spacing} from '../../constants/theme';
import {joinParts} from '../../utils/text';
import {SessionStatusChip} from './SessionStatusChip';
import {useReminder} from './useReminder';

type Props = {
  session: Session;
  stageName?: string;
  isSelected: boolean;
  onPress: () => void;
};

export function SessionRow({
  session,
  stageName,
  isSelected,
  onPress,
}: Props): ReactElement {
  const {isOn, toggleReminder} = useReminder(session);
  const detail = joinParts(stageName, session.speakers.join(', '));
  return (
    <Card isHighlighted={isSelected} style={styles.card}>
      <Touchable onPress={onPress} style={styles.summary}>
        <View style={styles.times}>
          <AppText variant="strong" color="brandText" style={styles.time}>
            {formatUkClock(session.startsAt)}
          </AppText>
          <AppText variant="caption" style={styles.time}>
            {formatUkClock(session.endsAt)}
          </AppText>
        </View>
        <Column gap="tiny" style={styles.text}>
          <AppText variant="strong">{session.title}</AppText>
          {detail !== '' && <AppText variant="detail">{detail}</AppText>}
          <SessionStatusChip session={session} />
        </Column>
      </Touchable>
      <IconButton
        icon={isOn ? BellRingIcon : BellIcon}
        label={`Remind me: ${session.title}`}
        variant={isOn ? 'filled' : 'plain'}
        isChecked={isOn}
        onPress={toggleReminder}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 0,
    padding: spacing.tiny,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.gap,
    padding: spacing.gap,
    paddingRight: 0,
  },
  times: {minWidth: 44},
  time: {fontVariant: ['tabular-nums']},
  text: {flexGrow: 1, flexBasis: '70%'},
});
