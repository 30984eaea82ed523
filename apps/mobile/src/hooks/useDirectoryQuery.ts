import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useDirectory } from '../context/DirectoryContext';
import type { SqlExecutor } from '../storage/database';
import { StorageError } from '../storage/StorageError';

/** The first part of every directory query's key; a sync invalidates them all by it. */
export const DIRECTORY_QUERY_KEY = 'directory';

export function throwReadError(cause: unknown): never {
  throw new StorageError('reading directory.db', cause);
}

/**
 * Reads the directory. `key` must hold every argument of `read`. When it changes, the previous
 * result stays until the new one arrives. A failure goes to the error screen.
 */
export function useDirectoryQuery<Result>(
  key: unknown[],
  read: (database: SqlExecutor) => Promise<Result>,
): Result | undefined {
  const database = useDirectory();
  return useQuery<Result>({
    queryKey: [DIRECTORY_QUERY_KEY, ...key],
    queryFn: () => read(database).catch(throwReadError),
    placeholderData: keepPreviousData,
    throwOnError: true,
  }).data;
}
