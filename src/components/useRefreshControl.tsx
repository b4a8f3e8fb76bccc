import {type ReactElement, useState} from 'react';
import {RefreshControl} from 'react-native';
import type {RefreshControlProps} from 'react-native';
import {palette} from '../constants/theme';

export type RefreshHandler = () => PromiseLike<unknown>;

/** Returns a pull-to-refresh control that spins only for a pull, not for a background refetch. */
export function useRefreshControl(
  onRefresh: RefreshHandler | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshContent(): Promise<void> {
    setIsRefreshing(true);
    await onRefresh?.();
    setIsRefreshing(false);
  }

  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={refreshContent}
        colors={[palette.brandIcon]}
        tintColor={palette.brandIcon}
      />
    )
  );
}
