import {type DeskTicket, holderFieldsSchema} from '@foyer/contract';
import {zodResolver} from '@hookform/resolvers/zod';
import type {StaticScreenProps} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {
  useCreateWalkInMutation,
  useTransferTicketMutation,
} from '../../api/tickets';
import {ControlledTextField} from '../../components/ControlledTextField';
import {Notice} from '../../components/Notice';
import {FormScreen} from '../../containers/FormScreen';

/** Transfers `ticket`, or adds a walk-in when there is none. */
export function EditTicketScreen({
  route: {
    params: {ticket},
  },
}: StaticScreenProps<{ticket?: DeskTicket}>): ReactElement {
  const [createWalkIn] = useCreateWalkInMutation();
  const [transferTicket] = useTransferTicketMutation();
  const form = useForm({
    resolver: zodResolver(holderFieldsSchema),
    defaultValues: {name: '', email: '', company: ticket?.company ?? ''},
  });

  return (
    <FormScreen
      title={ticket ? 'Transfer ticket' : 'Add a walk-in'}
      form={form}
      submitLabel={ticket ? 'Transfer ticket' : 'Add ticket'}
      successText="They can now sign in with that address"
      onSubmit={holder =>
        ticket
          ? transferTicket({...holder, id: ticket.id})
          : createWalkIn(holder)
      }>
      {ticket && (
        <Notice
          text={`The ticket leaves ${ticket.email} and gets a new QR code. No profile, message or role goes with it.`}
        />
      )}
      <ControlledTextField
        control={form.control}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoComplete="off"
      />
      <ControlledTextField
        control={form.control}
        name="email"
        label="E-mail address"
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      <ControlledTextField
        control={form.control}
        name="company"
        label="Company"
        autoCapitalize="words"
      />
    </FormScreen>
  );
}
