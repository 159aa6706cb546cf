import {useState} from 'react';

import {useHasUnsavedChanges} from '../../hooks/useHasUnsavedChanges';
import {getDisplayableData, QueryState, type QueryStateProps} from './QueryState';
import {Screen} from './Screen';

/** For a screen whose header, footer or form needs the data: children render their own Screen. */
export function QueryScreen<Data>({
  title,
  query,
  children,
}: QueryStateProps<Data> & {title: string}) {
  const hasUnsavedChanges = useHasUnsavedChanges();
  const currentData = getDisplayableData(query);
  const [data, setData] = useState(currentData);
  // An edited form stays mounted when its record is evicted from the cache, forbidden or deleted.
  if (currentData !== data && (currentData !== undefined || !hasUnsavedChanges)) {
    setData(currentData);
  }
  return data === undefined ? (
    <Screen title={title}>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  ) : (
    children(data)
  );
}
