import {formatVariantName, normalizeSearchText, splitSearchTerms} from '@plumtill/domain';
import {useState} from 'react';
import {StyleSheet} from 'react-native';

import {Chip} from '../../ui';
import {GuardedTextField} from './GuardedTextField';
import type {EditorLine, LineStore} from './lineStore';

export interface LineFilterProps {
  store: LineStore;
  /** Offers to list only the lines that differ from what was expected. */
  hasDifference?: (line: EditorLine) => boolean;
}

export function LineFilterBar({store, hasDifference}: LineFilterProps) {
  const [filter, setFilter] = useState({search: '', isDifferenceOnly: false});

  function applyFilter(change: Partial<typeof filter>) {
    const {search, isDifferenceOnly} = {...filter, ...change};
    const terms = splitSearchTerms(search);
    setFilter({search, isDifferenceOnly});
    store.filterLines(line => {
      const text = normalizeSearchText(`${formatVariantName(line.variant)} ${line.variant.sku}`);
      return (
        terms.every(term => text.includes(term)) && (!isDifferenceOnly || hasDifference?.(line))
      );
    });
  }

  return (
    <>
      <GuardedTextField
        autoFocus
        isLabelHidden
        kind="code"
        icon="search"
        label="Name or SKU"
        placeholder="Name or SKU"
        value={filter.search}
        onChangeText={search => applyFilter({search})}
        style={styles.fill}
      />
      {hasDifference && (
        <Chip
          label="Differences"
          isSelected={filter.isDifferenceOnly}
          onPress={() => applyFilter({isDifferenceOnly: !filter.isDifferenceOnly})}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
