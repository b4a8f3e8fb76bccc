import {useNavigation} from '@react-navigation/native';
import PlusIcon from 'lucide-react-native/icons/plus';
import TicketIcon from 'lucide-react-native/icons/ticket';
import {type ReactElement, useState} from 'react';
import {useSearchTicketsQuery} from '../../api/tickets';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {SearchBar} from '../../components/SearchBar';
import {ListToolbar} from '../../components/VirtualList';
import {QueryList} from '../../containers/QueryList';
import {useDebouncedValue} from '../../utils/useDebouncedValue';
import {DeskTicketCard} from './DeskTicketCard';

export function DeskPanel(): ReactElement {
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const query = useSearchTicketsQuery({q: useDebouncedValue(searchText)});
  return (
    <>
      <ListToolbar>
        <SearchBar
          label="Name, company or e-mail"
          value={searchText}
          onChange={setSearchText}
        />
      </ListToolbar>
      <QueryList
        query={{...query, data: query.currentData}}
        getKey={ticket => ticket.id}
        renderItem={ticket => <DeskTicketCard ticket={ticket} />}
        header={
          <Button
            variant="dashed"
            icon={PlusIcon}
            label="Add a walk-in"
            onPress={() => navigation.navigate('EditTicket', {})}
          />
        }
        empty={
          <EmptyState
            icon={TicketIcon}
            title="No ticket found"
            hint="Try the buyer’s name or company, or add a walk-in."
          />
        }
      />
    </>
  );
}
