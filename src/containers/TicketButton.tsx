import {useNavigation} from '@react-navigation/native';
import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import type {ReactElement} from 'react';
import {IconButton} from '../components/IconButton';

export function TicketButton(): ReactElement {
  const navigation = useNavigation();
  return (
    <IconButton
      icon={QrCodeIcon}
      label="My ticket"
      variant="outlined"
      onPress={() => navigation.navigate('Ticket')}
    />
  );
}
