import {hashDoorCode} from '@foyer/contract';
import {type DoorEntry, limits} from '@foyer/contract';
import {nanoid} from '@reduxjs/toolkit';
import {compact, sumBy, groupBy} from 'es-toolkit';
import {useCallback, useEffect, useState} from 'react';
import {showToast} from '../../components/toasts';
import {useServices} from '../../context/services';
import {countCheckIn} from '../../store/doorList';
import {type DoorList, getDoorList} from '../../store/doorList';
import {useAppDispatch, useOutboxItems} from '../../store/hooks';
import {enqueueWrite} from '../../store/outboxSlice';
import {useServerClock} from '../../store/useNow';
import {useWriteSent} from '../../sync/listeners';
import {syncDoorList} from '../../sync/useDoorSync';
import {applyUnsentWrites} from './doorRules';

const SYNC_INTERVAL_MS = 5000;

export type DoorLane = {
  status: DoorList['status'];
  ticketCount: number;
  checkedInCount: number;
  unsentCount: number;
  findByCode: (code: string) => DoorEntry | undefined;
  searchEntries: (query: string) => DoorEntry[];
  /** Returns the id of the new scan. */
  admitHolder: (ticketId: string, code?: string) => string;
  undoAdmission: (ticketId: string, scanId: string) => void;
};

/** Loads the stored list, syncs it while mounted, and renders again whenever it changes. */
function useSyncedDoorList(): DoorList | undefined {
  const {storage} = useServices();
  const dispatch = useAppDispatch();
  const getServerTime = useServerClock();
  // The list is mutable, so each change is published in a new wrapper.
  const [snapshot, setSnapshot] = useState<{list: DoorList}>();
  const publishList = useCallback(
    () => getDoorList(storage).then(list => setSnapshot({list})),
    [storage],
  );
  useWriteSent('recordDoorScan', publishList);
  useWriteSent('undoDoorScan', publishList);

  useEffect(() => {
    async function syncList(): Promise<void> {
      await dispatch(
        syncDoorList(await getDoorList(storage), getServerTime()),
      ).catch(() =>
        showToast(
          'The ticket list could not be saved. Free some space on this phone.',
          'danger',
        ),
      );
      await publishList();
    }
    publishList().then(syncList);
    const timer = setInterval(syncList, SYNC_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [dispatch, storage, getServerTime, publishList]);

  return snapshot?.list;
}

export function useDoorLane(): DoorLane | undefined {
  const list = useSyncedDoorList();
  const dispatch = useAppDispatch();
  const getServerTime = useServerClock();
  const unsentWrites = useOutboxItems('recordDoorScan', 'undoDoorScan');
  if (!list) {
    return undefined;
  }

  // The ordering key of a door write is its ticket's id.
  const writesByTicketId = groupBy(unsentWrites, write =>
    String(write.orderingKey),
  );
  function getCurrentEntry(entry: DoorEntry): DoorEntry {
    const writes = writesByTicketId[entry.id];
    return writes ? applyUnsentWrites(entry, writes) : entry;
  }
  const changedEntries = compact(
    Object.keys(writesByTicketId).map(id => list.findById(id)),
  );
  const unsentCheckInCount = sumBy(
    changedEntries,
    entry => countCheckIn(getCurrentEntry(entry)) - countCheckIn(entry),
  );

  return {
    status: list.status,
    ticketCount: list.ticketCount,
    checkedInCount: list.checkedInCount + unsentCheckInCount,
    unsentCount: unsentWrites.length,
    findByCode(code) {
      const entry = list.findByCode(code);
      return entry && getCurrentEntry(entry);
    },
    searchEntries: query =>
      list.searchEntries(query).slice(0, limits.pageSize).map(getCurrentEntry),
    admitHolder(ticketId, code) {
      const request = {
        id: nanoid(),
        ticketId,
        codeHash: code && hashDoorCode(code),
        scannedAt: new Date(getServerTime()).toISOString(),
      };
      dispatch(
        enqueueWrite({name: 'recordDoorScan', request, orderingKey: ticketId}),
      );
      return request.id;
    },
    undoAdmission(ticketId, scanId) {
      dispatch(
        enqueueWrite({
          name: 'undoDoorScan',
          request: {id: scanId},
          orderingKey: ticketId,
        }),
      );
    },
  };
}
