import type { BilingualName } from '../directory/types';
import { buildSearchKeys } from './buildSearchKeys';

/** Keeps the categories whose names, in either script, start with every word of `text`. */
export function filterCategories<Item extends BilingualName>(
  categories: Item[],
  text: string,
): Item[] {
  const queryKeys = buildSearchKeys(text);
  return categories.filter(({ name, nameNe }) => {
    const nameKeys = buildSearchKeys(`${name} ${nameNe ?? ''}`);
    return queryKeys.every((queryKey) => nameKeys.some((key) => key.startsWith(queryKey)));
  });
}
