import type {DeskTicket} from '@foyer/contract';
import {useNavigation} from '@react-navigation/native';
import {nanoid} from '@reduxjs/toolkit';
import type {ReactElement} from 'react';
import {
  useRecordDoorScanMutation,
  useRestoreTicketMutation,
  useRevokeTicketMutation,
} from '../../api/tickets';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {useConfirmation} from '../../components/ConfirmDialog';
import {ButtonRow, Column, WrapRow} from '../../components/layout';
import type {Tone} from '../../constants/theme';
import {reportResult} from '../../containers/results';
import {useServerClock} from '../../store/useNow';
import {joinParts} from '../../utils/text';

const statusChips: Record<DeskTicket['status'], {label: string; tone: Tone}> = {
  valid: {label: 'Valid', tone: 'info'},
  checkedIn: {label: 'Checked in', tone: 'success'},
  revoked: {label: 'Revoked', tone: 'danger'},
};

export function DeskTicketCard({ticket}: {ticket: DeskTicket}): ReactElement {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const getServerTime = useServerClock();
  const [recordDoorScan] = useRecordDoorScanMutation();
  const [revokeTicket] = useRevokeTicketMutation();
  const [restoreTicket] = useRestoreTicketMutation();
  const {id, name, email, company, type, status} = ticket;

  async function admitHolder(): Promise<void> {
    reportResult(
      await recordDoorScan({
        id: nanoid(),
        ticketId: id,
        scannedAt: new Date(getServerTime()).toISOString(),
      }),
    );
  }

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
          {status === 'valid' && (
            <Button variant="outlined" label="Check in" onPress={admitHolder} />
          )}
        </ButtonRow>
      )}
    </Card>
  );
}
