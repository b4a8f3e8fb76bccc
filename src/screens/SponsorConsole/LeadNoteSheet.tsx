import type {Lead} from '@foyer/contract';
import type {ReactElement} from 'react';
import {useUpdateLeadMutation} from '../../api/leads';
import {PromptSheet} from '../../containers/PromptSheet';

export function LeadNoteSheet({
  lead,
  onClose,
}: {
  lead: Lead;
  onClose: () => void;
}): ReactElement {
  const [updateLead] = useUpdateLeadMutation();
  return (
    <PromptSheet
      title={lead.name}
      label="Note"
      hint="Shared with your colleagues."
      submitLabel="Save note"
      initialText={lead.note}
      isOptional
      onSubmit={note => updateLead({id: lead.id, note})}
      onClose={onClose}
    />
  );
}
