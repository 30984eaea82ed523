import * as fc from 'fast-check';

import { ANNAPURNA, KASKI, POKHARA } from '../../test/datasetFixture';
import { openBundledDirectory } from '../../test/directoryDatabase';
import { getAreaPath } from '../directory/areas';
import type { Area, AreaLevel } from '../directory/types';
import { searchAreas } from './searchAreas';

const ALL_LEVELS: AreaLevel[] = ['province', 'district', 'palika'];

const database = openBundledDirectory();

afterAll(() => database.close());

function search(text: string, levels = ALL_LEVELS, within: Area = {}) {
  return searchAreas(database, { text, levels, within });
}

describe('searchAreas', () => {
  it('lists the provinces by id for blank text', async () => {
    const matches = await search('', ['province']);

    expect(matches.map(({ area }) => area.provinceId)).toEqual([...'1234567']);
  });

  it('lists the palikas of a district by name for blank text', async () => {
    const matches = await search(' ', ['palika'], KASKI);

    expect(matches.map(({ path }) => path.palika?.name)).toEqual([
      'Annapurna',
      'Machhapuchchhre',
      'Madi',
      'Pokhara',
      'Rupa',
    ]);
  });

  it('completes the path up to the province', async () => {
    const [match] = await search('pokhara');

    expect(match).toMatchObject({ level: 'palika', area: POKHARA, locality: null });
    expect(await getAreaPath(database, POKHARA)).toMatchObject(match.path);
  });

  it.each([
    'पोखरा',
    'pokhra',
    'pokhsra',
    'lekhnath',
    'pokhara metropolitan city',
    'pokhara metro',
    'पोखरा महानगरपालिका',
  ])('puts Pokhara first for "%s"', async (text) => {
    expect((await search(text))[0].area).toEqual(POKHARA);
  });

  it.each(['kaski', 'kask', 'कास्की', 'kaski district', 'kaksi'])(
    'puts the district first for "%s"',
    async (text) => {
      expect((await search(text))[0]).toMatchObject({ level: 'district', area: KASKI });
    },
  );

  it.each(['Ghandruk', 'घान्द्रुक', 'ghandurk'])('names the village for "%s"', async (text) => {
    expect(await search(text)).toMatchObject([{ area: ANNAPURNA, locality: 'Ghandruk' }]);
  });

  it('tells namesakes apart by their district', async () => {
    expect(await search('annapurna kaski')).toMatchObject([{ area: ANNAPURNA }]);
  });

  it('offers the palikas of a district that is typed where a palika is asked for', async () => {
    expect(await search('kaski', ['palika'])).toHaveLength(5);
  });

  it('lists the palikas of a type', async () => {
    const matches = await search('गाउँपालिका', ALL_LEVELS, KASKI);

    expect(matches.map(({ path }) => path.palika?.type)).toEqual(
      Array(4).fill('rural_municipality'),
    );
  });

  it('finds a province by its number', async () => {
    expect(await search('province 5')).toMatchObject([{ path: { province: { name: 'Lumbini' } } }]);
  });

  it('stays inside the given area', async () => {
    expect(await search('annapurna', ['palika'], KASKI)).toMatchObject([{ area: ANNAPURNA }]);
  });

  it('does not replace an area outside the given one with a similar name', async () => {
    expect(await search('dolpa', ['district'], { provinceId: '5' })).toEqual([]);
  });

  it('finds nothing for text without a word', async () => {
    expect(await search('🏔 "*')).toEqual([]);
  });

  it('returns only the levels asked for, for any text', async () => {
    const text = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[a-z5 ]{1,12}$/));
    await fc.assert(
      fc.asyncProperty(text, async (typed) => {
        const matches = await search(typed, ['district']);

        expect(matches.filter(({ level }) => level !== 'district')).toEqual([]);
      }),
      { seed: 2083, numRuns: 200 },
    );
  });
});
