import * as fc from 'fast-check';

import { database, findFirstName, findIds, listIds, search } from '../../test/bundledSearch';
import { KASKI } from '../../test/datasetFixture';
import { countContacts, listContacts } from '../directory/contacts';

describe('names', () => {
  it.each([
    'bir hospital',
    'hospital bir',
    'bir hosp',
    'Bīr Hóspital',
    'vir aspatal',
    'बिर अस्पताल',
    'वीर अस्\u200dपताल',
    'birhospital',
    'bir hospital kathmandu',
  ])('puts Bir Hospital first for "%s"', async (text) => {
    expect(await findFirstName(text)).toBe('Bir Hospital');
  });

  it.each(['bp koirala institute', 'B. P. Koirala institute'])(
    'reads the initials in "%s"',
    async (text) => {
      expect(await findFirstName(text)).toMatch(/^B\.P\. Koirala Institute/);
    },
  );

  it('lists names that start with a single letter first', async () => {
    expect(await findFirstName('k')).toMatch(/^K/);
  });

  it('does not take the start of Bardiya for the sound of "ward"', async () => {
    const { contacts } = await search('bard');

    expect(contacts.map(({ name }) => name)).not.toContain(
      'Pokhara Metropolitan City Ward 5 Office',
    );
  });

  it('keeps a short word that sounds like the start of the next', async () => {
    expect(await findFirstName('asha aspatal')).toBe('Asha Hospital');
  });

  it('ranks the typed spelling above a name and a village that only sound like it', async () => {
    expect(await findFirstName('gangalal')).toMatch(/^Shahid Gangalal/);
  });

  it('requires every word', async () => {
    expect(await findIds('bir hospital kaski')).toEqual([]);
  });
});

describe('categories', () => {
  it.each([
    ['police', '100'],
    ['prahari', '100'],
    ['police near me', '100'],
    ['emergency', '100'],
    ['amb', '102'],
    ['damkal', '101'],
    ['आगो', '101'],
    ['ambulence', '102'],
    ['i need an ambulance', '102'],
  ])('puts the national number first for "%s"', async (text, expectedPhone) => {
    expect((await search(text)).contacts[0].primaryPhone).toBe(expectedPhone);
  });

  it('lists no electricity office for "water"', async () => {
    expect(await findIds('water')).toEqual(await listIds({ categoryId: 'water' }));
  });

  it('lists only the hospitals of Kaski for "hospital" with that filter', async () => {
    expect(await findIds('hospital', KASKI)).toEqual(
      await listIds({ ...KASKI, categoryId: 'hospital' }),
    );
  });

  it.each([
    'aspatal kaski',
    'kaski hospitals',
    'hospital in kaski',
    'kaskiko aspatal',
    'कास्कीको अस्पताल',
    'kaski district hospital',
  ])('lists exactly the hospitals of Kaski for "%s"', async (text) => {
    expect(await findIds(text)).toEqual(await listIds({ ...KASKI, categoryId: 'hospital' }));
  });

  it('drops a generic word that no name in the category has', async () => {
    expect(await findIds('electricity office kaski')).toEqual(
      await listIds({ ...KASKI, categoryId: 'electricity' }),
    );
  });

  it("does not put a speciality hospital first for having the district's name", async () => {
    expect(await findFirstName('hospital chitwan')).toBe('Bharatpur Hospital');
  });

  it('keeps traffic police apart from police', async () => {
    expect(await findIds('traffic police')).toEqual(
      await listIds({ categoryId: 'traffic_police' }),
    );
  });

  it('reads a category and an area as a name when that category has nothing there', async () => {
    expect(await findFirstName('kachankawal municipality')).toBe('Kachankawal Rural Municipality');
  });
});

describe('areas', () => {
  it.each(['ghandruk', 'घान्द्रुक'])('finds the palika of the village "%s"', async (text) => {
    expect(await findFirstName(text)).toBe('Annapurna Rural Municipality');
  });

  it('lists the district, and says so, for a category that a village lacks', async () => {
    expect(await search('ghandruk hospital')).toMatchObject({
      contacts: await listContacts(
        database,
        { ...KASKI, categoryId: 'hospital' },
        { limit: 500, offset: 0 },
      ),
      isWidened: true,
    });
  });

  it.each(['pokhara ward 15', 'police dolpa'])('does not widen the area of "%s"', async (text) => {
    expect(await findIds(text)).toEqual([]);
  });

  it('finds a district by its alias', async () => {
    expect(await findIds('ktm police')).toEqual(
      await listIds({ districtId: '306', categoryId: 'police' }),
    );
  });

  it.each(['province 5 hospital', 'pradesh 5 hospital'])(
    'finds the province in "%s"',
    async (text) => {
      expect(await findIds(text)).toEqual(
        await listIds({ provinceId: '5', categoryId: 'hospital' }),
      );
    },
  );

  it('does not read the exact name of an area as the start of another', async () => {
    expect(await findIds('hospital bara')).toEqual(
      await listIds({ districtId: '207', categoryId: 'hospital' }),
    );
  });

  it.each(['pokhara ward 5', 'ward no. 5 pokhara', 'वडा नं ५ पोखरा', 'पोखरा बडा ५', 'pokhara-5'])(
    'puts the ward office first for "%s"',
    async (text) => {
      expect(await findFirstName(text)).toBe('Pokhara Metropolitan City Ward 5 Office');
    },
  );

  it('does not match ward 11 for ward 1', async () => {
    const { contacts } = await search('pokhara ward 1', KASKI);

    expect(contacts.map(({ name }) => name)).toEqual(['Pokhara Metropolitan City Ward 1 Office']);
  });
});

describe('phones', () => {
  it.each(['061-530058', '061530058', '०६१५३००५८', '+977 61-530058', '0097761530058', '530058'])(
    'finds the owner of %s',
    async (text) => {
      expect(await findFirstName(text)).toBe('Deep Hospital and Research Centre');
    },
  );

  it('matches the start of a number', async () => {
    expect(await findIds('061-53')).toEqual(expect.arrayContaining(await findIds('061-530058')));
  });

  it('puts a short code before the numbers that contain it', async () => {
    expect(await findFirstName('1144')).toBe('Tourist Police');
  });

  it('never corrects a digit', async () => {
    expect(await search('061-5300580')).toEqual({ contacts: [], totalCount: 0, corrections: [] });
  });
});

describe('paging and filters', () => {
  it('lists the contacts of the filter for blank text', async () => {
    const page = { limit: 10, offset: 10 };

    expect(await search('  ', KASKI, page)).toEqual({
      contacts: await listContacts(database, KASKI, page),
      totalCount: await countContacts(database, KASKI),
      corrections: [],
    });
  });

  it.each(['kaski', 'hosptial', '061'])('pages through "%s" without a gap', async (text) => {
    const { contacts, totalCount } = await search(text);

    for (let offset = 0; offset < totalCount + 50; offset += 50) {
      expect(await search(text, {}, { limit: 50, offset })).toMatchObject({
        contacts: contacts.slice(offset, offset + 50),
        totalCount,
      });
    }
  });

  it.each(['k', 'hospital', 'helth post', '98'])(
    'only hides matches of "%s" by a filter',
    async (text) => {
      const { contacts } = await search(text);

      expect((await search(text, KASKI)).contacts).toEqual(
        contacts.filter(({ district }) => district?.name === 'Kaski'),
      );
    },
  );
});

describe('unusual text', () => {
  it.each(['🚑', '"', '*', '%', "'; --", '\0', '\ud800', '्', '+977', '中文'])(
    'finds nothing for %j',
    async (text) => {
      expect(await search(text)).toEqual({ contacts: [], totalCount: 0, corrections: [] });
    },
  );

  it('reads FTS5 syntax as plain text', async () => {
    expect(await findFirstName('"bir" AND (hospital*)')).toBe('Bir Hospital');
  });

  it('reads only the start of a very long text', async () => {
    expect(await findFirstName(`bir hospital${' '.repeat(10_000)}zzz`)).toBe('Bir Hospital');
  });

  it('counts what it lists, for any text', async () => {
    const pieces = [
      'ward',
      'no',
      '5',
      '061',
      'kaski',
      'province',
      'district',
      'hosp',
      'aspatal',
      'ko',
    ];
    const piece = fc.oneof(
      fc.constantFrom(...pieces, 'वडा', 'का', 'NOT', '_'),
      fc.stringMatching(/^[a-z]{1,8}$/),
      fc.string({ unit: 'binary', maxLength: 3 }),
    );
    await fc.assert(
      fc.asyncProperty(fc.array(piece, { maxLength: 5 }), async (words) => {
        const { contacts, totalCount } = await search(words.join(' '), {}, { limit: 3, offset: 0 });

        expect(contacts).toHaveLength(Math.min(3, totalCount));
      }),
      { seed: 2083, numRuns: 500 },
    );
  });
});
