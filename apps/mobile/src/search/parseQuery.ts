import { toLatinDigits } from '../phone/digits';
import { isNumber, splitWords } from './splitWords';

/** Search reads this many UTF-16 code units of the text and ignores the rest. */
export const MAX_QUERY_LENGTH = 100;

/** Bounds the size of the SQL statements. Later words are ignored. */
export const MAX_WORD_COUNT = 12;

export type ParsedQuery = {
  /** The words from `splitWords` in typed order, without the phone number. */
  words: string[];
  /** The digits of a whole or partial phone number, without the country code. */
  phoneDigits: string | null;
};

/** Words that people put around what they look for. A contact need not contain them. */
const STOP_WORDS = new Set(
  splitWords(`
    a an and at call contact find for i in list me my near nearby nearest need no num number numbers
    of phone please the to st nd rd th ko ka ki ma bhayeko najik najikko nambar
    को का की मा र भएको नजिक नजिकको नजिकैको नं न नम्बर फोन सम्पर्क`),
);

/** Digits with the separators that phone numbers are written with. */
const DIGIT_GROUPS = /\+?\(?[0-9]+(?:[\s().\-–]+[0-9]+)*/g;

/** 977 is the country code after + or 00, before a separator, or before a whole number. */
const COUNTRY_CODE = /^\+?\(?(?:00\s*)?977(?=\D|[0-9]{8})|^(?:\+\(?|00\s*)977/;

/** Beside words, a shorter number is a ward number. */
const MIN_PHONE_DIGIT_COUNT = 3;

export function parseQuery(text: string): ParsedQuery {
  const query = toLatinDigits(text.slice(0, MAX_QUERY_LENGTH).normalize('NFKD'));
  const hasLetters = !splitWords(query).every(isNumber);
  const phoneText = query
    .match(DIGIT_GROUPS)
    ?.find((groups) => !hasLetters || keepDigits(groups).length >= MIN_PHONE_DIGIT_COUNT);
  const words = splitQueryWords(phoneText ? query.replace(phoneText, ' ') : query);
  const phoneDigits = keepDigits(phoneText?.replace(COUNTRY_CODE, '') ?? '') || null;
  return { words: phoneDigits && words.every(isStopWord) ? [] : words, phoneDigits };
}

/** The words of `text` within the limits. A number loses its leading zeros: ward 05 is ward 5. */
export function splitQueryWords(text: string): string[] {
  return splitWords(text.slice(0, MAX_QUERY_LENGTH))
    .slice(0, MAX_WORD_COUNT)
    .map((word) => word.replace(/^0+(?=[0-9])/, ''));
}

export function isStopWord(word: string): boolean {
  return STOP_WORDS.has(word);
}

/** `words` without stop words, unless they are all it has: "ka" may be the start of "Kaski". */
export function removeStopWords(words: string[]): string[] {
  return words.every(isStopWord) ? words : words.filter((word) => !isStopWord(word));
}

function keepDigits(text: string): string {
  return text.replace(/\D/g, '');
}
