import {
  createContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { withTimeout } from '../async/withTimeout';
import { openDirectory } from '../directory/openDirectory';
import type { Database } from '../storage/database';
import { StorageError } from '../storage/StorageError';
import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';

const OPEN_TIMEOUT_MS = 10_000;

export const DirectoryContext = createContext<Database | null>(null);

type Props = PropsWithChildren<{
  /** Shown until the directory is open. */
  fallback: ReactElement;
}>;

export function DirectoryProvider({ fallback, children }: Props): ReactElement {
  const { databases } = useServices();
  const { showBoundary } = useErrorBoundary();
  const [database, setDatabase] = useState<Database | null>(null);

  useEffect(() => {
    const opening = openDirectory(databases);
    withTimeout(opening, OPEN_TIMEOUT_MS).then(setDatabase, (error: unknown) =>
      showBoundary(new StorageError('opening directory.db', error)),
    );
    // A failed opening has been reported above, and leaves nothing to close.
    return () => void Promise.allSettled([opening.then((opened) => opened.close())]);
  }, [databases, showBoundary]);

  if (!database) return fallback;
  return <DirectoryContext value={database}>{children}</DirectoryContext>;
}

export function useDirectory(): Database {
  return useRequiredContext(DirectoryContext, 'DirectoryProvider');
}
