import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';

import { useDirectory } from '../context/DirectoryContext';
import { hasFilter } from '../directory/filters';
import type { ContactFilter } from '../directory/types';
import { searchContacts, type SearchResult } from '../search/searchContacts';
import type { SqlExecutor } from '../storage/database';
import { DIRECTORY_QUERY_KEY, throwReadError } from './useDirectoryQuery';

const PAGE_SIZE = 30;

type ResultPage = SearchResult & {
  /** The text that these contacts answer, which lags the field while a search runs. */
  text: string;
  /** How many contacts match without the filter. */
  unfilteredCount: number;
};

export type ContactSearch = ResultPage & { loadNextPage: () => void };

async function readPage(
  database: SqlExecutor,
  text: string,
  filter: ContactFilter,
  offset: number,
): Promise<ResultPage> {
  const result = await searchContacts(database, {
    text,
    filter,
    page: { limit: PAGE_SIZE, offset },
  });
  const canHideMatches = offset === 0 && text !== '' && hasFilter(filter);
  const unfiltered = canHideMatches
    ? await searchContacts(database, { text, filter: {}, page: { limit: 1, offset } })
    : result;
  return { ...result, text, unfilteredCount: unfiltered.totalCount };
}

/**
 * Pages through the contacts that match `text` and `filter`; empty text matches all. Each pair has
 * its own query key, so a slow earlier search never replaces a later one's result.
 */
export function useContactSearch(text: string, filter: ContactFilter): ContactSearch | undefined {
  const database = useDirectory();
  const { data, fetchNextPage, hasNextPage, isFetching } = useInfiniteQuery({
    queryKey: [DIRECTORY_QUERY_KEY, 'search', text, filter],
    queryFn: ({ pageParam }) => readPage(database, text, filter, pageParam).catch(throwReadError),
    initialPageParam: 0,
    getNextPageParam: (page, _pages, offset) =>
      offset + PAGE_SIZE < page.totalCount ? offset + PAGE_SIZE : undefined,
    placeholderData: keepPreviousData,
    throwOnError: true,
  });
  if (!data) return undefined;
  return {
    ...data.pages[0],
    contacts: data.pages.flatMap((page) => page.contacts),
    loadNextPage: () => {
      if (hasNextPage && !isFetching) void fetchNextPage();
    },
  };
}
