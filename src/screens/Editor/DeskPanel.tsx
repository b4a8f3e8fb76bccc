import type {DeskTicket} from '@foyer/contract';
import {useNavigation} from '@react-navigation/native';
import PlusIcon from 'lucide-react-native/icons/plus';
import TicketIcon from 'lucide-react-native/icons/ticket';
import {type ReactElement, useState} from 'react';
import {
  useRestoreTicketMutation,
  useRevokeTicketMutation,
  useSearchTicketsQuery,
} from '../../api/tickets';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {useConfirmation} from '../../components/ConfirmDialog';
import {EmptyState} from '../../components/EmptyState';
import {ButtonRow, Column, WrapRow} from '../../components/layout';
import {SearchBar} from '../../components/SearchBar';
import {ListToolbar} from '../../components/VirtualList';
import type {Tone} from '../../constants/theme';
import {QueryList} from '../../containers/QueryList';
import {reportResult} from '../../containers/results';
import {joinParts} from '../../utils/text';
import {useDebouncedValue} from '../../utils/useDebouncedValue';

const statusChips: Record<DeskTicket['status'], {label: string; tone: Tone}> = {
  valid: {label: 'Valid', tone: 'info'},
  checkedIn: {label: 'Checked in', tone: 'success'},
  revoked: {label: 'Revoked', tone: 'danger'},
};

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

function DeskTicketCard({ticket}: {ticket: DeskTicket}): ReactElement {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const [revokeTicket] = useRevokeTicketMutation();
  const [restoreTicket] = useRestoreTicketMutation();
  const {id, name, email, company, type, status} = ticket;

  async function confirmRevocation(): Promise<void> {
    const message = `Unless ${email} has another ticket, they are signed out and their meetings are cancelled.`;
    if (
      await requestConfirmation({
        title: 'Revoke this ticket?',
        message,
        confirmLabel: 'Revoke it',
        isDestructive: true,
      })
    ) {
      reportResult(await revokeTicket({id}), 'Ticket revoked');
    }
  }

  return (
    <Card>
      <Column gap="tiny">
        <AppText variant="strong">{name || 'No name given'}</AppText>
        <AppText variant="detail">{joinParts(email, company)}</AppText>
        <WrapRow>
          <Chip label={type} />
          <Chip {...statusChips[status]} />
        </WrapRow>
      </Column>
      {status === 'revoked' ? (
        <Button
          variant="outlined"
          label="Restore"
          onPress={async () =>
            reportResult(await restoreTicket({id}), 'Ticket restored')
          }
        />
      ) : (
        <ButtonRow>
          <Button variant="quiet" label="Revoke" onPress={confirmRevocation} />
          <Button
            variant="outlined"
            label="Transfer"
            onPress={() => navigation.navigate('EditTicket', {ticket})}
          />
        </ButtonRow>
      )}
    </Card>
  );
}
