import type {ReactNode} from 'react';

import {ApiError, NetworkError} from '../../services/api/ApiError';
import {describeError} from '../../utils/errorMessages';
import {Spinner} from '../ui';
import {AccessDenied} from './AccessDenied';
import {EmptyState} from './EmptyState';

interface QueryResult<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

export interface QueryStateProps<Data> {
  query: QueryResult<Data>;
  children: (data: Data) => ReactNode;
}

function hasStatus(error: Error | null, status: number): boolean {
  return error instanceof ApiError && error.status === status;
}

/** Cached data outlasts a failed refetch, unless the server says that it is forbidden or gone. */
export function getDisplayableData<Data>({data, error}: QueryResult<Data>): Data | undefined {
  return hasStatus(error, 403) || hasStatus(error, 404) ? undefined : data;
}

/** Renders children with the query's data, or else its loading, offline or error state. */
export function QueryState<Data>({query, children}: QueryStateProps<Data>) {
  const data = getDisplayableData(query);
  const {error} = query;
  if (data !== undefined) {
    return children(data);
  }
  if (!error) {
    return <Spinner />;
  }
  if (hasStatus(error, 403)) {
    return <AccessDenied />;
  }
  if (hasStatus(error, 404)) {
    return <EmptyState icon="search-off" title="Not found" message={describeError(error)} />;
  }
  const retryAction = {label: 'Try again', onPress: () => void query.refetch()};
  return error instanceof NetworkError ? (
    <EmptyState
      icon="cloud-off"
      tone="warning"
      title="Not available offline"
      message="This isn't saved on this device yet. It will load when the connection is back."
      action={retryAction}
    />
  ) : (
    <EmptyState
      icon="error-outline"
      tone="danger"
      title="Couldn't load this"
      message={describeError(error)}
      action={retryAction}
    />
  );
}
