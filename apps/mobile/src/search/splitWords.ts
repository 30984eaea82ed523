import { toLatinDigits } from '../phone/digits';

/** Latin diacritics, the Devanagari nukta, apostrophes, soft hyphens and zero-width joiners. */
const IGNORED_CHARACTERS = /[\u0300-\u036f\u093c'’\u00ad\u200c\u200d]/g;

/** What separates initials, as in "B.P. Koirala" and "B P Koirala". */
const INITIAL_SEPARATOR = /\b([a-z])[. ]+(?=[a-z]\b)/g;

/** A run of digits, of Latin letters, or of Devanagari that starts with a letter. */
const WORD = /[0-9]+|[a-z]+|[\u0904-\u0939][\u0901-\u0939\u093e-\u094d]*/g;

/** Splits `text` into lower-case words in their own script, with Latin digits. */
export function splitWords(text: string): string[] {
  const normalizedText = toLatinDigits(text.normalize('NFKD').toLowerCase())
    .replace(IGNORED_CHARACTERS, '')
    .replace(INITIAL_SEPARATOR, '$1')
    // Legacy keyboards compose these three vowels from two characters that look like one.
    .replace(/अा/g, 'आ')
    .replace(/ाे/g, 'ो')
    .replace(/ाै/g, 'ौ');
  return normalizedText.match(WORD) ?? [];
}

export function isNumber(word: string): boolean {
  return /^[0-9]/.test(word);
}

export function isDevanagari(word: string): boolean {
  return word >= '\u0900';
}
