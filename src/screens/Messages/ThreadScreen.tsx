import {type StaticScreenProps, useNavigation} from '@react-navigation/native';
import CircleUserRoundIcon from 'lucide-react-native/icons/circle-user-round';
import type {ReactElement} from 'react';
import {IconButton} from '../../components/IconButton';
import {StackScreen} from '../../containers/StackScreen';
import {useDeclareBusy} from '../../context/busy';
import {Thread} from './Thread';

export function ThreadScreen({
  route: {
    params: {userId, name},
  },
}: StaticScreenProps<{userId: string; name: string}>): ReactElement {
  const navigation = useNavigation();
  useDeclareBusy();
  return (
    <StackScreen
      title={name}
      actions={
        <IconButton
          icon={CircleUserRoundIcon}
          label="View profile"
          onPress={() => navigation.navigate('Profile', {userId}, {pop: true})}
        />
      }>
      <Thread key={userId} userId={userId} name={name} />
    </StackScreen>
  );
}
