import {type DoorConflict, formatUkClock} from '@foyer/contract';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {AppText} from '../../components/AppText';
import {DetailRow} from '../../components/DetailRow';
import {Sheet} from '../../components/Sheet';

const conflictDescriptions: Record<DoorConflict['outcome'], string> = {
  duplicate: 'Admitted a second time',
  afterRevocation: 'Admitted after revocation',
  afterTransfer: 'This ticket’s previous holder was admitted',
};

export function ConflictSheet({
  conflicts,
  onClose,
}: {
  conflicts: DoorConflict[];
  onClose: () => void;
}): ReactElement {
  return (
    <Sheet title="Conflicts" onClose={onClose}>
      <AppText variant="detail">
        Admissions made while a lane was out of date. No ticket is counted
        twice.
      </AppText>
      {conflicts.map(({id, name, outcome, scannedAt, scannedBy}) => (
        <DetailRow
          key={id}
          icon={TriangleAlertIcon}
          title={name}
          detail={`${conflictDescriptions[outcome]} at ${formatUkClock(scannedAt)}, by ${scannedBy}`}
        />
      ))}
    </Sheet>
  );
}
