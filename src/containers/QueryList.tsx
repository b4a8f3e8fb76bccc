import type {List} from '@foyer/contract';
import type {ReactElement} from 'react';
import {isRefusal} from '../api/failure';
import {VirtualList, type VirtualListProps} from '../components/VirtualList';
import {useRefresh} from '../store/hooks';
import {type QueryState, QueryView} from './QueryView';

type Props<Item> = Omit<VirtualListProps<Item>, 'items' | 'onRefresh'> & {
  query: QueryState<List<Item>>;
  selectItems?: (items: Item[]) => Item[];
};

/** A list endpoint's items, with its loading, failed and empty states and pull-to-refresh. */
export function QueryList<Item>({
  query,
  selectItems = items => items,
  empty,
  ...listProps
}: Props<Item>): ReactElement {
  const items = isRefusal(query.error)
    ? []
    : selectItems(query.data?.items ?? []);
  return (
    <VirtualList
      items={items}
      empty={<QueryView query={query}>{() => empty}</QueryView>}
      onRefresh={useRefresh()}
      {...listProps}
    />
  );
}
