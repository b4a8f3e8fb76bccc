import type {LiveEvent, LiveEventOf} from '@foyer/contract';
import {addListener, createAction} from '@reduxjs/toolkit';
import type {ActionCreatorWithPayload} from '@reduxjs/toolkit';
import {useEffect, useEffectEvent} from 'react';
import type {Unsubscribe} from '../context/deviceTypes';
import {useAppDispatch} from '../store/hooks';
import {
  completeWrite,
  type QueuedEndpoint,
  type SentWrite,
} from '../store/outboxSlice';
import type {AppDispatch} from '../store/rootReducer';

export const receiveLiveEvent = createAction<LiveEvent>('live/receiveEvent');

export function listenForAction<Payload>(
  dispatch: AppDispatch,
  actionCreator: ActionCreatorWithPayload<Payload>,
  listener: (payload: Payload) => void,
): Unsubscribe {
  // The listener middleware answers this action with its unsubscribe function.
  return dispatch(
    addListener({actionCreator, effect: action => listener(action.payload)}),
  ) as unknown as Unsubscribe;
}

function useActionListener<Payload>(
  actionCreator: ActionCreatorWithPayload<Payload>,
  listener: (payload: Payload) => void,
): void {
  const dispatch = useAppDispatch();
  const handlePayload = useEffectEvent(listener);
  useEffect(
    () =>
      listenForAction(dispatch, actionCreator, payload =>
        handlePayload(payload),
      ),
    [dispatch, actionCreator],
  );
}

export function useLiveEvent<Type extends LiveEvent['type']>(
  type: Type,
  listener: (event: LiveEventOf<Type>) => void,
): void {
  useActionListener(
    receiveLiveEvent,
    event => event.type === type && listener(event as LiveEventOf<Type>),
  );
}

/** Calls `listener` when the server has accepted a queued write. */
export function useWriteSent<Name extends QueuedEndpoint>(
  name: Name,
  listener: (write: SentWrite<Name>) => void,
): void {
  useActionListener(
    completeWrite,
    write => write.item.name === name && listener(write as SentWrite<Name>),
  );
}
