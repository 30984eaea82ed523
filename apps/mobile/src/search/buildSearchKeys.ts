import { isDevanagari, isNumber, splitWords } from './splitWords';
import { transliterate } from './transliterate';

/**
 * What Nepali spelling varies freely, folded in this order. The bundled index holds the results,
 * so a change here needs a new `DIRECTORY_SCHEMA_VERSION`.
 */
const FOLDING_RULES: [RegExp, string][] = [
  [/c(?=[eiy])/g, 's'], // city, siti
  [/c(?!c?h)|q/g, 'k'], // clinic, klinik
  [/x/g, 'ks'], // Laxmi, Lakshmi
  [/z/g, 'j'], // bazar, bajar
  [/f/g, 'p'], // Fidim, Phidim
  [/ee|y/g, 'i'], // Bheem, Bhim; Byas, Bias
  [/oo|ou/g, 'u'], // Noor, Nur; Boudha, Baudha
  [/ow(?![aeiou])/g, 'o'], // chowk, chok
  [/(sh?)[bvw]o/g, '$1wa'], // Baneshwor, Baneshwar
  [/[vw]/g, 'b'], // Vir, Bir; wada, bada
  [/aun$/g, 'au'], // gaun, gau
  [/(.)h(?![aeiou])/g, '$1'], // Tehrathum, Terhathum
  [/(.)a+/g, '$1'], // the inherent a and its length: Damakal, Damkal
  [/([^aeiou])h+/g, '$1'], // aspiration and sh: Pokhara, Pokara; Koshi, Kosi
  [/(.)(?:n+(?=[bcdgjkpst])|m+(?=[bp]))/g, '$1'], // nasals: Panchthar, Pachthar; Champ, Chap
  [/(.)\1+/g, '$1'], // doubled letters: Mahottari, Mahotari
];

/** Folding is slow without a JIT, and both queries and contacts repeat their words. */
const keysByWord = new Map<string, string>();
const MAX_CACHED_KEY_COUNT = 2000;

/** The phonetic key of one word from `splitWords`. A number is its own key. */
export function buildWordKey(word: string): string {
  const cachedKey = keysByWord.get(word);
  if (cachedKey !== undefined) return cachedKey;
  if (keysByWord.size >= MAX_CACHED_KEY_COUNT) keysByWord.clear();
  const key = isNumber(word) ? word : foldSpelling(toLatin(word));
  keysByWord.set(word, key);
  return key;
}

/** The key of `words` written as one, so that "Solu Dudhakunda" equals "Solududhkunda". */
export function buildPhraseKey(words: string[]): string {
  return buildWordKey(words.length === 1 ? words[0] : words.map(toLatin).join(''));
}

/** One phonetic key for each word of `text`, the same for its Latin and Devanagari spellings. */
export function buildSearchKeys(text: string): string[] {
  return splitWords(text).map(buildWordKey);
}

function toLatin(word: string): string {
  return isDevanagari(word) ? transliterate(word) : word;
}

function foldSpelling(word: string): string {
  return FOLDING_RULES.reduce((text, [pattern, to]) => text.replace(pattern, to), word);
}
