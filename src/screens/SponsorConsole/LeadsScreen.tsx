import {formatCount, formatUkMoment, type Lead} from '@foyer/contract';
import ClockIcon from 'lucide-react-native/icons/clock';
import DownloadIcon from 'lucide-react-native/icons/download';
import MailIcon from 'lucide-react-native/icons/mail';
import UsersIcon from 'lucide-react-native/icons/users';
import {type ReactElement, useState} from 'react';
import {useExportLeadsMutation, useListLeadsQuery} from '../../api/leads';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {EmptyState} from '../../components/EmptyState';
import {WrapRow} from '../../components/layout';
import {Notice} from '../../components/Notice';
import {PersonSummary} from '../../components/PersonSummary';
import {useFileSharing} from '../../containers/deviceActions';
import {QueryList} from '../../containers/QueryList';
import {StackScreen} from '../../containers/StackScreen';
import {useOutboxItems} from '../../store/hooks';
import {useNow} from '../../store/useNow';
import {LeadNoteSheet} from './LeadNoteSheet';

export function LeadsScreen(): ReactElement {
  const query = useListLeadsQuery();
  const shareFile = useFileSharing();
  const now = useNow();
  const [exportLeads] = useExportLeadsMutation();
  const [notedLead, setNotedLead] = useState<Lead>();
  const queuedNotes = new Map(
    useOutboxItems('updateLead').map(({request}) => [request.id, request.note]),
  );
  const queuedCount = useOutboxItems('scanVisitor').filter(
    item => !item.refusal,
  ).length;

  function renderLead(lead: Lead): ReactElement {
    return (
      <Card onPress={() => setNotedLead(lead)}>
        <PersonSummary person={{...lead, photoKey: null}} />
        <WrapRow>
          <Chip
            label={`${lead.source === 'scan' ? 'Scanned' : 'Booked'} ${formatUkMoment(lead.createdAt, now)}`}
          />
          <Chip
            tone={lead.email ? 'success' : 'neutral'}
            icon={MailIcon}
            label={lead.email ?? 'E-mail not shared'}
          />
        </WrapRow>
        <AppText variant="detail">{lead.note || 'Tap to add a note'}</AppText>
      </Card>
    );
  }

  return (
    <StackScreen
      title="Leads"
      footer={
        Boolean(query.data?.items.length) && (
          <Button
            icon={DownloadIcon}
            label="Export as CSV"
            onPress={async () => shareFile(await exportLeads())}
          />
        )
      }>
      <QueryList
        query={query}
        selectItems={leads =>
          leads.map(lead => ({
            ...lead,
            note: queuedNotes.get(lead.id) ?? lead.note,
          }))
        }
        getKey={lead => lead.id}
        renderItem={renderLead}
        header={
          queuedCount > 0 && (
            <Notice
              icon={ClockIcon}
              text={`${formatCount(queuedCount, 'scan')} waiting to send.`}
            />
          )
        }
        empty={
          <EmptyState
            icon={UsersIcon}
            title="No leads yet"
            hint="A visitor scan or a demo booking adds one."
          />
        }
      />
      {notedLead && (
        <LeadNoteSheet
          lead={notedLead}
          onClose={() => setNotedLead(undefined)}
        />
      )}
    </StackScreen>
  );
}
