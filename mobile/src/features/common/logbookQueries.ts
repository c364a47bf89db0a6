import {
  keepPreviousData,
  QueryCache,
  QueryClient,
  useInfiniteQuery,
  useQuery,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useId } from 'react';
import type { Database } from '@/db/database';
import type { Page } from '@/db/paging';
import { logError } from './logError';
import { useServices } from './useServices';

/** The root of every key that a write invalidates. */
export const LOGBOOK_QUERY_KEY = 'logbook';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({ onError: logError }),
    defaultOptions: {
      // Reads are local and take milliseconds, so nothing is cached for a closed screen.
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 },
      mutations: { networkMode: 'always' },
    },
  });
}

/**
 * Reads the logbook, and reads it again after every write. `key` names the resource and lists
 * every input of `read`. Return `null`, not `undefined`, for a missing row.
 */
export function useLogbookQuery<Data>(
  key: QueryKey,
  read: (database: Database) => Data,
): UseQueryResult<Data> {
  const { database } = useServices();
  return useQuery({
    queryKey: [LOGBOOK_QUERY_KEY, ...key],
    queryFn: () => read(database),
    placeholderData: keepPreviousData,
  });
}

/** Reads once per mount, for a form's initial values. Later writes do not change the result. */
export function useLogbookSnapshot<Data>(
  key: QueryKey,
  read: (database: Database) => Data,
): UseQueryResult<Data> {
  const { database } = useServices();
  const mountId = useId();
  return useQuery({ queryKey: ['snapshot', mountId, ...key], queryFn: () => read(database) });
}

/** Reads keyset pages. `data` holds the items of all loaded pages. */
export function useLogbookPages<Item, Cursor>(
  key: QueryKey,
  readPage: (database: Database, cursor: Cursor | null) => Page<Item, Cursor>,
): UseInfiniteQueryResult<Item[]> {
  const { database } = useServices();
  return useInfiniteQuery({
    queryKey: [LOGBOOK_QUERY_KEY, ...key],
    queryFn: ({ pageParam }) => readPage(database, pageParam as Cursor | null),
    initialPageParam: null as Cursor | null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
    placeholderData: keepPreviousData,
  });
}

function flattenPages<Item>({ pages }: { pages: { items: Item[] }[] }): Item[] {
  return pages.flatMap((page) => page.items);
}
