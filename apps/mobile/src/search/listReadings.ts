import type { SqlExecutor } from '../storage/database';
import { assessWords, type Familiarity } from './assessWords';
import { covers, findLabels, type LabelMatch } from './findLabels';
import { findStem } from './findRespacings';
import { removeStopWords, type ParsedQuery } from './parseQuery';
import { planSearch, type SearchPlan } from './planSearch';
import { findBestScore } from './runPlan';
import { isDevanagari } from './splitWords';
import { suggestRewrites, type Correction, type Rewrite } from './suggestRewrites';
import { buildMatchExpression, listTermPatterns } from './terms';

/** The plans for a query's words after `corrections`. */
export type Reading = { plans: SearchPlan[]; corrections: Correction[] };

const MAX_REWRITE_ATTEMPT_COUNT = 3;
const MIN_DOUBTFUL_WORD_LENGTH = 5;

/** A correction replaces words that match something only if it scores this much higher. */
const CORRECTION_MARGIN = 9;

/**
 * Yields `query` as typed and then its corrections. Each is prepared only when the caller asks for
 * it, so a query that matches as typed pays for none.
 */
export async function* listReadings(
  database: SqlExecutor,
  query: ParsedQuery,
): AsyncGenerator<Reading> {
  const { words } = query;
  if (words.length === 0 && !query.phoneDigits) return;
  const [familiarities, labels] = await Promise.all([
    assessWords(database, words),
    findLabels(database, words),
  ]);
  const typedReading = { plans: planSearch(query, familiarities, labels), corrections: [] };

  let typedScore: number | null = null;
  if (!familiarities.includes('unknown')) {
    if (!isDoubtful(words, familiarities, labels)) yield typedReading;
    else typedScore = await findBestScore(database, typedReading.plans);
  }

  const rewrites = await suggestRewrites(database, words, familiarities);
  for (const rewrite of await selectRewrites(database, rewrites)) {
    const plans = planSearch(
      { ...query, words: rewrite.words },
      rewrite.words.map(() => 'word'),
      await findLabels(database, rewrite.words),
    );
    const isBetter =
      typedScore === null ||
      ((await findBestScore(database, plans)) ?? 0) >= typedScore + CORRECTION_MARGIN;
    if (isBetter) yield { plans, corrections: rewrite.corrections };
  }
  if (typedScore !== null) yield typedReading;
}

/**
 * Whether `words` may match by chance only: "pukhara" sounds like one small village, "kaskiko" is
 * the start of Kaskikot, and "ram pur" is two prefixes.
 */
function isDoubtful(words: string[], familiarities: Familiarity[], labels: LabelMatch[]): boolean {
  const hasDoubtfulWord = words.some((word, index) => {
    if (familiarities[index] === 'prefix')
      return index < words.length - 1 && findStem(word) !== null;
    const isLongLatinWord = !isDevanagari(word) && word.length >= MIN_DOUBTFUL_WORD_LENGTH;
    const isCategory = labels.some((label) => label.kind === 'category' && covers(label, index));
    return familiarities[index] === 'sound' && isLongLatinWord && !isCategory;
  });
  const hasSplitAreaName = labels.some(
    ({ kind, isLocality, quality, start, end }) =>
      kind !== 'category' && !isLocality && quality === 'phonetic' && end - start > 1,
  );
  return hasDoubtfulWord || hasSplitAreaName;
}

/** The first few of `rewrites` whose words occur together in some contact. */
async function selectRewrites(database: SqlExecutor, rewrites: Rewrite[]): Promise<Rewrite[]> {
  if (rewrites.length <= 1) return rewrites;
  const expressions = rewrites.map(({ words }) =>
    buildMatchExpression(removeStopWords(words).map(listTermPatterns)),
  );
  const rows = await database.getAll<{ rewriteIndex: number }>(
    `SELECT key AS rewriteIndex FROM json_each(?)
     WHERE EXISTS (SELECT 1 FROM search_index WHERE search_index MATCH value) LIMIT ?`,
    [JSON.stringify(expressions), MAX_REWRITE_ATTEMPT_COUNT],
  );
  // Type words can fail this test and still be planned away, so the likeliest is always tried.
  return rows.length > 0 ? rows.map((row) => rewrites[row.rewriteIndex]) : rewrites.slice(0, 1);
}
