import type {LiveEventOf} from '@foyer/contract';
import {useNavigation} from '@react-navigation/native';
import UserPlusIcon from 'lucide-react-native/icons/user-plus';
import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useDisclosuresState} from '../../api/leads';
import {Button} from '../../components/Button';
import {spacing} from '../../constants/theme';
import {useIsBusy} from '../../context/busy';
import {useAppSelector} from '../../store/hooks';
import {useLiveEvent} from '../../sync/listeners';
import {BannerCard} from './BannerCard';
import {ConsentBanner} from './ConsentBanner';
import {SponsorMessageBanner} from './SponsorMessageBanner';

const TAB_BAR_CLEARANCE = 76;

/** Shows one banner at a time, and none while the user is in the middle of a task. */
export function Banners(): ReactElement | null {
  const navigation = useNavigation();
  const {top, bottom} = useSafeAreaInsets();
  const isBusy = useIsBusy();
  const isOffline = useAppSelector(state => state.device.isOffline);
  const undecidedDisclosure = useDisclosuresState().data?.items.find(
    disclosure => disclosure.consent === null,
  );
  const [newConnection, setNewConnection] =
    useState<LiveEventOf<'connection.new'>>();
  useLiveEvent('connection.new', setNewConnection);

  function openProfile(userId: string): void {
    setNewConnection(undefined);
    navigation.navigate('Profile', {userId});
  }

  function renderBanner(): ReactElement {
    if (newConnection) {
      return (
        <BannerCard
          icon={UserPlusIcon}
          title={`${newConnection.name} scanned your ticket`}
          text="You are now connected. You can remove the connection from their profile.">
          <Button
            variant="quiet"
            label="OK"
            onPress={() => setNewConnection(undefined)}
          />
          <Button
            label="View profile"
            onPress={() => openProfile(newConnection.userId)}
          />
        </BannerCard>
      );
    }
    return undecidedDisclosure && !isOffline ? (
      <ConsentBanner disclosure={undecidedDisclosure} />
    ) : (
      <SponsorMessageBanner />
    );
  }

  return isBusy ? null : (
    <View style={[styles.overlay, {top, bottom: bottom + TAB_BAR_CLEARANCE}]}>
      {renderBanner()}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: spacing.gap,
    right: spacing.gap,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
});
