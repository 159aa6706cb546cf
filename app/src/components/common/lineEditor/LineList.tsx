import type {FlashListRef} from '@shopify/flash-list';
import {type ReactNode, useEffect, useRef} from 'react';
import {useStore} from 'zustand';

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

export function LineList({store, renderLine, ...listProps}: LineListProps) {
  const listRef = useRef<FlashListRef<string>>(null);
  const keys = useStore(store, state => state.keys);
  const revealedLine = useStore(store, state => state.revealedLine);

  useEffect(() => {
    if (revealedLine) {
      const index = store.getState().keys.indexOf(revealedLine.key);
      void listRef.current?.scrollToIndex({index, viewPosition: 0.5});
    }
  }, [store, revealedLine]);

  return (
    <ItemList
      {...listProps}
      ref={listRef}
      items={keys}
      getKey={key => key}
      renderItem={key => <LineRow store={store} lineKey={key} renderLine={renderLine} />}
    />
  );
}
