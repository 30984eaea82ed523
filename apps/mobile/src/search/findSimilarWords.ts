import type { SqlExecutor } from '../storage/database';
import { buildWordKey } from './buildSearchKeys';
import { listSingleEdits, measureEditDistances } from './editDistance';
import { isDevanagari } from './splitWords';

/** A vocabulary entry that `typed` may have meant. A lower `cost` is more likely. */
export type SimilarWord = { word: string; cost: number };

type VocabularyRow = { word: string; key: string; useCount: number };

const LATIN_ALPHABET = 'abcdefghijklmnopqrstuvwxyz';
/** The letters that folding leaves in a key. */
const KEY_ALPHABET = 'abcdeghijklmnoprstu';

/** Shorter words are one edit from too many others. */
const MIN_TYPO_LENGTH = 4;
const MIN_PREFIX_TYPO_LENGTH = 5;
const MIN_TWO_TYPOS_LENGTH = 8;
const MAX_TYPO_LENGTH = 30;

/** Added to the number of edits. */
const PREFIX_COST = 0.6;
const OTHER_SCRIPT_COST = 0.3;

/**
 * The vocabulary entries that are one edit from the spelling or the key of `typed`, nearest first,
 * then most used. If there is none and the word `isUnfinished`, those whose start is.
 */
export async function findSimilarWords(
  database: SqlExecutor,
  typed: string,
  isUnfinished: boolean,
): Promise<SimilarWord[]> {
  if (typed.length < MIN_TYPO_LENGTH || typed.length > MAX_TYPO_LENGTH) return [];
  const key = buildWordKey(typed);
  const allowsPrefix = isUnfinished && typed.length >= MIN_PREFIX_TYPO_LENGTH;
  const spellingEdits = isDevanagari(typed) ? [] : listSingleEdits(typed, LATIN_ALPHABET);
  const rows = await database.getAll<VocabularyRow>(
    `SELECT word, words.key, use_count AS useCount FROM json_each(?) CROSS JOIN search_words words
     WHERE word BETWEEN value AND value || ?
     UNION
     SELECT word, words.key, use_count FROM json_each(?) CROSS JOIN search_words words
     WHERE words.key BETWEEN value AND value || ?
     ORDER BY useCount DESC, word`,
    [
      JSON.stringify(spellingEdits),
      allowsPrefix ? '~' : '',
      JSON.stringify(listSingleEdits(key, KEY_ALPHABET)),
      allowsPrefix && key.length > MIN_PREFIX_TYPO_LENGTH ? '~' : '',
    ],
  );
  return rows
    .map((row) => ({ word: row.word, cost: measureCost(typed, key, row, allowsPrefix) }))
    .filter(({ word, cost }) => word !== typed && cost < Infinity)
    .sort((a, b) => a.cost - b.cost);
}

function measureCost(
  typed: string,
  key: string,
  row: VocabularyRow,
  allowsPrefix: boolean,
): number {
  if (isDevanagari(typed) !== isDevanagari(row.word)) {
    // Localities have only a Latin spelling, so Devanagari may be corrected into Latin.
    if (!isDevanagari(typed) || key.length < MIN_PREFIX_TYPO_LENGTH) return Infinity;
    const { toWord } = measureEditDistances(key, row.key);
    return toWord <= 1 ? toWord + OTHER_SCRIPT_COST : Infinity;
  }
  const maxEditCount = typed.length >= MIN_TWO_TYPOS_LENGTH ? 2 : 1;
  const { toWord, toPrefix } = measureEditDistances(typed, row.word.replaceAll(' ', ''));
  if (key === row.key) return Math.min(toWord, 1);
  return Math.min(
    toWord <= maxEditCount ? toWord : Infinity,
    allowsPrefix && toPrefix <= 1 ? toPrefix + PREFIX_COST : Infinity,
  );
}
