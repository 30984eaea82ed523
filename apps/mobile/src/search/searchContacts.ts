import { countContacts, listContacts } from '../directory/contacts';
import type { ContactFilter, ContactSummary, Page } from '../directory/types';
import type { SqlExecutor } from '../storage/database';
import { listReadings } from './listReadings';
import { parseQuery } from './parseQuery';
import { runPlan } from './runPlan';
import type { Correction } from './suggestRewrites';

export type SearchRequest = { text: string; filter: ContactFilter; page: Page };

export type SearchResult = {
  contacts: ContactSummary[];
  totalCount: number;
  corrections: Correction[];
};

/**
 * Lists a page of the contacts that match `text`, best first; blank text matches all of them. How
 * the text is read and corrected never depends on `filter`, which only hides matches.
 */
export async function searchContacts(
  database: SqlExecutor,
  { text, filter, page }: SearchRequest,
): Promise<SearchResult> {
  if (text.trim() === '') {
    const [contacts, totalCount] = await Promise.all([
      listContacts(database, filter, page),
      countContacts(database, filter),
    ]);
    return { contacts, totalCount, corrections: [] };
  }
  for await (const { plans, corrections } of listReadings(database, parseQuery(text))) {
    for (const plan of plans) {
      const matches = await runPlan(database, plan, filter, page);
      if (matches) return { ...matches, corrections };
    }
  }
  return { contacts: [], totalCount: 0, corrections: [] };
}
