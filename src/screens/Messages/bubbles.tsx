import {formatUkMoment, type Message} from '@foyer/contract';
import FlagIcon from 'lucide-react-native/icons/flag';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Column} from '../../components/layout';
import {MediaImage} from '../../components/MediaImage';
import {Touchable} from '../../components/Touchable';
import {palette, radii, spacing} from '../../constants/theme';
import {DeliveryStatus} from '../../containers/DeliveryStatus';
import {useServices} from '../../context/services';
import type {OutboxItem} from '../../store/outboxSlice';
import {useNow} from '../../store/useNow';

type MessageBubbleProps = {
  message: Message;
  isMine: boolean;
  onEnlarge: (photoKey: string) => void;
  onReport: (messageId: string) => void;
};

export function MessageBubble({
  message: {id, text, photoKey, createdAt},
  isMine,
  onEnlarge,
  onReport,
}: MessageBubbleProps): ReactElement {
  const time = formatUkMoment(createdAt, useNow());
  return (
    <View style={[styles.line, isMine && styles.ownLine]}>
      <Column
        gap="tiny"
        style={[
          styles.bubble,
          isMine ? styles.ownBubble : styles.receivedBubble,
        ]}>
        {photoKey !== null && (
          <Touchable
            aria-label="Enlarge photo"
            onPress={() => onEnlarge(photoKey)}
            style={styles.photo}>
            <MediaImage mediaKey={photoKey} resizeMode="cover" />
          </Touchable>
        )}
        {text !== '' && (
          <AppText selectable color="heading">
            {text}
          </AppText>
        )}
        <AppText variant="caption" color="body" align="right">
          {isMine ? `Sent ${time}` : time}
        </AppText>
      </Column>
      {!isMine && (
        <Touchable
          aria-label="Report this message"
          onPress={() => onReport(id)}
          style={styles.report}>
          <FlagIcon aria-hidden size={16} color={palette.inputBorder} />
        </Touchable>
      )}
    </View>
  );
}

export function QueuedBubble({
  item,
}: {
  item: OutboxItem<'sendMessage'>;
}): ReactElement {
  const {AuthorisedImage} = useServices().imageLoader;
  const {photo, request} = item;
  return (
    <View style={[styles.line, styles.ownLine]}>
      <Column gap="tiny" style={[styles.bubble, styles.ownBubble]}>
        {photo && (
          <View style={styles.photo}>
            <AuthorisedImage source={{uri: photo.uri}} resizeMode="cover" />
          </View>
        )}
        {request.text ? (
          <AppText selectable color="heading">
            {request.text}
          </AppText>
        ) : null}
        <DeliveryStatus item={item} />
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.tiny,
  },
  ownLine: {justifyContent: 'flex-end'},
  bubble: {
    maxWidth: '82%',
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.small,
    borderRadius: radii.card,
  },
  ownBubble: {
    borderBottomRightRadius: spacing.tiny,
    backgroundColor: palette.peachEdge,
  },
  receivedBubble: {
    borderBottomLeftRadius: spacing.tiny,
    backgroundColor: palette.cardBorder,
  },
  photo: {
    width: 200,
    height: 150,
    marginTop: spacing.tiny,
    overflow: 'hidden',
    borderRadius: radii.input,
    backgroundColor: palette.surfaceMuted,
  },
  report: {alignItems: 'center', justifyContent: 'center'},
});
