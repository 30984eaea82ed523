import * as fc from 'fast-check';

import { readSnapshot } from '../../scripts/directoryFile';
import { buildPhraseKey, buildSearchKeys } from './buildSearchKeys';
import { splitWords } from './splitWords';

const PROPERTY_OPTIONS = { seed: 2083, numRuns: 500 };

const anyText = fc.string({ unit: 'binary' });
const latinWord = fc.stringMatching(/^[a-z]{2,12}$/);
const devanagariWord = fc.stringMatching(/^([क-नप-रल-लव-ह][ािीुूेो्]?){1,6}$/);
const devanagariNoise = fc.stringMatching(/^[\u0900-\u097f ]{0,20}$/);

describe('buildSearchKeys', () => {
  it.each([
    ['Pokhara', 'पोखरा'],
    ['Bir', 'वीर'],
    ['damkal', 'दमकल'],
    ['Kathmandu', 'काठमाडौं'],
    ['Lakshmi', 'लक्ष्मी'],
    ['Gyaneshwor', 'ज्ञानेश्वर'],
    ['Singh', 'सिंह'],
    ['Shankar', 'शङ्कर'],
    ['Champadevi', 'चंपादेवी'],
    ['gaupalika', 'गाउँपालिका'],
    ['Laxmi', 'Lakshmi'],
    ['Fidim', 'Phidim'],
    ['Bheem', 'Bhim'],
    ['Boudha', 'Baudha'],
    ['Sindhupalchowk', 'Sindhupalchok'],
    ['Tehrathum', 'Terhathum'],
    ['Pachthar', 'Panchthar'],
    ['Mahotari', 'Mahottari'],
    ['Bīr Hóspital', 'bir hospital'],
    ['B.P. Koirala', 'BP Koirala'],
    ['पाेखरा', 'पोखरा'],
  ])('gives %s and %s the same keys', (first, second) => {
    expect(buildSearchKeys(first)).toEqual(buildSearchKeys(second));
  });

  it.each([
    ['Dolpa', 'Rolpa'],
    ['Bara', 'Parsa'],
    ['Humla', 'Jumla'],
    ['5', '15'],
    ['11', '1'],
  ])('keeps %s and %s apart', (first, second) => {
    expect(buildSearchKeys(first)).not.toEqual(buildSearchKeys(second));
  });

  it('gives each of the 77 districts a key of its own', () => {
    const keys = readSnapshot().districts.map(({ name }) => buildSearchKeys(name).join(' '));

    expect(new Set(keys).size).toBe(77);
  });

  it('gives the two names of nine palikas in ten the same key', () => {
    const { palikas } = readSnapshot();

    const agreeing = palikas.filter(
      ({ name, nameNe }) => buildPhraseKey(splitWords(name)) === buildPhraseKey(splitWords(nameNe)),
    );

    expect(agreeing.length / palikas.length).toBeGreaterThan(0.9);
  });

  it('makes one key of Latin letters or digits for each word of any text', () => {
    fc.assert(
      fc.property(fc.oneof(anyText, devanagariNoise), (text) => {
        expect(buildSearchKeys(text)).toEqual(
          splitWords(text).map(() => expect.stringMatching(/^([a-z]+|[0-9]+)$/)),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('keys each word on its own', () => {
    fc.assert(
      fc.property(fc.array(fc.oneof(latinWord, devanagariWord)), (words) => {
        expect(buildSearchKeys(words.join(', '))).toEqual(words.flatMap(buildSearchKeys));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('ignores case and diacritics', () => {
    fc.assert(
      fc.property(latinWord, (word) => {
        const decorated = word
          .toUpperCase()
          .replace(/[AEIOU]/g, '$&\u0304')
          .normalize('NFC');

        expect(buildSearchKeys(decorated)).toEqual(buildSearchKeys(word));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('ignores zero-width joiners', () => {
    fc.assert(
      fc.property(devanagariWord, (word) => {
        expect(buildSearchKeys([...word].join('\u200d'))).toEqual(buildSearchKeys(word));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('ignores vowel length, ब and व, and श and स in Devanagari', () => {
    fc.assert(
      fc.property(devanagariWord, (word) => {
        const variant = word
          .replaceAll('ी', 'ि')
          .replaceAll('ू', 'ु')
          .replaceAll('व', 'ब')
          .replaceAll('श', 'स');

        expect(buildSearchKeys(variant)).toEqual(buildSearchKeys(word));
      }),
      PROPERTY_OPTIONS,
    );
  });
});
