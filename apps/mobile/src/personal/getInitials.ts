import { splitGraphemes } from 'unicode-segmenter/grapheme';

/**
 * The first grapheme of `name`'s first word, so a Devanagari syllable or an emoji stays whole. Two
 * Latin words give two letters; two syllables would not fit the circle.
 */
export function getInitials(name: string): string {
  const [first = '', second = ''] = name
    .split(/\s+/)
    .map((word) => word.replace(/^\p{Cf}+/u, ''))
    .filter(Boolean)
    .map((word) => splitGraphemes(word).next().value ?? '');
  return (/^[a-z]{2}$/i.test(first + second) ? first + second : first).toUpperCase();
}
