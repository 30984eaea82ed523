import { buildWordKey } from './buildSearchKeys';
import { isNumber, splitWords } from './splitWords';

/**
 * The index holds two terms for each word: its spelling, and its key behind this marker. Stored
 * term lists have a space around every term, so that `instr` can test for a word or a prefix.
 */
const KEY_MARKER = '_';

/** A shorter key is the start of too many unrelated words, so it must match a whole key. */
export const MIN_KEY_PREFIX_LENGTH = 4;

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

/** The ways in which `word` can match. A number matches only itself: ward 1 is not ward 15. */
export function listTermPatterns(word: string): TermPattern[] {
  const wholeWord = { term: word, isPrefix: false, isPhonetic: false };
  if (isNumber(word)) return [wholeWord];
  const wordPrefix = { ...wholeWord, isPrefix: true };
  if (word.length === 1) return [wordPrefix];
  const wholeKey = { term: toKeyTerm(word), isPrefix: false, isPhonetic: true };
  const keyLength = wholeKey.term.length - KEY_MARKER.length;
  if (keyLength === 1) return [wholeWord, wordPrefix];
  if (keyLength < MIN_KEY_PREFIX_LENGTH) return [wholeWord, wholeKey, wordPrefix];
  return [wholeWord, wholeKey, wordPrefix, { ...wholeKey, isPrefix: true }];
}

/** The substring by which a stored term list contains `pattern`. */
export function toSubstring(pattern: TermPattern): string {
  return pattern.isPrefix ? ` ${pattern.term}` : ` ${pattern.term} `;
}

/** The FTS5 expression that requires every one of `words`. */
export function buildMatchExpression(words: string[]): string {
  return words.map(buildWordExpression).join(' AND ');
}

function buildWordExpression(word: string): string {
  const patterns = listTermPatterns(word);
  const alternatives = patterns
    .filter(
      ({ term, isPrefix }) => isPrefix || !patterns.some((p) => p.isPrefix && p.term === term),
    )
    .map(({ term, isPrefix }) => `"${term}"${isPrefix ? '*' : ''}`);
  // Nearly every contact has an alias or a locality that starts with any one letter.
  const columns = word.length === 1 ? '{name label} : ' : '';
  return `${columns}(${alternatives.join(' OR ')})`;
}
