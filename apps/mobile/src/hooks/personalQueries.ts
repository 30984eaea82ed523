import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { usePersonalStore } from '../context/PersonalContext';
import type { PersonalContact } from '../personal/personalContact';
import type { PersonalStore } from '../personal/personalStore';

const PERSONAL_QUERY_KEY = ['personalContacts'];

/** A failure stays in the result, so that it never takes the directory's screens down. */
export function usePersonalContacts(): UseQueryResult<PersonalContact[]> {
  const store = usePersonalStore();
  return useQuery({ queryKey: PERSONAL_QUERY_KEY, queryFn: () => store.listContacts() });
}

type Write = (store: PersonalStore) => Promise<void>;

/** Runs a write, and succeeds once every list shows it. */
export function usePersonalWrite(): UseMutationResult<void, Error, Write> {
  const store = usePersonalStore();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (write: Write) => write(store),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: PERSONAL_QUERY_KEY }),
  });
}
