import CircleSlashIcon from 'lucide-react-native/icons/circle-slash';
import CloudOffIcon from 'lucide-react-native/icons/cloud-off';
import type {ReactNode} from 'react';
import {isRefusal, toFailure} from '../api/failure';
import {Button} from '../components/Button';
import {EmptyState} from '../components/EmptyState';
import {Spinner} from '../components/Spinner';
import {useRefresh} from '../store/hooks';

export type QueryState<Data> = {
  data?: Data;
  error?: unknown;
  isFetching: boolean;
};

type Props<Data> = {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
};

/** Draws cached data at once. Without data, or once the server refuses it, shows the loading or failed state. */
export function QueryView<Data>({
  query: {data, error, isFetching},
  children,
}: Props<Data>): ReactNode {
  const refresh = useRefresh();
  if (isRefusal(error)) {
    return (
      <EmptyState
        icon={CircleSlashIcon}
        title="Not available"
        hint={toFailure(error).message}
      />
    );
  }
  if (data !== undefined) {
    return children(data);
  }
  return error ? (
    <EmptyState
      icon={CloudOffIcon}
      title="Could not load this"
      hint={toFailure(error).message}>
      <Button
        variant="outlined"
        label="Retry"
        isBusy={isFetching}
        onPress={refresh}
      />
    </EmptyState>
  ) : (
    <Spinner />
  );
}
