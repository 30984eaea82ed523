import type { SqlExecutor } from '../storage/database';
import { buildWordKey } from './buildSearchKeys';
import { isStopWord } from './parseQuery';
import { isNumber } from './splitWords';
import { MIN_KEY_PREFIX_LENGTH } from './terms';

/**
 * How closely the data knows a typed word, closest first: spelled so, as the start of a spelling,
 * as the sound of an area's name, as the sound of any word, or not at all.
 */
export type Familiarity = 'word' | 'prefix' | 'area' | 'sound' | 'unknown';

/** A shorter key equals some area's by chance. */
const MIN_AREA_KEY_LENGTH = 3;

export async function assessWords(database: SqlExecutor, words: string[]): Promise<Familiarity[]> {
  if (words.length === 0) return [];
  const probes = words.map((word) => {
    const key = buildWordKey(word);
    return [word, key, key.length >= MIN_KEY_PREFIX_LENGTH ? `${key}~` : key];
  });
  const rows = await database.getAll<{ familiarity: Familiarity }>(
    `SELECT CASE
       WHEN EXISTS (SELECT 1 FROM search_words WHERE word = typed) THEN 'word'
       WHEN EXISTS (SELECT 1 FROM search_words WHERE word BETWEEN typed AND typed || char(0xFFFD))
         THEN 'prefix'
       WHEN EXISTS (SELECT 1 FROM search_phrases
                    WHERE key = typed_key AND length(key) >= ${MIN_AREA_KEY_LENGTH}
                      AND kind <> 'category' AND NOT is_locality AND NOT instr(phrase, ' ')) THEN 'area'
       WHEN EXISTS (SELECT 1 FROM search_words
                    WHERE key BETWEEN typed_key AND last_key AND NOT instr(word, ' ')) THEN 'sound'
       ELSE 'unknown' END AS familiarity
     FROM (SELECT value ->> 0 AS typed, value ->> 1 AS typed_key, value ->> 2 AS last_key
           FROM json_each(?))`,
    [JSON.stringify(probes)],
  );
  return words.map((word, index) =>
    isNumber(word) || isStopWord(word) ? 'word' : rows[index].familiarity,
  );
}
