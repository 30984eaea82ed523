import * as fc from 'fast-check';

import { toNepaliDigits } from '../phone/digits';
import { MAX_QUERY_LENGTH, MAX_WORD_COUNT, parseQuery, removeStopWords } from './parseQuery';

const PROPERTY_OPTIONS = { seed: 2083, numRuns: 500 };

const anyText = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 200 }),
  fc.string({ unit: fc.constantFrom(...'ab "*%:^(+-.09५कि्\0', '\ud800'), maxLength: 200 }),
);

describe('parseQuery', () => {
  it('splits words at punctuation and between letters and digits', () => {
    expect(parseQuery('Pokhara-5, Ward12').words).toEqual(['pokhara', '5', 'ward', '12']);
  });

  it('reads a short number beside words as a ward number', () => {
    expect(parseQuery('वडा ०५')).toEqual({ words: ['वडा', '5'], phoneDigits: null });
  });

  it('reads a longer number beside words as a phone', () => {
    expect(parseQuery('police 100')).toEqual({ words: ['police'], phoneDigits: '100' });
  });

  it('drops the stop words around a phone', () => {
    expect(parseQuery('call 100')).toEqual({ words: [], phoneDigits: '100' });
  });

  it.each([
    '+977 61-000000',
    '+97761000000',
    '00977-61-000000',
    '977 61 000000',
    '(+977) 61000000',
  ])('removes the country code of %s', (text) => {
    expect(parseQuery(text).phoneDigits).toBe('61000000');
  });

  it('keeps the 977 that starts a ten-digit mobile', () => {
    expect(parseQuery('9770000000').phoneDigits).toBe('9770000000');
  });

  it('finds nothing to search for in emoji and punctuation', () => {
    expect(parseQuery('🚑 *%"')).toEqual({ words: [], phoneDigits: null });
  });

  it('gives only a few words of letters or digits, and a phone of digits, for any text', () => {
    fc.assert(
      fc.property(anyText, (text) => {
        const { words, phoneDigits } = parseQuery(text);

        expect(words.length).toBeLessThanOrEqual(MAX_WORD_COUNT);
        expect(words.filter((word) => !/^[a-z0-9\u0900-\u097f]+$/.test(word))).toEqual([]);
        expect(phoneDigits ?? '0').toMatch(/^[0-9]+$/);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('ignores whatever follows MAX_QUERY_LENGTH', () => {
    fc.assert(
      fc.property(anyText, anyText, (text, rest) => {
        const fullText = text.padEnd(MAX_QUERY_LENGTH);

        expect(parseQuery(fullText + rest)).toEqual(parseQuery(fullText));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('reads a number alike with any separator and in either digits', () => {
    const groups = fc.array(fc.stringMatching(/^[1-8]{1,4}$/), { minLength: 1, maxLength: 4 });
    fc.assert(
      fc.property(groups, fc.constantFrom('', ' ', '-', '.'), (digitGroups, separator) => {
        const text = toNepaliDigits(digitGroups.join(separator));

        expect(parseQuery(text)).toEqual({ words: [], phoneDigits: digitGroups.join('') });
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('removeStopWords', () => {
  it('keeps the words that say what to look for', () => {
    expect(removeStopWords(['police', 'near', 'me'])).toEqual(['police']);
  });

  it('keeps stop words that are the whole query', () => {
    expect(removeStopWords(['ka'])).toEqual(['ka']);
  });
});
