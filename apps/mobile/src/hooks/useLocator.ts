import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';

import { useDirectory } from '../context/DirectoryContext';
import { useServices } from '../context/ServicesContext';
import type { Area } from '../directory/types';
import { locateUser, type LocateResult } from '../location/locateUser';

export type LocatorState = { status: 'idle' } | { status: 'locating' } | LocateResult;

export type Locator = {
  state: LocatorState;
  locate: () => void;
  /** Ignores a lookup in progress and forgets the last result. */
  reset: () => void;
};

const IDLE: LocatorState = { status: 'idle' };

/** Runs "Use my location". The coordinates exist only in this hook's state. */
export function useLocator(onAreaFound: (area: Area) => void): Locator {
  const { position, geocoder, network } = useServices();
  const database = useDirectory();
  const [state, setState] = useState<LocatorState>(IDLE);
  const lookup = useRef<AbortController | null>(null);
  const latestOnAreaFound = useRef(onAreaFound);
  useEffect(() => {
    latestOnAreaFound.current = onAreaFound;
  });

  // Leaving the screen cancels a lookup; a finished one stays until the screen closes.
  useFocusEffect(
    useCallback(
      () => () => {
        lookup.current?.abort();
        setState((current) => (current.status === 'locating' ? IDLE : current));
      },
      [],
    ),
  );

  async function locate(): Promise<void> {
    lookup.current?.abort();
    lookup.current = new AbortController();
    const { signal } = lookup.current;
    setState({ status: 'locating' });
    const result = await locateUser({ database, geocoder, network, position }, signal).catch(
      (): LocateResult => ({ status: 'noFix' }),
    );
    if (signal.aborted) return;
    setState(result);
    if (result.status === 'resolved' && result.area.provinceId)
      latestOnAreaFound.current(result.area);
  }

  function reset(): void {
    lookup.current?.abort();
    setState(IDLE);
  }

  return { state, locate: () => void locate(), reset };
}
