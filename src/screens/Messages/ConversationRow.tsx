import {type Conversation, formatCount, formatUkMoment} from '@foyer/contract';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {Chip} from '../../components/Chip';
import {CountBadge} from '../../components/CountBadge';
import {Column, Fill, Row} from '../../components/layout';
import {Touchable} from '../../components/Touchable';
import {palette, spacing} from '../../constants/theme';
import {useNow} from '../../store/useNow';
import {joinParts} from '../../utils/text';

type Props = {conversation: Conversation; onPress: () => void};

export function ConversationRow({
  conversation: {person, sponsorName, lastMessage, unreadCount},
  onPress,
}: Props): ReactElement {
  const now = useNow();
  const preview =
    (lastMessage.senderId === person.id ? '' : 'You: ') +
    (lastMessage.text || 'Photo');
  return (
    <Touchable
      accessibilityHint={
        unreadCount > 0 ? formatCount(unreadCount, 'unread message') : undefined
      }
      onPress={onPress}
      style={styles.row}>
      <Avatar name={person.name} photoKey={person.photoKey} size={48} />
      <Column gap="tiny" style={styles.text}>
        <View style={styles.heading}>
          <AppText variant="strong" numberOfLines={2}>
            {person.name}
          </AppText>
          <AppText variant="caption">
            {formatUkMoment(lastMessage.createdAt, now)}
          </AppText>
        </View>
        {sponsorName !== null && (
          <Chip label={joinParts('Sponsor', sponsorName)} />
        )}
        <Row>
          <Fill>
            <AppText
              variant={unreadCount > 0 ? 'label' : 'detail'}
              numberOfLines={1}>
              {preview}
            </AppText>
          </Fill>
          <CountBadge count={unreadCount} />
        </Row>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.gap},
  text: {
    flex: 1,
    paddingVertical: spacing.gap,
    borderBottomWidth: 1,
    borderBottomColor: palette.cardBorder,
  },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.small,
  },
});
