import {type DoorEntry, formatUkClock} from '@foyer/contract';
import type {OutboxItem} from '../../store/outboxSlice';
import {joinParts} from '../../utils/text';

export type DoorWrite = OutboxItem<'recordDoorScan' | 'undoDoorScan'>;

export type DoorDecision =
  'admit' | 'alreadyIn' | 'revoked' | 'unknown' | 'listIncomplete';

/** Applies this lane's unsent admissions and undos to the server's record of a ticket. */
export function applyUnsentWrites(
  entry: DoorEntry,
  writes: DoorWrite[],
): DoorEntry {
  let {checkIn} = entry;
  for (const {name, request} of writes) {
    if (name === 'recordDoorScan' && request.ticketId === entry.id) {
      checkIn ??= {scanId: request.id, at: request.scannedAt, by: 'you'};
    } else if (name === 'undoDoorScan' && request.id === checkIn?.scanId) {
      checkIn = null;
    }
  }
  return checkIn === entry.checkIn ? entry : {...entry, checkIn};
}

export function decideAdmission(
  entry: DoorEntry | undefined,
  isListComplete: boolean,
): DoorDecision {
  if (!entry) {
    return isListComplete ? 'unknown' : 'listIncomplete';
  }
  if (entry.isRevoked) {
    return 'revoked';
  }
  return entry.checkIn ? 'alreadyIn' : 'admit';
}

export function describeEntry({type, company, checkIn}: DoorEntry): string {
  return joinParts(
    type,
    company,
    checkIn && `In at ${formatUkClock(checkIn.at)}, by ${checkIn.by}`,
  );
}
