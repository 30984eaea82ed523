import type { SqlExecutor } from '../storage/database';
import { buildPhraseKey } from './buildSearchKeys';
import { isDevanagari, isNumber } from './splitWords';

/** Replaces the typed words from `start` up to but excluding `end` with `text`. */
export type Edit = { start: number; end: number; text: string; cost: number };

/** Typed words that, written as `spelling`, may be one vocabulary entry. */
type Respelling = { start: number; end: number; spelling: string; key: string };

/** Nepali writes these joined to the noun: "kaskiko", "पोखरामा". */
const POSTPOSITION = /(?:ko|ka|ki|ma|bata|tira|haru|को|का|की|मा|बाट|तिर|हरू|हरु)$/;

const MIN_PART_LENGTH = 3;

/** One typo costs 1. Two short words inside a longer one are often chance, so a split costs more. */
const RESPELLING_COST = 0.5;
const SPLIT_COST = 1.2;

/** `word` without its postposition, or null if it has none. */
export function findStem(word: string): string | null {
  const stem = word.replace(POSTPOSITION, '');
  return stem !== word && stem.length >= MIN_PART_LENGTH ? stem : null;
}

/**
 * The edits that give real words by joining two of `words`, or by splitting or removing the
 * postposition of one at `suspectIndexes`.
 */
export async function findRespacings(
  database: SqlExecutor,
  words: string[],
  suspectIndexes: number[],
): Promise<Edit[]> {
  const respellings = listRespellings(words, suspectIndexes);
  const splits = suspectIndexes.flatMap((start) =>
    listSplits(words[start]).map((parts) => ({ start, parts })),
  );
  const entries = await database.getAll<{ word: string; key: string }>(
    `SELECT word, key FROM search_words
     WHERE key IN (SELECT value FROM json_each(?)) OR word IN (SELECT value FROM json_each(?))
     ORDER BY use_count DESC, word`,
    [
      JSON.stringify(respellings.map(({ key }) => key)),
      JSON.stringify(splits.flatMap(({ parts }) => parts)),
    ],
  );

  const respellingEdits = respellings.flatMap(({ start, end, spelling, key }) => {
    const matches = entries.filter((entry) => entry.key === key).map((entry) => entry.word);
    const text =
      matches.find((word) => word === spelling) ??
      matches.find((word) => isDevanagari(word) === isDevanagari(spelling)) ??
      matches[0];
    const isNew = text !== undefined && text !== words.slice(start, end).join(' ');
    return isNew ? { start, end, text, cost: RESPELLING_COST } : [];
  });
  const splitEdits = splits
    .filter(({ parts }) => parts.every((part) => entries.some(({ word }) => word === part)))
    .map(({ start, parts }) => ({
      start,
      end: start + 1,
      text: parts.join(' '),
      cost: SPLIT_COST,
    }));
  return [...respellingEdits, ...splitEdits];
}

function listRespellings(words: string[], suspectIndexes: number[]): Respelling[] {
  const respellings: Respelling[] = [];
  const addRespelling = (start: number, parts: string[]): void => {
    const end = start + parts.length;
    respellings.push({ start, end, spelling: parts.join(''), key: buildPhraseKey(parts) });
  };
  for (let start = 0; start < words.length; start++) {
    const pair = words.slice(start, start + 2);
    if (pair.length === 2 && !pair.some(isNumber)) addRespelling(start, pair);
    const stem = suspectIndexes.includes(start) ? findStem(words[start]) : null;
    if (stem) addRespelling(start, [stem]);
  }
  return respellings;
}

function listSplits(word: string): string[][] {
  const splits: string[][] = [];
  for (let index = MIN_PART_LENGTH; index <= word.length - MIN_PART_LENGTH; index++) {
    splits.push([word.slice(0, index), word.slice(index)]);
  }
  return splits;
}
