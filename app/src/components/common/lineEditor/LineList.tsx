import type {FlashListRef} from '@shopify/flash-list';
import {type ReactNode, useEffect, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';

import {Notice} from '../../ui';
import {ItemList, type ItemListProps} from '../ItemList';
import type {EditorLine, LineStore} from './lineStore';

export interface LineListProps extends Pick<ItemListProps<string>, 'header' | 'empty'> {
  store: LineStore;
  renderLine: (line: EditorLine) => ReactNode;
}

/** Subscribes to its own line, so an edit renders no other row. */
function LineRow({
  store,
  lineKey,
  renderLine,
}: Pick<LineListProps, 'store' | 'renderLine'> & {lineKey: string}) {
  const line = useStore(store, state => state.linesByKey.get(lineKey));
  return line ? renderLine(line) : null;
}

export function LineList({store, renderLine, header, empty}: LineListProps) {
  const listRef = useRef<FlashListRef<string>>(null);
  const keys = useStore(store, state => state.keys);
  const filteredKeys = useStore(store, state => state.filteredKeys);
  const revealedLine = useStore(store, state => state.revealedLine);

  useEffect(() => {
    if (revealedLine) {
      const index = store.getState().keys.indexOf(revealedLine.key);
      void listRef.current?.scrollToIndex({index, viewPosition: 0.3});
    }
  }, [store, revealedLine]);

  useEffect(() => {
    if (filteredKeys) {
      listRef.current?.scrollToTop();
    }
  }, [filteredKeys]);

  return (
    <ItemList
      header={!filteredKeys && header}
      empty={filteredKeys ? <Notice icon="search-off" message="No line matches." /> : empty}
      footer={<View style={styles.footer} />}
      ref={listRef}
      items={filteredKeys ?? keys}
      getKey={key => key}
      renderItem={key => <LineRow store={store} lineKey={key} renderLine={renderLine} />}
    />
  );
}

// Lets the last line scroll high enough to stay visible when a notice shortens the list.
const styles = StyleSheet.create({footer: {height: 120}});
