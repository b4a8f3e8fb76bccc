import type {Lead} from '@foyer/contract';
import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {Scanner} from '../../components/scanner/Scanner';
import {useTicketScan} from '../../containers/ticketScan';
import {joinParts} from '../../utils/text';
import {LeadNoteSheet} from './LeadNoteSheet';

export function ScanVisitorScreen(): ReactElement {
  const navigation = useNavigation();
  const [notedLead, setNotedLead] = useState<Lead>();

  const handleScan = useTicketScan('scanVisitor', lead => ({
    tone: lead.isNew ? 'success' : 'warning',
    title: lead.isNew ? 'Lead added' : 'Already a lead',
    subject: lead.name,
    detail: joinParts(lead.title, lead.company),
    action: {label: 'Add a note', onPress: () => setNotedLead(lead)},
  }));

  return (
    <>
      <Scanner
        title="Scan a visitor"
        hint="Ask first, then scan their Foyer ticket. You get their name, job title and company."
        isPaused={notedLead !== undefined}
        onScan={handleScan}
        onClose={navigation.goBack}
      />
      {notedLead && (
        <LeadNoteSheet
          lead={notedLead}
          onClose={() => setNotedLead(undefined)}
        />
      )}
    </>
  );
}
