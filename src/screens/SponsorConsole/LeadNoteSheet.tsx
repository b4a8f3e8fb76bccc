import type {Lead} from '@foyer/contract';
import type {ReactElement} from 'react';
import {PromptSheet} from '../../containers/PromptSheet';
import type {MutationResult} from '../../containers/results';
import {useAppDispatch} from '../../store/hooks';
import {enqueueWrite} from '../../store/outboxSlice';

export function LeadNoteSheet({
  lead,
  onClose,
}: {
  lead: Lead;
  onClose: () => void;
}): ReactElement {
  const dispatch = useAppDispatch();

  async function queueNote(note: string): Promise<MutationResult> {
    return {
      data: dispatch(
        enqueueWrite({
          name: 'updateLead',
          request: {id: lead.id, note},
          orderingKey: `lead:${lead.id}`,
        }),
      ),
    };
  }

  return (
    <PromptSheet
      title={lead.name}
      label="Note"
      hint="Shared with your colleagues."
      submitLabel="Save note"
      initialText={lead.note}
      isOptional
      onSubmit={queueNote}
      onClose={onClose}
    />
  );
}
