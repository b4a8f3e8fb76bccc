import {
  type EventDetails,
  formatUkDay,
  MINUTE_MS,
  parseUkTime,
} from '@foyer/contract';
import {useNavigation} from '@react-navigation/native';
import TicketIcon from 'lucide-react-native/icons/ticket';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {WrapRow} from '../../components/layout';
import {palette, radii, spacing} from '../../constants/theme';

type Props = {event: EventDetails; now: number};

export function CountdownHero({event, now}: Props): ReactElement {
  const navigation = useNavigation();
  const opensAt = parseUkTime(event.date, event.opensAt);
  const minuteCount = Math.round((opensAt.getTime() - now) / MINUTE_MS);
  const counts = {
    day: Math.floor(minuteCount / (24 * 60)),
    hour: Math.floor(minuteCount / 60) % 24,
    minute: minuteCount % 60,
  };

  return (
    <Card isHighlighted>
      <AppText role="heading" variant="subtitle">
        Doors open in
      </AppText>
      <WrapRow>
        {Object.entries(counts).map(([unit, count]) => (
          <View key={unit} accessible style={styles.unit}>
            <AppText variant="display">{count}</AppText>
            <AppText variant="caption">
              {count === 1 ? unit : `${unit}s`}
            </AppText>
          </View>
        ))}
      </WrapRow>
      <AppText>
        {formatUkDay(opensAt)}, {event.opensAt} UK time
      </AppText>
      <Button
        icon={TicketIcon}
        label="Show my ticket"
        onPress={() => navigation.navigate('Ticket')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  unit: {
    flexGrow: 1,
    minWidth: '28%',
    alignItems: 'center',
    padding: spacing.gap,
    borderRadius: radii.button,
    backgroundColor: palette.surface,
  },
});
