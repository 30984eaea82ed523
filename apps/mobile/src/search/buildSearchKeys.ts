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
  [/(.)n+(?=[bcdgjkpst])/g, '$1'], // nasals: Panchthar, Pachthar
  [/(.)\1+/g, '$1'], // doubled letters: Mahottari, Mahotari
];

/** The phonetic key of one word from `splitWords`. A number is its own key. */
export function buildWordKey(word: string): string {
  if (isNumber(word)) return word;
  const latinWord = isDevanagari(word) ? transliterate(word) : word;
  const key = FOLDING_RULES.reduce((text, [pattern, to]) => text.replace(pattern, to), latinWord);
  return key || word;
}

/** The key of `words` written as one, so that "Solu Dudhakunda" equals "Solududhkunda". */
export function buildPhraseKey(words: string[]): string {
  const latinWords = words.map((word) => (isDevanagari(word) ? transliterate(word) : word));
  return buildWordKey(latinWords.join(''));
}

/** One phonetic key for each word of `text`, the same for its Latin and Devanagari spellings. */
export function buildSearchKeys(text: string): string[] {
  return splitWords(text).map(buildWordKey);
}
