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
const MIN_PREFIX_TYPO_LENGTH = 6;
const MIN_LONG_KEY_LENGTH = 5;
const MAX_TYPO_LENGTH = 30;

/** A spelling whose key is one edit away may itself differ in one of this many letters. */
const LETTERS_PER_EDIT = 3;

/** One typo costs 1. */
const OTHER_SCRIPT_COST = 1.3;
const VARIANT_COST = 1.4;
const PREFIX_COST = 0.8;

/**
 * The vocabulary entries that are one edit from the spelling or the key of `typed`, nearest first,
 * then most used. If the word `isUnfinished`, an entry's start is enough.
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
      allowsPrefix && key.length > MIN_LONG_KEY_LENGTH ? '~' : '',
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
    const isNear = isDevanagari(typed) && key.length >= MIN_LONG_KEY_LENGTH && isKeyNear(key, row);
    return isNear ? OTHER_SCRIPT_COST : Infinity;
  }
  const spelling = row.word.replaceAll(' ', '');
  const { toWord, toPrefix } = measureEditDistances(typed, spelling);
  if (toWord <= 1 || key === row.key) return Math.min(toWord, 1);
  if (allowsPrefix && toPrefix <= 1) return toPrefix + PREFIX_COST;
  if (!isKeyNear(key, row)) return Infinity;
  const editCount = Math.min(toWord, measureEditDistances(shortenVowels(typed), spelling).toWord);
  const isVariant = editCount * LETTERS_PER_EDIT <= typed.length;
  return isVariant ? VARIANT_COST + editCount / typed.length : Infinity;
}

function isKeyNear(key: string, row: VocabularyRow): boolean {
  return key[0] === row.key[0] && measureEditDistances(key, row.key).toWord <= 1;
}

/** A long vowel is one choice of spelling, not two typos. */
function shortenVowels(word: string): string {
  return word.replaceAll('aa', 'a').replaceAll('ee', 'i').replaceAll('oo', 'u');
}
