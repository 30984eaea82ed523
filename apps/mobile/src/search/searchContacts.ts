import { countContacts, listContacts } from '../directory/contacts';
import type { ContactFilter, ContactSummary, Page } from '../directory/types';
import type { SqlExecutor } from '../storage/database';
import { listReadings } from './listReadings';
import { parseQuery } from './parseQuery';
import type { SearchPlan } from './planSearch';
import { runPlan } from './runPlan';
import type { Correction } from './suggestRewrites';
import { widenPlan } from './widenPlan';

export type SearchRequest = { text: string; filter: ContactFilter; page: Page };

export type SearchResult = {
  contacts: ContactSummary[];
  totalCount: number;
  corrections: Correction[];
  /** The palika that the text names has no such contact, so these are from its whole district. */
  isWidened?: true;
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
  let widened: { plan: SearchPlan; corrections: Correction[] } | undefined;
  for await (const { plans, corrections } of listReadings(database, parseQuery(text))) {
    for (const plan of plans) {
      const matches = await runPlan(database, plan, filter, page);
      if (matches) return { ...matches, corrections };
      const widerPlan = widenPlan(plan);
      if (widerPlan) widened ??= { plan: widerPlan, corrections };
    }
  }
  if (widened) {
    const matches = await runPlan(database, widened.plan, filter, page);
    if (matches) return { ...matches, corrections: widened.corrections, isWidened: true };
  }
  return { contacts: [], totalCount: 0, corrections: [] };
}
