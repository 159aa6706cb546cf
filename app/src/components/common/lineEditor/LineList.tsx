import type {FlashListRef} from '@shopify/flash-list';
import {type ReactNode, useEffect, useRef} from 'react';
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
    async function scrollToLine() {
      const state = store.getState();
      if (revealedLine && revealedLine === state.revealedLine && !state.filteredKeys) {
        await listRef.current?.scrollToIndex({
          index: state.keys.indexOf(revealedLine.key),
          viewPosition: 0.3,
        });
      }
    }
    // The first offset rests on estimated row heights, and on a footer that may be about to grow.
    void scrollToLine().then(scrollToLine);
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

      ref={listRef}
      items={filteredKeys ?? keys}
      getKey={key => key}
      renderItem={key => <LineRow store={store} lineKey={key} renderLine={renderLine} />}
    />
  );
}
