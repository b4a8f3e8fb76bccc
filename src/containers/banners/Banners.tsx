import {useIsFocused} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useDisclosuresState} from '../../api/leads';
import {useConnectionsState} from '../../api/people';
import {useIsBusy} from '../../context/busy';
import {useAppSelector} from '../../store/hooks';
import {ConsentBanner} from './ConsentBanner';
import {ScanBanner} from './ScanBanner';
import {SponsorMessageBanner} from './SponsorMessageBanner';

/** Shows one banner at a time, and none while the user is in the middle of a task. */
export function Banners(): ReactElement | null {
  const isFocused = useIsFocused();
  const isBusy = useIsBusy();
  const isOffline = useAppSelector(state => state.device.isOffline);
  const undecidedDisclosure = useDisclosuresState().data?.items.find(
    disclosure => disclosure.consent === null,
  );
  const dismissedScanTime = useAppSelector(
    state => state.account.dismissedScanTime,
  );
  const newScans = (useConnectionsState().data?.items ?? []).filter(
    ({scannerId, person, createdAt}) =>
      scannerId === person.id && createdAt > dismissedScanTime,
  );

  if (isBusy || !isFocused) {
    return null;
  }
  if (newScans[0]) {
    return <ScanBanner newestScan={newScans[0]} scanCount={newScans.length} />;
  }
  return undecidedDisclosure && !isOffline ? (
    <ConsentBanner disclosure={undecidedDisclosure} />
  ) : (
    <SponsorMessageBanner />
  );
}
