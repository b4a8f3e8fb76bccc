import type {RequestOf, ResponseOf} from '@foyer/contract';
import type {Result} from '../api/failure';
import type {Unsubscribe} from '../context/deviceTypes';
import {
  completeWrite,
  enqueueWrite,
  type QueuedEndpoint,
  setRefusal,
  type Write,
} from '../store/outboxSlice';
import {discardOutboxItem} from '../store/outboxThunks';
import type {AppThunk} from '../store/rootReducer';
import {listenForAction} from './listeners';

const OUTCOME_TIMEOUT_MS = 3000;

/**
 * Queues a write and waits briefly for its outcome. Resolves to undefined if it is
 * still queued. A refusal that the caller receives is removed from the outbox.
 */
export function submitWrite<Name extends QueuedEndpoint>(
  name: Name,
  request: RequestOf<Name>,
): AppThunk<Promise<Result<ResponseOf<Name>> | undefined>> {
  return async (dispatch, getState) => {
    const {payload: item} = dispatch(enqueueWrite({name, request} as Write));
    if (getState().device.isOffline) {
      return undefined;
    }
    const cleanUps: Unsubscribe[] = [];
    const result = await new Promise<Result<ResponseOf<Name>> | undefined>(
      resolve => {
        const timer = setTimeout(() => resolve(undefined), OUTCOME_TIMEOUT_MS);
        cleanUps.push(
          () => clearTimeout(timer),
          listenForAction(
            dispatch,
            completeWrite,
            sent =>
              sent.item.id === item.id &&
              resolve({data: sent.response as ResponseOf<Name>}),
          ),
          listenForAction(
            dispatch,
            setRefusal,
            ({id, refusal}) =>
              id === item.id && refusal && resolve({error: refusal}),
          ),
        );
      },
    );
    cleanUps.forEach(cleanUp => cleanUp());
    if (result?.error) {
      dispatch(discardOutboxItem(item));
    }
    return result;
  };
}
