import {useState} from 'react';

/** RefreshControl's props. Its spinner follows the user's pull only, not a background refetch. */
export function usePullToRefresh(refresh: (() => Promise<unknown>) | undefined) {
  const [refreshing, setRefreshing] = useState(false);
  return (
    refresh && {
      refreshing,
      onRefresh: () => {
        setRefreshing(true);
        void refresh().finally(() => setRefreshing(false));
      },
    }
  );
}
