import {formatCount, formatUkMoment} from '@foyer/contract';
import {useNavigation} from '@react-navigation/native';
import SearchIcon from 'lucide-react-native/icons/search';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import {type ReactElement, useState} from 'react';
import {useListDoorConflictsQuery} from '../../api/tickets';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/layout';
import {Scanner} from '../../components/scanner/Scanner';
import type {Verdict} from '../../components/scanner/useScanLatch';
import {Spinner} from '../../components/Spinner';
import {StackScreen} from '../../containers/StackScreen';
import {useNow} from '../../store/useNow';
import {joinParts} from '../../utils/text';
import {ConflictSheet} from './ConflictSheet';
import {decideAdmission, describeEntry, type DoorDecision} from './doorRules';
import {HolderSearchSheet} from './HolderSearchSheet';
import {type DoorLane, useDoorLane} from './useDoorLane';

const CONFLICT_POLL_INTERVAL_MS = 10_000;

const verdicts: Record<DoorDecision, Verdict> = {
  admit: {tone: 'success', title: 'Admitted'},
  alreadyIn: {tone: 'warning', title: 'Already in'},
  revoked: {tone: 'danger', title: 'Ticket revoked'},
  unknown: {
    tone: 'danger',
    title: 'Unknown code',
    detail: 'Find them by name, or send them to the ticket desk.',
  },
  listIncomplete: {
    tone: 'warning',
    title: 'List incomplete',
    detail:
      'This phone does not have every ticket yet. Reconnect, or use another lane.',
  },
};

export function DoorScreen(): ReactElement {
  const lane = useDoorLane();
  return lane ? (
    <DoorScanner lane={lane} />
  ) : (
    <StackScreen title="Door">
      <Spinner />
    </StackScreen>
  );
}

function DoorScanner({lane}: {lane: DoorLane}): ReactElement {
  const navigation = useNavigation();
  const now = useNow();
  const conflicts =
    useListDoorConflictsQuery(undefined, {
      pollingInterval: CONFLICT_POLL_INTERVAL_MS,
    }).data?.items ?? [];
  const [openSheet, setOpenSheet] = useState<'search' | 'conflicts'>();
  const {isComplete, syncedAt} = lane.status;

  function handleScan(code: string): Verdict {
    const entry = lane.findByCode(code);
    const decision = decideAdmission(entry, isComplete);
    if (!entry) {
      return verdicts[decision];
    }
    const verdict = {
      ...verdicts[decision],
      subject: entry.name,
      detail: describeEntry(entry),
    };
    if (decision !== 'admit') {
      return verdict;
    }
    const scanId = lane.admitHolder(entry.id, code);
    return {
      ...verdict,
      action: {
        label: 'Undo',
        onPress: () => lane.undoAdmission(entry.id, scanId),
      },
    };
  }

  const summary = joinParts(
    isComplete && syncedAt
      ? `Synced ${formatUkMoment(syncedAt, now)}`
      : 'List incomplete',
    formatCount(lane.unsentCount, 'unsent scan'),
  );
  return (
    <>
      <Scanner
        title={`Door: ${lane.checkedInCount} of ${lane.ticketCount} in`}
        hint="Scan a Foyer ticket or the seller’s barcode. This works offline."
        isPaused={openSheet !== undefined}
        onScan={handleScan}
        onClose={navigation.goBack}>
        <ButtonRow>
          <Button
            icon={SearchIcon}
            label="Find by name"
            onPress={() => setOpenSheet('search')}
          />
          {conflicts.length > 0 && (
            <Button
              variant="onDark"
              icon={TriangleAlertIcon}
              label={formatCount(conflicts.length, 'conflict')}
              onPress={() => setOpenSheet('conflicts')}
            />
          )}
        </ButtonRow>
        <AppText variant="detail" color="scannerSecondary" align="center">
          {summary}
        </AppText>
      </Scanner>
      {openSheet === 'search' && (
        <HolderSearchSheet
          lane={lane}
          onClose={() => setOpenSheet(undefined)}
        />
      )}
      {openSheet === 'conflicts' && (
        <ConflictSheet
          conflicts={conflicts}
          onClose={() => setOpenSheet(undefined)}
        />
      )}
    </>
  );
}
