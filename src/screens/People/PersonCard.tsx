import type {Person} from '@foyer/contract';
import {useNavigation} from '@react-navigation/native';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import type {ReactElement, ReactNode} from 'react';
import {Card} from '../../components/Card';
import {PersonSummary} from '../../components/PersonSummary';
import {palette} from '../../constants/theme';

export function PersonCard({
  person,
  children,
}: {
  person: Person;
  children?: ReactNode;
}): ReactElement {
  const navigation = useNavigation();
  return (
    <Card
      onPress={() =>
        navigation.navigate('Profile', {userId: person.id, summary: person})
      }>
      <PersonSummary person={person}>
        <ChevronRightIcon aria-hidden size={20} color={palette.inputBorder} />
      </PersonSummary>
      {children}
    </Card>
  );
}
