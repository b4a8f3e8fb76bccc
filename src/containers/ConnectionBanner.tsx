import {formatCount} from '@foyer/contract';
import {useNavigation} from '@react-navigation/native';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import WifiOffIcon from 'lucide-react-native/icons/wifi-off';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../components/AppText';
import {Fill, Row} from '../components/layout';
import {Touchable} from '../components/Touchable';
import {palette, radii, spacing} from '../constants/theme';
import {useAppSelector} from '../store/hooks';

/** Says when the phone is offline, and leads to anything queued or refused. */
export function ConnectionBanner(): ReactElement | null {
  const navigation = useNavigation();
  const isOffline = useAppSelector(state => state.device.isOffline);
  const items = useAppSelector(state => state.outbox.items);
  const refusedCount = items.filter(item => item.refusal).length;
  const queuedCount = items.length - refusedCount;
  if (!isOffline && refusedCount === 0) {
    return null;
  }

  const offlineText = `You are offline. ${queuedCount > 0 ? `${formatCount(queuedCount, 'item')} waiting to send.` : 'Showing saved details.'}`;
  const Icon = isOffline ? WifiOffIcon : CircleAlertIcon;
  const content = (
    <Row style={styles.banner}>
      <View aria-hidden>
        <Icon size={18} color={palette.scannerAmber} />
      </View>
      <Fill>
        <AppText variant="detail" color="inverse">
          {isOffline
            ? offlineText
            : `${formatCount(refusedCount, 'item')} could not be sent.`}
        </AppText>
      </Fill>
      {items.length > 0 && (
        <ChevronRightIcon aria-hidden size={18} color={palette.inverse} />
      )}
    </Row>
  );
  return (
    <View aria-live="polite" style={styles.container}>
      {items.length > 0 ? (
        <Touchable onPress={() => navigation.navigate('Outbox')}>
          {content}
        </Touchable>
      ) : (
        content
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {paddingHorizontal: spacing.small, paddingTop: spacing.small},
  banner: {
    flexGrow: 1,
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.small,
    borderRadius: radii.button,
    backgroundColor: palette.body,
  },
});
