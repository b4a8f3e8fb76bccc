import {type Connection, formatCount} from '@foyer/contract';
import {useNavigation} from '@react-navigation/native';
import UserPlusIcon from 'lucide-react-native/icons/user-plus';
import type {ReactElement} from 'react';
import {Button} from '../../components/Button';
import {dismissScans} from '../../store/accountSlice';
import {useAppDispatch} from '../../store/hooks';
import {BannerCard} from './BannerCard';

type Props = {newestScan: Connection; scanCount: number};

export function ScanBanner({
  newestScan: {person, createdAt},
  scanCount,
}: Props): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();

  function reviewScans(): void {
    dispatch(dismissScans(createdAt));
    if (scanCount > 1) {
      navigation.navigate(
        'Tabs',
        {screen: 'People', params: {segment: 'connections'}},
        {pop: true},
      );
    } else {
      navigation.navigate('Profile', {userId: person.id, summary: person});
    }
  }

  const scanners =
    scanCount > 1
      ? `${person.name} and ${formatCount(scanCount - 1, 'other')}`
      : person.name;
  return (
    <BannerCard
      icon={UserPlusIcon}
      title={`${scanners} scanned your ticket`}
      text="You are now connected. You can remove a connection from their profile.">
      <Button
        variant="quiet"
        label="OK"
        onPress={() => dispatch(dismissScans(createdAt))}
      />
      <Button label="View" onPress={reviewScans} />
    </BannerCard>
  );
}
