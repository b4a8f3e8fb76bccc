import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import type {ReactElement, ReactNode, Ref} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {layout, spacing} from '../constants/theme';
import {Column} from './layout';
import {type RefreshHandler, useRefreshControl} from './useRefreshControl';

export type VirtualListProps<Item> = Pick<
  FlashListProps<Item>,
  'onEndReached'
> & {
  items: Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  empty: ReactElement | null;
  header?: ReactElement | false;
  footer?: ReactElement | null;
  /** Flat rows draw their own dividers instead of being spaced apart. */
  isFlat?: boolean;
  onRefresh?: RefreshHandler;
  ref?: Ref<FlashListRef<Item>>;
};

/** Mounts only the rows near the viewport. Rows are recycled, so they must hold no state of their own. */
export function VirtualList<Item>({
  items,
  getKey,
  renderItem,
  empty,
  header,
  footer,
  isFlat,
  onRefresh,
  ...listProps
}: VirtualListProps<Item>): ReactElement {
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <View style={styles.container}>
      <FlashList
        data={items}
        keyExtractor={getKey}
        renderItem={({item}) => (
          <View style={!isFlat && styles.spacedRow}>{renderItem(item)}</View>
        )}
        ListHeaderComponent={
          header ? <View style={styles.header}>{header}</View> : null
        }
        ListEmptyComponent={empty}
        ListFooterComponent={footer}
        maintainVisibleContentPosition={{disabled: true}}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={Keyboard.dismiss}
        refreshControl={refreshControl}
        tabIndex={0}
        {...listProps}
      />
    </View>
  );
}

/** Controls that stay above a list while it scrolls. */
export function ListToolbar({children}: {children: ReactNode}): ReactElement {
  return <Column style={styles.toolbar}>{children}</Column>;
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: layout.maxContentWidth,
  },
  content: {paddingHorizontal: spacing.gutter, paddingVertical: spacing.card},
  header: {paddingBottom: spacing.card},
  spacedRow: {paddingBottom: spacing.gap},
  toolbar: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: layout.maxContentWidth,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.card,
    paddingBottom: spacing.tiny,
  },
});
