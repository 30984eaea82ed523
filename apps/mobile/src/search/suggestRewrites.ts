import type { SqlExecutor } from '../storage/database';
import type { Familiarity } from './assessWords';
import { findRespacings, type Edit } from './findRespacings';
import { findSimilarWords } from './findSimilarWords';

export type Correction = { typed: string; corrected: string };

/** The words of a query after `corrections`. */
export type Rewrite = { words: string[]; corrections: Correction[] };

const MAX_SUSPECT_COUNT = 3;
const MAX_REWRITE_COUNT = 24;

/** An edit that costs this much more than a word's best edit is not offered. */
const COST_TOLERANCE = 0.9;

/**
 * Other ways to write `words`, most likely first. Every unknown word is edited in each of them;
 * if there is none, each has one edit of a word that may be wrong.
 */
export async function suggestRewrites(
  database: SqlExecutor,
  words: string[],
  familiarities: Familiarity[],
): Promise<Rewrite[]> {
  const indexes = words.map((_, index) => index);
  const unknownIndexes = indexes.filter((index) => familiarities[index] === 'unknown');
  if (unknownIndexes.length > MAX_SUSPECT_COUNT) return [];
  const isLast = (index: number): boolean => index === words.length - 1;
  const suspectIndexes =
    unknownIndexes.length > 0
      ? unknownIndexes
      : indexes
          .filter((index) => mayBeWrong(familiarities[index], isLast(index)))
          .slice(0, MAX_SUSPECT_COUNT);

  const respacings = await findRespacings(database, words, suspectIndexes);
  const editsByWord: Edit[][] = [];
  for (const index of suspectIndexes) {
    const similarWords = await findSimilarWords(database, words[index], isLast(index));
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
 * A word that the data spells so, or that sounds like an area, is never replaced: where Dolpa has
 * no police number, Rolpa's is not the answer. Nor is the start of a word that is being typed.
 */
function mayBeWrong(familiarity: Familiarity, isLast: boolean): boolean {
  return familiarity === 'sound' || (familiarity === 'prefix' && !isLast);
}

/** Extends each of `editSets` with each of one word's `edits`, unless the set has one already. */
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
