import * as fc from 'fast-check';

import { listSingleEdits, measureEditDistances } from './editDistance';

describe('measureEditDistances', () => {
  it.each([
    ['kaski', 0],
    ['kski', 1],
    ['kaaski', 1],
    ['kasji', 1],
    ['kaksi', 1],
    ['aksik', 2],
  ])('puts %s %i edits from kaski', (typed, expected) => {
    expect(measureEditDistances(typed, 'kaski').toWord).toBe(expected);
  });

  it('does not count the untyped end of a word towards its nearest prefix', () => {
    expect(measureEditDistances('dhluik', 'dhulikhel').toPrefix).toBe(1);
  });
});

describe('listSingleEdits', () => {
  it('lists exactly the strings within one edit', () => {
    const word = fc.stringMatching(/^[abc]{1,4}$/);
    fc.assert(
      fc.property(word, word, (typed, other) => {
        const isListed = listSingleEdits(typed, 'abc').includes(other);

        expect(isListed).toBe(measureEditDistances(typed, other).toWord <= 1);
      }),
      { seed: 2083, numRuns: 1000 },
    );
  });
});
