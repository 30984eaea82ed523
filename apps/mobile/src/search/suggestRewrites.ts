import type { SqlExecutor } from '../storage/database';
import { buildPhraseKey, buildWordKey } from './buildSearchKeys';
import { findSimilarWords } from './findSimilarWords';
import { isStopWord } from './parseQuery';
import { isDevanagari, isNumber } from './splitWords';
import { MIN_KEY_PREFIX_LENGTH } from './terms';

export type Correction = { typed: string; corrected: string };

/** The words of a query after `corrections`. */
export type Rewrite = { words: string[]; corrections: Correction[] };

/** Replaces the words from `start` up to but excluding `end` with `text`. */
type Edit = { start: number; end: number; text: string; cost: number };

/** How well the vocabulary knows a typed word. */
type Familiarity = 'known' | 'possible' | 'unknown';

/** Nepali writes these joined to the noun: "kaskiko", "पोखरामा". */
const POSTPOSITION = /(?:ko|ka|ki|ma|bata|tira|haru|को|का|की|मा|बाट|तिर|हरू|हरु)$/;

const RESPACING_COST = 0.5;
const MIN_SPLIT_PART_LENGTH = 3;
const MAX_UNKNOWN_WORD_COUNT = 3;
const MAX_REWRITE_COUNT = 24;

/** An edit that costs this much more than a word's best edit is not offered. */
const COST_TOLERANCE = 0.9;

/** Other ways to write `words`, most likely first, for a query that matched nothing as typed. */
export async function suggestRewrites(database: SqlExecutor, words: string[]): Promise<Rewrite[]> {
  const familiarities = await assessWords(database, words);
  const findIndexes = (familiarity: Familiarity): number[] =>
    words.map((_, index) => index).filter((index) => familiarities[index] === familiarity);
  const unknownIndexes = findIndexes('unknown');
  if (unknownIndexes.length > MAX_UNKNOWN_WORD_COUNT) return [];

  // Every unknown word needs an edit. Without one, a single word that only may be right gets one.
  const suspectIndexes = unknownIndexes.length > 0 ? unknownIndexes : findIndexes('possible');
  const respacings = await findRespacings(database, words, suspectIndexes);
  const editsByWord: Edit[][] = [];
  for (const index of suspectIndexes.slice(0, MAX_UNKNOWN_WORD_COUNT)) {
    const similarWords = await findSimilarWords(database, words[index], index === words.length - 1);
    const edits = [
      ...respacings.filter((edit) => edit.start <= index && index < edit.end),
      ...similarWords.map(({ word, cost }) => ({ start: index, end: index + 1, text: word, cost })),
    ];
    const maxCost = Math.min(...edits.map((edit) => edit.cost)) + COST_TOLERANCE;
    editsByWord.push(edits.filter((edit) => edit.cost <= maxCost));
  }
  const editSets =
    unknownIndexes.length > 0
      ? editsByWord.reduce(combineEdits, [[]])
      : [...new Set([...respacings, ...editsByWord.flat()])].map((edit) => [edit]);
  return keepCheapest(editSets).map((edits) => applyEdits(words, edits));
}

/**
 * A word is known if the data spells it so, or if it sounds like an area or a category. Such a word
 * is never corrected: Dolpa has no police number, and Rolpa's is not the answer.
 */
async function assessWords(database: SqlExecutor, words: string[]): Promise<Familiarity[]> {
  const probes = words.map((word) => {
    const key = buildWordKey(word);
    return { word, key, lastKey: key.length >= MIN_KEY_PREFIX_LENGTH ? `${key}~` : key };
  });
  const rows = await database.getAll<{ familiarity: Familiarity }>(
    `SELECT CASE
       WHEN EXISTS (SELECT 1 FROM search_words WHERE word = value ->> 'word')
         OR EXISTS (SELECT 1 FROM search_phrases WHERE key = value ->> 'key'
                    AND NOT is_locality AND NOT instr(phrase, ' ')) THEN 'known'
       WHEN EXISTS (SELECT 1 FROM search_words WHERE NOT instr(word, ' ')
                    AND word BETWEEN value ->> 'word' AND (value ->> 'word') || char(0xFFFF))
         OR EXISTS (SELECT 1 FROM search_words WHERE NOT instr(word, ' ')
                    AND key BETWEEN value ->> 'key' AND value ->> 'lastKey') THEN 'possible'
       ELSE 'unknown' END AS familiarity
     FROM json_each(?)`,
    [JSON.stringify(probes)],
  );
  return words.map((word, index) =>
    isNumber(word) || isStopWord(word) ? 'known' : rows[index].familiarity,
  );
}

/** Edits that join two words, split one or drop its postposition, where that gives real words. */
async function findRespacings(
  database: SqlExecutor,
  words: string[],
  suspectIndexes: number[],
): Promise<Edit[]> {
  const joins = words.slice(1).map((word, start) => ({
    start,
    end: start + 2,
    keys: [buildPhraseKey([words[start], word])],
  }));
  const stems = suspectIndexes
    .filter((start) => words[start].replace(POSTPOSITION, '').length >= MIN_SPLIT_PART_LENGTH)
    .filter((start) => POSTPOSITION.test(words[start]))
    .map((start) => ({
      start,
      end: start + 1,
      keys: [buildWordKey(words[start].replace(POSTPOSITION, ''))],
    }));
  const candidates = [...joins, ...stems];
  const splits = suspectIndexes.flatMap((start) =>
    listSplits(words[start]).map((parts) => ({ start, parts })),
  );
  const rows = await database.getAll<{ word: string; key: string }>(
    `SELECT word, key FROM search_words
     WHERE key IN (SELECT value FROM json_each(?)) OR word IN (SELECT value FROM json_each(?))
     ORDER BY use_count DESC, word`,
    [
      JSON.stringify(candidates.flatMap(({ keys }) => keys)),
      JSON.stringify(splits.flatMap(({ parts }) => parts)),
    ],
  );
  const edits: Edit[] = [];
  for (const { start, end, keys } of candidates) {
    const typed = words.slice(start, end).join(' ');
    const matches = rows.filter((row) => row.key === keys[0] && row.word !== typed);
    const match =
      matches.find((row) => typed.replace(' ', '').startsWith(row.word)) ??
      matches.find((row) => isDevanagari(row.word) === isDevanagari(typed)) ??
      matches[0];
    if (match) edits.push({ start, end, text: match.word, cost: RESPACING_COST });
  }
  for (const { start, parts } of splits) {
    if (parts.every((part) => rows.some((row) => row.word === part))) {
      edits.push({ start, end: start + 1, text: parts.join(' '), cost: 1.2 });
    }
  }
  return edits;
}

function listSplits(word: string): string[][] {
  const splits: string[][] = [];
  for (let index = MIN_SPLIT_PART_LENGTH; index <= word.length - MIN_SPLIT_PART_LENGTH; index++) {
    splits.push([word.slice(0, index), word.slice(index)]);
  }
  return splits;
}

/** Extends each of `editSets` with each of one word's `edits`, unless the set has it already. */
function combineEdits(editSets: Edit[][], edits: Edit[]): Edit[][] {
  const extendSet = (editSet: Edit[]): Edit[][] =>
    edits.some((edit) => editSet.includes(edit))
      ? [editSet]
      : edits
          .filter((edit) => editSet.every((earlier) => earlier.end <= edit.start))
          .map((edit) => [...editSet, edit]);
  return keepCheapest(editSets.flatMap(extendSet));
}

function keepCheapest(editSets: Edit[][]): Edit[][] {
  const sumCosts = (edits: Edit[]): number => edits.reduce((sum, edit) => sum + edit.cost, 0);
  return editSets.sort((a, b) => sumCosts(a) - sumCosts(b)).slice(0, MAX_REWRITE_COUNT);
}

function applyEdits(words: string[], edits: Edit[]): Rewrite {
  return {
    words: words.flatMap((word, index) => {
      const edit = edits.find(({ start, end }) => start <= index && index < end);
      if (!edit) return [word];
      return index === edit.start ? edit.text.split(' ') : [];
    }),
    corrections: edits.map((edit) => ({
      typed: words.slice(edit.start, edit.end).join(' '),
      corrected: edit.text,
    })),
  };
}
