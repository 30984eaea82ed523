import { countContacts, listContacts } from '../directory/contacts';
import type { ContactFilter, ContactSummary, Page } from '../directory/types';
import type { SqlExecutor } from '../storage/database';
import { findLabels } from './findLabels';
import { parseQuery, removeStopWords, type ParsedQuery } from './parseQuery';
import { planSearch } from './planSearch';
import { countMatches, listMatches } from './runPlan';
import { suggestRewrites, type Correction, type Rewrite } from './suggestRewrites';
import { buildMatchExpression } from './terms';

export type SearchRequest = { text: string; filter: ContactFilter; page: Page };

export type SearchResult = {
  contacts: ContactSummary[];
  totalCount: number;
  corrections: Correction[];
};

type Matches = Omit<SearchResult, 'corrections'>;

const MAX_REWRITE_ATTEMPT_COUNT = 3;

/**
 * Lists a page of the contacts that match `text`, best first; blank text matches all of them. How
 * the text is read and corrected never depends on `filter`, which only hides matches.
 */
export async function searchContacts(
  database: SqlExecutor,
  request: SearchRequest,
): Promise<SearchResult> {
  const { text, filter, page } = request;
  if (text.trim() === '') {
    return {
      contacts: await listContacts(database, filter, page),
      totalCount: await countContacts(database, filter),
      corrections: [],
    };
  }
  const query = parseQuery(text);
  if (query.words.length === 0 && !query.phoneDigits) return createEmptyResult();

  const matches = await findMatches(database, query, request);
  if (matches) return { ...matches, corrections: [] };
  if (query.words.length === 0) return createEmptyResult();

  const rewrites = await selectRewrites(database, await suggestRewrites(database, query.words));
  for (const { words, corrections } of rewrites) {
    const correctedMatches = await findMatches(database, { ...query, words }, request);
    if (correctedMatches) return { ...correctedMatches, corrections };
  }
  return createEmptyResult();
}

function createEmptyResult(): SearchResult {
  return { contacts: [], totalCount: 0, corrections: [] };
}

/** Returns null if `query` matches no contact even without the filter. */
async function findMatches(
  database: SqlExecutor,
  query: ParsedQuery,
  { filter, page }: SearchRequest,
): Promise<Matches | null> {
  for (const plan of planSearch(query, await findLabels(database, query.words))) {
    const { totalCount, unfilteredCount } = await countMatches(database, plan, filter);
    if (unfilteredCount === 0) continue;
    const contacts =
      totalCount > page.offset ? await listMatches(database, plan, filter, page) : [];
    return { contacts, totalCount };
  }
  return null;
}

/** The first few of `rewrites` whose words occur together in some contact. */
async function selectRewrites(database: SqlExecutor, rewrites: Rewrite[]): Promise<Rewrite[]> {
  if (rewrites.length <= 1) return rewrites;
  const expressions = rewrites.map(({ words }) => buildMatchExpression(removeStopWords(words)));
  const rows = await database.getAll<{ rewriteIndex: number }>(
    `SELECT key AS rewriteIndex FROM json_each(?)
     WHERE EXISTS (SELECT 1 FROM search_index WHERE search_index MATCH value) LIMIT ?`,
    [JSON.stringify(expressions), MAX_REWRITE_ATTEMPT_COUNT],
  );
  return rows.map((row) => rewrites[row.rewriteIndex]);
}
