import type { LabelMatch } from './findLabels';
import { isStopWord, removeStopWords, type ParsedQuery } from './parseQuery';
import { isNumber } from './splitWords';

/** One reading of a query. */
export type SearchPlan = ParsedQuery & {
  /** The words that a contact must match. */
  requiredWords: string[];
  /** Whether the required words must all be in the contact's own name. */
  isNameOnly: boolean;
  /** When not empty, only these categories are listed. */
  categoryIds: string[];
  /** The areas and categories that the words name. Their contacts rank higher. */
  labels: LabelMatch[];
};

/** The readings of `query`, best first. The first one that matches any contact is used. */
export function planSearch(query: ParsedQuery, labels: LabelMatch[]): SearchPlan[] {
  const { words } = query;
  const generalPlan: SearchPlan = {
    ...query,
    requiredWords: removeStopWords(words),
    isNameOnly: false,
    categoryIds: [],
    labels,
  };
  const wholeLabels = labels.filter((label) => label.quality !== 'partial');
  const areas = wholeLabels.filter((label) => label.kind !== 'category');
  const categories = wholeLabels
    .filter((label) => label.kind === 'category')
    .sort((a, b) => b.end - b.start - (a.end - a.start));
  const category = categories.find((candidate) => isRestAnArea(words, candidate, areas));
  if (!category) return [generalPlan];

  const categoryPlan: SearchPlan = {
    ...generalPlan,
    requiredWords: words.filter((word, index) => !covers(category, index) && !isStopWord(word)),
    categoryIds: categories
      .filter(({ start, end }) => start === category.start && end === category.end)
      .map(({ id }) => id),
    labels: areas.filter((area) => !covers(category, area.start)),
  };
  // "Basantpur Hospital" is a category and an area, but without a hospital there it is a name.
  return [categoryPlan, { ...generalPlan, isNameOnly: true }];
}

function covers(label: LabelMatch, wordIndex: number): boolean {
  return label.start <= wordIndex && wordIndex < label.end;
}

/** Whether every word outside `category` is part of an area, a ward number or a stop word. */
function isRestAnArea(words: string[], category: LabelMatch, areas: LabelMatch[]): boolean {
  return words.every(
    (word, index) =>
      isStopWord(word) ||
      isNumber(word) ||
      [category, ...areas].some((label) => covers(label, index)),
  );
}
