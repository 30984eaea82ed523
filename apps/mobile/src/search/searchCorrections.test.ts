import { findFirstName, findIds, search } from '../../test/bundledSearch';
import { KASKI } from '../../test/datasetFixture';

describe('corrections', () => {
  it.each([
    ['ambulence', 'ambulence', 'ambulance'],
    ['dhluikhel hospital', 'dhluikhel', 'dhulikhel'],
    ['xhulikhel hospital', 'xhulikhel', 'dhulikhel'],
    ['dhluikh', 'dhluikh', 'dhulikhel'],
    ['pukhara', 'pukhara', 'pokhara'],
    ['ram pur', 'ram pur', 'rampur'],
    ['birhospital', 'birhospital', 'bir hospital'],
    ['धुलिखेर अस्पताल', 'धुलिखेर', 'धुलिखेल'],
  ])('reports a real word for "%s"', async (text, typed, corrected) => {
    expect((await search(text)).corrections).toEqual([{ typed, corrected }]);
  });

  it('corrects two words of one query', async () => {
    expect(await findFirstName('dhluikhel hosptial')).toBe('Dhulikhel Hospital');
  });

  it.each(['embassy', 'aspatal', 'बिर अस्पताल', 'dhulikh'])('leaves "%s" as typed', async (text) => {
    const { totalCount, corrections } = await search(text);

    expect(totalCount).toBeGreaterThan(0);
    expect(corrections).toEqual([]);
  });

  it.each(['pharmacy', 'restaurant', 'hotel', 'school', 'snake'])(
    'finds nothing for "%s", which the directory lacks',
    async (text) => {
      expect(await findIds(text)).toEqual([]);
    },
  );

  it.each(['police dolpa', 'police dolpaa', 'डोल्पा प्रहरी'])(
    'does not offer the police of Rolpa for "%s"',
    async (text) => {
      expect(await findIds(text)).toEqual([]);
    },
  );

  it('makes the same correction when the filter hides every match', async () => {
    const unfiltered = await search('dhluikhel hospital');

    expect(await search('dhluikhel hospital', KASKI)).toEqual({
      contacts: [],
      totalCount: 0,
      corrections: unfiltered.corrections,
    });
  });
});
