import {
  createContext,
  useEffect,
  useMemo,
  type PropsWithChildren,
  type ReactElement,
} from 'react';

import { createPersonalStore, type PersonalStore } from '../personal/personalStore';
import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';

const PersonalContext = createContext<PersonalStore | null>(null);

export function PersonalProvider({ children }: PropsWithChildren): ReactElement {
  const { databases, photos } = useServices();
  const store = useMemo(() => createPersonalStore(databases, photos), [databases, photos]);
  useEffect(() => () => void store.close(), [store]);
  return <PersonalContext value={store}>{children}</PersonalContext>;
}

export function usePersonalStore(): PersonalStore {
  return useRequiredContext(PersonalContext, 'PersonalProvider');
}
