import {useNavigation} from '@react-navigation/native';
import SparklesIcon from 'lucide-react-native/icons/sparkles';
import type {ReactElement} from 'react';
import {useMeState} from '../../api/account';
import {useListMatchesQuery} from '../../api/people';
import {Button} from '../../components/Button';
import {Chip} from '../../components/Chip';
import {EmptyState} from '../../components/EmptyState';
import {WrapRow} from '../../components/layout';
import {QueryList} from '../../containers/QueryList';
import {PersonCard} from './PersonCard';

export function Matches(): ReactElement {
  const navigation = useNavigation();
  const user = useMeState().data;
  return (
    <QueryList
      query={useListMatchesQuery()}
      getKey={match => match.otherId}
      renderItem={({person, reasons}) => (
        <PersonCard person={person}>
          <WrapRow>
            {reasons.map(reason => (
              <Chip key={reason} label={reason} />
            ))}
          </WrapRow>
        </PersonCard>
      )}
      empty={
        <EmptyState
          icon={SparklesIcon}
          title="No matches yet"
          hint="Matches are people in the directory who share your interests or industry.">
          {user && (
            <Button
              variant="outlined"
              label="Add interests"
              onPress={() => navigation.navigate('EditProfile', {user})}
            />
          )}
        </EmptyState>
      }
    />
  );
}
