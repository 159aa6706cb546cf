import {FlashList, type FlashListRef} from '@shopify/flash-list';
import type {ReactElement, ReactNode, Ref} from 'react';
import {StyleSheet, View} from 'react-native';

import {usePullToRefresh} from '../../hooks/usePullToRefresh';
import {SPACING} from '../../utils/theme';

/** FlashList otherwise keeps its offset when a new first item arrives, which hides that item. */
export const SCROLL_ANCHORING = {disabled: true};

export interface ItemListProps<Item> {
  items: readonly Item[];
  /** Rows are recycled, so they must not keep state of their own. */
  renderItem: (item: Item, index: number) => ReactNode;
  getKey: (item: Item) => string;
  empty?: ReactElement;
  /** Scrolls with the items. */
  header?: ReactNode;
  footer?: ReactElement | null;
  onRefresh?: () => Promise<unknown>;
  onEndReached?: () => void;
  ref?: Ref<FlashListRef<Item>>;
}

export function ItemList<Item>({
  items,
  renderItem,
  getKey,
  empty,
  header,
  footer,
  onRefresh,
  onEndReached,
  ref,
}: ItemListProps<Item>) {
  const refreshProps = usePullToRefresh(onRefresh);
  return (
    <FlashList
      ref={ref}
      tabIndex={0}
      data={items}
      keyExtractor={getKey}
      renderItem={({item, index}) => <View style={styles.item}>{renderItem(item, index)}</View>}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListEmptyComponent={empty}
      ListFooterComponent={footer}
      {...refreshProps}
      onEndReached={onEndReached}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md},
  header: {gap: SPACING.md, paddingBottom: SPACING.md},
  item: {paddingBottom: SPACING.md},
});
