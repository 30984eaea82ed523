import { findAreaTypes } from './areaTypeWords';
import type { Familiarity } from './assessWords';
import { buildSearchKeys, buildWordKey } from './buildSearchKeys';
import { covers, type LabelMatch } from './findLabels';
import { isStopWord, type ParsedQuery } from './parseQuery';
import { isNumber } from './splitWords';
import { listTermPatterns, MIN_KEY_PREFIX_LENGTH, type TermPattern } from './terms';

/** One reading of a query. */
export type SearchPlan = ParsedQuery & {
  /** For each word that a contact must match, the ways in which it can. */
  patternsByWord: TermPattern[][];
  /** Whether those words must all be in the contact's own name. */
  isNameOnly: boolean;
  /** When not empty, only these categories are listed. */
  categoryIds: string[];
  categoryWordCount: number;
  /** The province that the query gives by number. */
  provinceId: string | null;
  /** When not empty, only the districts of these palikas are listed. */
  neighborPalikaIds: string[];
  /** The areas and categories that the words name. Their contacts rank higher. */
  labels: LabelMatch[];
};

/** A word that a contact must match, and its position in the query. */
type Token = { index: number; word: string; patterns: TermPattern[] };

/** Words that are true of most contacts, whether or not their names say so. */
const GENERIC_KEYS = buildSearchKeys('office कार्यालय अफिस service सेवा nepal');

/** The readings of `query`, best first. The first one that matches any contact is used. */
export function planSearch(
  query: ParsedQuery,
  familiarities: Familiarity[],
  labels: LabelMatch[],
): SearchPlan[] {
  const homophones = labels.filter((label) => isChanceHomophone(label, query.words, familiarities));
  const plans = planWords(query, labels, []);
  if (homophones.length === 0) return plans;
  const otherLabels = labels.filter((label) => !homophones.includes(label));
  const homophoneIndexes = homophones.map((label) => label.start);
  return [...planWords(query, otherLabels, homophoneIndexes), ...plans];
}

/** The words at `spellingOnlyIndexes` do not match by key. */
function planWords(
  query: ParsedQuery,
  labels: LabelMatch[],
  spellingOnlyIndexes: number[],
): SearchPlan[] {
  const { words } = query;
  const province = labels.find(
    (label) => label.kind === 'province' && isWhole(label) && isNumber(words[label.end - 1]),
  );
  const tokens = words
    .map((word, index) => {
      const isSpellingOnly = spellingOnlyIndexes.includes(index);
      const patterns = listTermPatterns(word).filter(
        ({ isPhonetic }) => !(isSpellingOnly && isPhonetic),
      );
      return { index, word, patterns };
    })
    .filter(({ word }) => !isStopWord(word) || words.every(isStopWord))
    .filter(({ index }) => !province || !covers(province, index));
  const basePlan: SearchPlan = {
    ...query,
    patternsByWord: [],
    isNameOnly: false,
    categoryIds: [],
    categoryWordCount: 0,
    provinceId: province?.id ?? null,
    neighborPalikaIds: [],
    labels,
  };

  const plans = planTokens(basePlan, tokens);
  // "Kaski district hospital" means the hospitals of Kaski, unless a contact has that very name.
  const bareTokens = removeGenericWords(tokens, labels);
  if (bareTokens.length === 0 || bareTokens.length === tokens.length) return plans;
  return [...plans, ...planTokens(basePlan, bareTokens)];
}

function planTokens(basePlan: SearchPlan, tokens: Token[]): SearchPlan[] {
  const generalPlan = { ...basePlan, patternsByWord: tokens.map((token) => token.patterns) };
  const wholeLabels = basePlan.labels.filter(isWhole);
  const areas = wholeLabels.filter((label) => label.kind !== 'category');
  const categories = wholeLabels
    .filter((label) => label.kind === 'category')
    .filter((label) => tokens.some((token) => covers(label, token.index)))
    .sort((a, b) => b.end - b.start - (a.end - a.start));
  const category = categories.find((candidate) =>
    tokens.every(
      ({ index, word }) =>
        isNumber(word) || [candidate, ...areas].some((label) => covers(label, index)),
    ),
  );
  if (!category) return [generalPlan];

  const categoryPlan: SearchPlan = {
    ...basePlan,
    patternsByWord: tokens
      .filter((token) => !covers(category, token.index))
      .map((token) => narrowToArea(token, areas)),
    categoryIds: categories
      .filter(({ start, end }) => start === category.start && end === category.end)
      .map(({ id }) => id),
    categoryWordCount: category.end - category.start,
    labels: areas.filter((area) => !covers(category, area.start)),
  };
  // "Basantpur Hospital" is a category and an area, but without a hospital there it is a name.
  return [categoryPlan, { ...generalPlan, isNameOnly: true }];
}

/** Whether a word only sounds like a short category name: "bard" starts Bardiya, and is no "ward". */
function isChanceHomophone(
  label: LabelMatch,
  words: string[],
  familiarities: Familiarity[],
): boolean {
  return (
    label.kind === 'category' &&
    label.quality === 'phonetic' &&
    ['word', 'prefix'].includes(familiarities[label.start]) &&
    label.end === label.start + 1 &&
    buildWordKey(words[label.start]).length < MIN_KEY_PREFIX_LENGTH
  );
}

/** An area's exact name is a finished word: "hospital bara" is not about Barahathawa. */
function narrowToArea(token: Token, areas: LabelMatch[]): TermPattern[] {
  const isExactName = areas.some(
    (area) => covers(area, token.index) && area.quality === 'literal' && !area.isLocality,
  );
  const wholePatterns = token.patterns.filter((pattern) => !pattern.isPrefix);
  return isExactName && wholePatterns.length > 0 ? wholePatterns : token.patterns;
}

/** Removes `GENERIC_KEYS`, and the words after an area's name that say what kind of area it is. */
function removeGenericWords(tokens: Token[], labels: LabelMatch[]): Token[] {
  const indexesAfterArea = new Set(
    labels.filter((label) => label.kind !== 'category').map((label) => label.end),
  );
  return tokens.filter(({ index, word }) => {
    const isTypeWord = indexesAfterArea.has(index) && findAreaTypes(word).length > 0;
    if (isTypeWord) indexesAfterArea.add(index + 1);
    return !isTypeWord && !GENERIC_KEYS.includes(buildWordKey(word));
  });
}

function isWhole(label: LabelMatch): boolean {
  return label.quality !== 'partial';
}
