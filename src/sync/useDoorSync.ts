import type {DoorEntry} from '@foyer/contract';
import {noop} from 'es-toolkit';
import {useServices} from '../context/services';
import {type DoorList, getDoorList} from '../store/doorList';
import type {AppThunk} from '../store/rootReducer';
import {useWriteSent} from './listeners';

export function useDoorSync(): void {
  const {storage} = useServices();

  // If this write fails, the next sync delivers the same entry.
  function storeEntry({response}: {response: DoorEntry}): void {
    getDoorList(storage)
      .then(list => list.addEntries([response]))
      .catch(noop);
  }
  useWriteSent('recordDoorScan', storeEntry);
  useWriteSent('undoDoorScan', storeEntry);
}

export function syncDoorList(
  list: DoorList,
  now: number,
): AppThunk<Promise<void>> {
  return (_dispatch, _getState, {http}) =>
    list.syncEntries(
      cursor => http.sendRequest('listDoorEntries', {cursor}),
      now,
    );
}
