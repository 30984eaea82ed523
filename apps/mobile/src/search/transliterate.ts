/** Each Latin spelling and its Devanagari characters, as road signs in Nepal romanise them. */
// prettier-ignore
const SPELLINGS: Record<string, string> = {
  a: 'ऄअआा', i: 'इईिी', u: 'उऊुू', ri: 'ऋृ', e: 'एेऍऎॅॆ', ai: 'ऐै', o: 'ओोऑऒॉॊ', au: 'औौ',
  k: 'क', kh: 'ख', g: 'ग', gh: 'घ', ng: 'ङ', ch: 'च', chh: 'छ', j: 'ज', jh: 'झ',
  t: 'टत', th: 'ठथ', d: 'डद', dh: 'ढध', n: 'ञणनंँ', p: 'प', ph: 'फ', b: 'ब', bh: 'भ', m: 'म',
  y: 'य', r: 'र', l: 'लळऌ', v: 'व', sh: 'शष', s: 'स', h: 'ह',
};

const LATIN_BY_CHARACTER = new Map(
  Object.entries(SPELLINGS).flatMap(([latin, characters]) =>
    [...characters].map((character) => [character, latin] as const),
  ),
);

/** Sequences that are not pronounced letter by letter, respelled as they sound. */
const RESPELLINGS: [RegExp, string][] = [
  [/ज्ञ/g, 'ग्य'], // ज्ञान gyan
  [/ंह/g, 'ङ्ह'], // सिंह singh
  [/ङ्(?=[क-घ])/g, 'न्'], // शङ्कर shankar
  [/[ंँ]$/, ''], // काठमाडौं kathmadau
];

/** A consonant that no vowel sign or virama follows carries the inherent a. */
const BARE_CONSONANT = /[क-ह](?![\u093e-\u094d])/g;

/** Romanises one Devanagari word from `splitWords`. */
export function transliterate(word: string): string {
  return RESPELLINGS.reduce((text, [pattern, sound]) => text.replace(pattern, sound), word)
    .replace(BARE_CONSONANT, '$&a')
    .replace(/[^a-z]/g, (character) => LATIN_BY_CHARACTER.get(character) ?? '');
}
