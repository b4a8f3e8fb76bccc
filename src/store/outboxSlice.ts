import type {RequestOf, ResponseOf} from '@foyer/contract';
import {
  createAction,
  createSlice,
  nanoid,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type {Failure} from '../api/failure';
import type {LocalPhoto} from '../context/deviceTypes';
import {resetAccountData} from './accountSlice';

export type QueuedEndpoint =
  | 'castVote'
  | 'askQuestion'
  | 'setUpvote'
  | 'sendMessage'
  | 'setReminder'
  | 'removeReminder'
  | 'createConnection'
  | 'scanVisitor'
  | 'updateLead'
  | 'recordDoorScan'
  | 'undoDoorScan';

export type Write<Name extends QueuedEndpoint = QueuedEndpoint> = {
  [Key in Name]: {
    name: Key;
    request: RequestOf<Key>;
    /** Writes that share this key are sent one at a time, in order. */
    orderingKey?: string;
    /** Uploaded first. Its media key becomes the request's `photoKey`. */
    photo?: LocalPhoto;
  };
}[Name];

export type OutboxItem<Name extends QueuedEndpoint = QueuedEndpoint> =
  Write<Name> & {
    /** Also the idempotency key. */
    id: string;
    /** Set when the server refused the write. The item stays until the user retries or discards it. */
    refusal?: Failure;
  };

export type SentWrite<Name extends QueuedEndpoint = QueuedEndpoint> = {
  item: OutboxItem<Name>;
  response: ResponseOf<Name>;
};

const initialState: {items: OutboxItem[]} = {items: []};

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    enqueueWrite: {
      prepare: (write: Write) => ({payload: {...write, id: nanoid()}}),
      reducer(state, {payload: item}: PayloadAction<OutboxItem>) {
        state.items.push(item);
      },
    },
    removeWrite(state, {payload: id}: PayloadAction<string>) {
      state.items = state.items.filter(item => item.id !== id);
    },
    /** An undefined `refusal` queues the item again. */
    setRefusal(
      state,
      {payload}: PayloadAction<{id: string; refusal: Failure | undefined}>,
    ) {
      const item = state.items.find(candidate => candidate.id === payload.id);
      if (item) {
        item.refusal = payload.refusal;
      }
    },
  },
  extraReducers: builder =>
    builder.addCase(resetAccountData, () => initialState),
});

export const {enqueueWrite, removeWrite, setRefusal} = outboxSlice.actions;

/** Dispatched just before an accepted write is removed, so listeners can put its response in the cache. */
export const completeWrite = createAction<SentWrite>('outbox/completeWrite');
