import type { SqlExecutor } from '../storage/database';
import { buildPhraseKey } from './buildSearchKeys';
import { isNumber } from './splitWords';

/**
 * Counts one more use of each of `addedWords` and one fewer of each of `removedWords` in
 * `search_words`, from which corrections are drawn. A word that is no longer used is deleted.
 */
export async function updateVocabulary(
  transaction: SqlExecutor,
  addedWords: string[],
  removedWords: string[],
): Promise<void> {
  const deltas = new Map<string, number>();
  for (const word of addedWords) deltas.set(word, (deltas.get(word) ?? 0) + 1);
  for (const word of removedWords) deltas.set(word, (deltas.get(word) ?? 0) - 1);
  const rows = [...deltas]
    .filter(([word, delta]) => delta !== 0 && !isNumber(word))
    .map(([word, delta]) => [word, buildPhraseKey(word.split(' ')), delta]);
  await transaction.run(
    `INSERT INTO search_words SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(?) WHERE TRUE
     ON CONFLICT DO UPDATE SET use_count = use_count + excluded.use_count`,
    [JSON.stringify(rows)],
  );
  await transaction.run(
    'DELETE FROM search_words WHERE word IN (SELECT value FROM json_each(?)) AND use_count = 0',
    [JSON.stringify(removedWords)],
  );
}
