import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Scanner} from '../../components/scanner/Scanner';
import {useTicketScan} from '../../containers/ticketScan';
import {joinParts} from '../../utils/text';

export function ScanTicketScreen(): ReactElement {
  const navigation = useNavigation();

  const handleScan = useTicketScan('createConnection', ({person, isNew}) => ({
    tone: isNew ? 'success' : 'warning',
    title: isNew ? 'Connected' : 'Already connected',
    subject: person.name,
    detail: joinParts(person.title, person.company),
    action: {
      label: 'View profile',
      onPress: () =>
        navigation.dispatch(
          StackActions.replace('Profile', {userId: person.id, summary: person}),
        ),
    },
  }));

  return (
    <Scanner
      title="Scan ticket"
      hint="Point the camera at the ticket on their phone. You will each see the other’s profile."
      onScan={handleScan}
      onClose={navigation.goBack}
    />
  );
}
