import {useState} from 'react';

import {useDebouncedValue} from './useDebouncedValue';

/** The state of a SearchField, and its debounced text for a server query (undefined when blank). */
export function useSearch() {
  const [value, onChangeText] = useState('');
  const search = useDebouncedValue(value.trim()) || undefined;
  return {search, searchFieldProps: {value, onChangeText}};
}
