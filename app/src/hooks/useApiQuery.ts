import type {Page} from '@plumtill/domain';
import {useIsFocused} from '@react-navigation/native';
import {keepPreviousData, useInfiniteQuery, useQuery, useQueryClient} from '@tanstack/react-query';

import type {ApiClient} from '../services/api/apiClient';
import {useApi} from '../services/appServices';
import {useMember} from '../store/sessionStore';

type ListMethod = Extract<keyof ApiClient, `list${string}`>;
type ReadMethod = ListMethod | Extract<keyof ApiClient, `get${string}`>;
export type ReadResult<Method extends ReadMethod> = Awaited<ReturnType<ApiClient[Method]>>;

interface ReadOptions {
  enabled?: boolean;
  refetchInterval?: number;
}

function hasSearchText(args: unknown[]): boolean {
  return args.some(arg => typeof arg === 'object' && arg && 'search' in arg && arg.search);
}

function useRead<Result>(method: ReadMethod, args: unknown[]) {
  const sendRequest = useApi()[method] as (...args: unknown[]) => Promise<Result>;
  return {
    sendRequest,
    queryKey: [useMember().id, method, ...args],
    // A covered screen stays mounted. Unsubscribed, it refetches only when it regains focus.
    subscribed: useIsFocused(),
    // Each keystroke of a search would otherwise leave an entry in storage.
    meta: {isPersisted: !hasSearchText(args)},
  };
}

/** Calls api[method](...args), cached per member in memory and in storage. For screens only. */
export function useApiQuery<Method extends ReadMethod>(
  method: Method,
  args: Parameters<ApiClient[Method]>,
  options?: ReadOptions,
) {
  const {sendRequest, ...queryOptions} = useRead<ReadResult<Method>>(method, args);
  return useQuery({...queryOptions, ...options, queryFn: () => sendRequest(...args)});
}

/** Like useApiQuery, page by page. The last of args is the query that receives the cursor. */
export function usePagedQuery<Method extends ListMethod>(
  method: Method,
  args: Parameters<ApiClient[Method]>,
  options?: ReadOptions,
) {
  const {sendRequest, queryKey, ...queryOptions} = useRead<ReadResult<Method>>(method, args);
  return useInfiniteQuery({
    ...queryOptions,
    ...options,
    queryKey: [...queryKey, 'pages'],
    queryFn: ({pageParam}) =>
      sendRequest(...args.slice(0, -1), {...(args.at(-1) as object), cursor: pageParam}),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => (page as Page<unknown>).nextCursor,
    placeholderData: hasSearchText(args) ? keepPreviousData : undefined,
  });
}

export function hasItems({data}: {data?: {pages: Page<unknown>[]}}): boolean {
  return Boolean(data?.pages[0]?.items.length);
}

/** Updates useApiQuery's cached data, so the next screen shows a write before any refetch. */
export function useUpdateQueryData<Method extends ReadMethod>(
  method: Method,
  args: Parameters<ApiClient[Method]>,
) {
  const queryClient = useQueryClient();
  const {queryKey} = useRead(method, args);
  return (update: (data: ReadResult<Method>) => ReadResult<Method>) =>
    void queryClient.setQueryData<ReadResult<Method>>(queryKey, data => data && update(data));
}
