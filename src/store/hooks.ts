import {shallowEqual, useDispatch, useSelector, useStore} from 'react-redux';
import {refetchActiveQueries} from '../api/cacheThunks';
import type {RefreshHandler} from '../components/useRefreshControl';
import type {AppStore} from './createStore';
import type {OutboxItem, QueuedEndpoint} from './outboxSlice';
import type {AppDispatch, RootState} from './rootReducer';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<AppStore>();

export function useOutboxItems<Name extends QueuedEndpoint>(
  ...names: Name[]
): OutboxItem<Name>[] {
  return useAppSelector(
    state =>
      state.outbox.items.filter(item =>
        names.includes(item.name as Name),
      ) as OutboxItem<Name>[],
    shallowEqual,
  );
}

/** Returns the handler for pull-to-refresh and Retry. */
export function useRefresh(): RefreshHandler {
  const dispatch = useAppDispatch();
  return () => dispatch(refetchActiveQueries());
}
