import {useNavigation} from '@react-navigation/native';
import TicketIcon from 'lucide-react-native/icons/ticket';
import type {ReactElement} from 'react';
import {IconButton} from '../components/IconButton';

export function TicketButton(): ReactElement {
  const navigation = useNavigation();
  return (
    <IconButton
      icon={TicketIcon}
      label="My ticket"
      variant="outlined"
      onPress={() => navigation.navigate('Ticket')}
    />
  );
}
