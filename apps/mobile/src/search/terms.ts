import { buildWordKey } from './buildSearchKeys';
import { isNumber, splitWords } from './splitWords';

/**
 * The index holds two terms for each word: its spelling, and its key behind this marker. Stored
 * term lists have a space around every term, so that `instr` can test for a word or a prefix.
 */
const KEY_MARKER = '_';

/** A shorter key is the start of too many unrelated words, so it must match a whole key. */
export const MIN_KEY_PREFIX_LENGTH = 4;

/** Nearly every contact has an alias or a locality that starts with a shorter prefix. */
const MIN_ALIAS_PREFIX_LENGTH = 3;

/** One way in which a typed word can match a term of the index. */
export type TermPattern = { term: string; isPrefix: boolean; isPhonetic: boolean };

export function toKeyTerm(word: string): string {
  return KEY_MARKER + buildWordKey(word);
}

/** The distinct terms of `texts`, as a stored term list. */
export function buildTermList(texts: string[]): string {
  const words = [...new Set(texts.flatMap(splitWords))];
  return ` ${[...new Set([...words, ...words.map(toKeyTerm)])].join(' ')} `;
}

/** A term list that keeps the word order of each name, with a bar at both its ends. */
export function buildNameTermList(names: string[]): string {
  const phrases = names.map(splitWords).flatMap((words) => [words, words.map(toKeyTerm)]);
  return `| ${phrases.map((terms) => terms.join(' ')).join(' | ')} |`;
}

/** The spellings in a stored term list, without its keys. */
export function listSpellings(termList: string): string[] {
  return termList
    .split(' ')
    .filter((term) => term !== '' && term !== '|' && term[0] !== KEY_MARKER);
}

/** The ways in which `word` can match, closest first. A number matches only itself: 1 is not 15. */
export function listTermPatterns(word: string): TermPattern[] {
  const wholeWord = { term: word, isPrefix: false, isPhonetic: false };
  if (isNumber(word)) return [wholeWord];
  const wordPrefix = { ...wholeWord, isPrefix: true };
  if (word.length === 1) return [wordPrefix];
  const wholeKey = { term: toKeyTerm(word), isPrefix: false, isPhonetic: true };
  const keyLength = wholeKey.term.length - KEY_MARKER.length;
  if (keyLength === 1 && word.length === 2) return [wholeWord, wordPrefix];
  if (keyLength < MIN_KEY_PREFIX_LENGTH) return [wholeWord, wordPrefix, wholeKey];
  return [wholeWord, wordPrefix, wholeKey, { ...wholeKey, isPrefix: true }];
}

/** The substring by which a stored term list contains `pattern`. */
export function toSubstring(pattern: TermPattern): string {
  return pattern.isPrefix ? ` ${pattern.term}` : ` ${pattern.term} `;
}

/** The FTS5 expression that requires one pattern of each word. Terms never contain a quote. */
export function buildMatchExpression(patternsByWord: TermPattern[][]): string {
  return patternsByWord.map(buildWordExpression).join(' AND ');
}

function buildWordExpression(patterns: TermPattern[]): string {
  const prefixes = patterns.filter(({ isPrefix }) => isPrefix).map(({ term }) => term);
  const alternatives = patterns
    .filter(({ term, isPrefix }) => isPrefix || !prefixes.includes(term))
    .map(({ term, isPrefix }) => `"${term}"${isPrefix ? '*' : ''}`);
  const columns = prefixes[0]?.length < MIN_ALIAS_PREFIX_LENGTH ? '{name label} : ' : '';
  return `${columns}(${alternatives.join(' OR ')})`;
}
