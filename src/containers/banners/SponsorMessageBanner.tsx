import {useNavigation} from '@react-navigation/native';
import {uniq} from 'es-toolkit';
import MessageCircleIcon from 'lucide-react-native/icons/message-circle';
import type {ReactElement} from 'react';
import {useConversationsState} from '../../api/messages';
import {Button} from '../../components/Button';
import {dismissSponsorMessages} from '../../store/accountSlice';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {BannerCard} from './BannerCard';

const PREVIEW_LENGTH = 80;

/** One banner for all the sponsor messages that arrived since the last one. */
export function SponsorMessageBanner(): ReactElement | null {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const dismissedSequence = useAppSelector(
    state => state.account.dismissedSponsorSequence,
  );
  const conversations = (useConversationsState().data?.items ?? []).filter(
    ({sponsorName, unreadCount, lastMessage}) =>
      sponsorName &&
      unreadCount > 0 &&
      lastMessage.sequence > dismissedSequence,
  );
  const [newest] = conversations;
  if (!newest) {
    return null;
  }
  const {
    person,
    lastMessage: {text, sequence},
  } = newest;
  const characters = [...(text || 'Photo')];

  function openMessages(): void {
    dispatch(dismissSponsorMessages(sequence));
    if (conversations.length > 1) {
      navigation.navigate('Tabs', {screen: 'Messages'}, {pop: true});
    } else {
      navigation.navigate('Thread', {userId: person.id, name: person.name});
    }
  }

  return (
    <BannerCard
      icon={MessageCircleIcon}
      title={`${conversations.length > 1 ? 'Messages' : 'Message'} from ${uniq(conversations.map(({sponsorName}) => sponsorName)).join(', ')}`}
      text={
        characters.slice(0, PREVIEW_LENGTH).join('') +
        (characters.length > PREVIEW_LENGTH ? '…' : '')
      }>
      <Button
        variant="quiet"
        label="Later"
        onPress={() => dispatch(dismissSponsorMessages(sequence))}
      />
      <Button label="Read" onPress={openMessages} />
    </BannerCard>
  );
}
