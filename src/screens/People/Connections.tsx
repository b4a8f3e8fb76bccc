import {formatCount} from '@foyer/contract';
import {useNavigation} from '@react-navigation/native';
import ClockIcon from 'lucide-react-native/icons/clock';
import ScanLineIcon from 'lucide-react-native/icons/scan-line';
import ShareIcon from 'lucide-react-native/icons/share';
import UserPlusIcon from 'lucide-react-native/icons/user-plus';
import type {ReactElement} from 'react';
import {
  useConnectionsState,
  useExportConnectionsMutation,
} from '../../api/people';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {ButtonRow, Column} from '../../components/layout';
import {Notice} from '../../components/Notice';
import {useFileSharing} from '../../containers/deviceActions';
import {QueryList} from '../../containers/QueryList';
import {useOutboxItems} from '../../store/hooks';
import {PersonCard} from './PersonCard';

export function Connections(): ReactElement {
  const navigation = useNavigation();
  const query = useConnectionsState();
  const shareFile = useFileSharing();
  const [exportConnections] = useExportConnectionsMutation();
  const queuedCount = useOutboxItems('createConnection').filter(
    item => !item.refusal,
  ).length;

  return (
    <QueryList
      query={query}
      getKey={connection => connection.id}
      renderItem={({person, note}) => (
        <PersonCard person={person}>
          {note !== '' && (
            <AppText variant="detail" numberOfLines={2}>
              Your note: {note}
            </AppText>
          )}
        </PersonCard>
      )}
      header={
        <Column>
          <ButtonRow>
            <Button
              icon={ScanLineIcon}
              label="Scan ticket"
              onPress={() => navigation.navigate('ScanTicket')}
            />
            {Boolean(query.data?.items.length) && (
              <Button
                variant="outlined"
                icon={ShareIcon}
                label="Export all"
                onPress={async () => shareFile(await exportConnections({}))}
              />
            )}
          </ButtonRow>
          {queuedCount > 0 && (
            <Notice
              icon={ClockIcon}
              text={`${formatCount(queuedCount, 'scan')} waiting to send.`}
            />
          )}
        </Column>
      }
      empty={
        <EmptyState
          icon={UserPlusIcon}
          title="No connections yet"
          hint="When you meet someone, scan the ticket on their phone. You will both be listed here."
        />
      }
    />
  );
}
