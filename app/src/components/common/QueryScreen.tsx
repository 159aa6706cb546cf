import {getDisplayableData, QueryState, type QueryStateProps} from './QueryState';
import {Screen} from './Screen';

/** For a screen whose header, footer or form needs the data: children render their own Screen. */
export function QueryScreen<Data>({
  title,
  query,
  children,
}: QueryStateProps<Data> & {title: string}) {
  const data = getDisplayableData(query);
  return data === undefined ? (
    <Screen title={title}>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  ) : (
    children(data)
  );
}
