import {endpoints} from '@foyer/contract';
import type {ResourceName} from '@foyer/contract';
import {memoize, noop, throttle} from 'es-toolkit';
import {useEffect, useMemo} from 'react';
import {useMeState} from '../api/account';
import {baseApi} from '../api/baseApi';
import {removeCachedQueries} from '../api/cacheThunks';
import {useServices} from '../context/services';
import {clearDoorList} from '../store/doorList';
import {useAppDispatch} from '../store/hooks';
import {useLiveEvent} from './listeners';

// A burst of changes, such as questions arriving in a keynote, causes one refetch a second.
const INVALIDATION_INTERVAL_MS = 1000;

export function useAccountSync(): void {
  const dispatch = useAppDispatch();
  const {storage} = useServices();
  const {role, sponsorId} = useMeState().data ?? {};

  const getInvalidator = useMemo(
    () =>
      memoize((resource: ResourceName) =>
        throttle(
          () => dispatch(baseApi.util.invalidateTags([resource])),
          INVALIDATION_INTERVAL_MS,
        ),
      ),
    [dispatch],
  );
  useLiveEvent('resources.changed', ({resources}) =>
    resources.forEach(resource => getInvalidator(resource)()),
  );
  useLiveEvent('access.changed', () =>
    dispatch(baseApi.util.invalidateTags(['Account'])),
  );

  // A console's data must not outlive the role that gave access to it.
  useEffect(() => {
    if (role && !sponsorId) {
      dispatch(
        removeCachedQueries(name => endpoints[name].access === 'sponsor'),
      );
    }
    if (role && role !== 'editor') {
      dispatch(
        removeCachedQueries(name => endpoints[name].access === 'editor'),
      );
      clearDoorList(storage).catch(noop);
    }
  }, [dispatch, storage, role, sponsorId]);
}
