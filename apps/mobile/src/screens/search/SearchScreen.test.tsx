import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { createContact, createDataset, HUMLA, KASKI, POKHARA } from '../../../test/datasetFixture';
import { createFakeServices } from '../../../test/fakeServices';
import { countRealContacts, REAL_DATASET } from '../../../test/realData';
import {
  createDeferred,
  fill,
  findButton,
  launchApp,
  press,
  queryButton,
  restartApp,
  searchFor,
} from '../../../test/renderApp';
import type { ContactSummary } from '../../directory/types';

function getListedContacts(): ContactSummary[] {
  return screen.UNSAFE_getByType(FlatList).props.data;
}

async function loadEveryPage(contactCount: number) {
  await waitFor(() => {
    fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');
    expect(getListedContacts()).toHaveLength(contactCount);
  });
}

test('acceptance 2: "hospital" with the Kaski filter lists only the hospitals of Kaski', async () => {
  const expectedIds = REAL_DATASET.contacts
    .filter(({ districtId, categoryId }) => districtId === '405' && categoryId === 'hospital')
    .map(({ id }) => id);
  await launchApp();
  await searchFor('hospital');
  await press('District');
  await fill('Search districts', 'kaski');
  await press(/^Kaski, Gandaki/);
  await screen.findByText(`${expectedIds.length} contacts in Kaski`);
  await loadEveryPage(expectedIds.length);
  expect(
    getListedContacts()
      .map(({ id }) => id)
      .sort(),
  ).toEqual(expectedIds.sort());
});

describe('results', () => {
  const dataset = createDataset(
    [
      createContact({ id: 'Lakeside Clinic', ...POKHARA }),
      createContact({ id: 'Old Clinic', ...KASKI, verificationStatus: 'outdated' }),
    ],
    REAL_DATASET.meta.version,
  );

  test('show the name, category, area and primary number', async () => {
    await launchApp({ dataset });
    await searchFor('lakeside');
    expect(await findButton('Lakeside Clinic, Hospital · Pokhara, Kaski')).toHaveTextContent(
      /01-0000000/,
    );
  });

  test('say that a contact is outdated', async () => {
    await launchApp({ dataset });
    await searchFor('old');
    expect(await findButton(/^Old Clinic, .*Outdated$/)).toHaveTextContent(/Outdated/);
  });

  test('dial from the green button, without hyphens', async () => {
    const services = await launchApp({ dataset });
    await searchFor('lakeside');
    await press(/^Call Lakeside Clinic/);
    expect(services.dialer.dial).toHaveBeenCalledWith('010000000');
  });

  test('are loaded a page at a time', async () => {
    await launchApp();
    await searchFor('health post');
    await screen.findByText(
      `${countRealContacts({ categoryId: 'health_post' }).toLocaleString('en')} contacts in Nepal`,
    );
    expect(getListedContacts()).toHaveLength(30);
  });

  test('name the word that was corrected', async () => {
    await launchApp({ dataset });
    await searchFor('lakesdie');
    expect(await screen.findByText('Showing “lakeside” for “lakesdie”')).toBeOnTheScreen();
  });

  test('of a slow earlier query never replace a later one', async () => {
    const services = createFakeServices();
    const slowQuery = createDeferred<void>();
    const heldQueries: string[] = [];
    const { openDirectory } = services.databases;
    services.databases.openDirectory = async () => {
      const database = await openDirectory();
      return {
        ...database,
        async getAll(sql, parameters) {
          if (String(parameters).includes('lakeside')) {
            heldQueries.push(sql);
            await slowQuery.promise;
          }
          return database.getAll(sql, parameters);
        },
      };
    };
    await launchApp({ services, dataset });
    await searchFor('lakeside');
    await waitFor(() => expect(heldQueries).not.toEqual([]));
    fireEvent.changeText(screen.getByRole('searchbox'), 'old');
    await findButton(/^Old Clinic/);
    await slowQuery.resolve();
    expect(getListedContacts().map(({ id }) => id)).toEqual(['Old Clinic']);
  });
});

test.each([
  ['quotes', `"bir" 'x`],
  ['wildcards', '* % _'],
  ['FTS5 syntax', 'NEAR(a b) OR -c:'],
  ['emoji', '🚑🔥'],
  ['10,000 characters', 'hospital x'.repeat(1000)],
])('text with %s gives results or the empty state', async (_name, text) => {
  await launchApp();
  await searchFor(text);
  await waitFor(() => expect(screen.queryByText(/^Type a name/)).not.toBeOnTheScreen());
  await waitFor(() =>
    expect(getListedContacts().length > 0 || screen.queryByText('No contacts match') !== null).toBe(
      true,
    ),
  );
});

test('a category shortcut lists that category', async () => {
  await launchApp();
  await press('Search contacts');
  await press(/^Fire, \d+ contacts/);
  expect(
    await screen.findByText(`${countRealContacts({ categoryId: 'fire' })} contacts in Nepal`),
  ).toBeOnTheScreen();
});

describe('filters', () => {
  test('choosing a palika fills its district and province', async () => {
    await launchApp({ settings: { lastUsedFilters: HUMLA } });
    await press('Search contacts');
    await press('Palika');
    await fill('Search palikas and villages', 'pokhara');
    await press(/^Pokhara, Kaski/);
    expect(await findButton('District: Kaski')).toBeOnTheScreen();
    expect(await findButton('Province: Gandaki')).toBeOnTheScreen();
  });

  test('choosing another province clears the levels below it', async () => {
    await launchApp({ settings: { lastUsedFilters: POKHARA } });
    await press('Search contacts');
    await press('Province: Gandaki');
    await press(/^Koshi, /);
    await findButton('Province: Koshi');
    expect(queryButton(/^(District|Palika): /)).toBeNull();
  });

  test('are remembered after a restart', async () => {
    const services = await launchApp();
    await press('Search contacts');
    await press('Category');
    await fill('Search categories', 'damkal');
    await press(/^Fire, /);
    await restartApp(services);
    await press('Search contacts');
    expect(await findButton('Category: Fire')).toBeOnTheScreen();
  });

  test('drop a remembered id that no longer exists', async () => {
    await launchApp({
      settings: { lastUsedFilters: { ...KASKI, palikaId: 'removed', categoryId: 'removed' } },
    });
    await press('Search contacts');
    expect(
      await screen.findByText(`${countRealContacts(KASKI)} contacts in Kaski`),
    ).toBeOnTheScreen();
  });

  test('that hide every match say how many there are, one tap away', async () => {
    const matchCount = countRealContacts({ categoryId: 'blood_bank' });
    await launchApp({ settings: { lastUsedFilters: HUMLA } });
    await searchFor('blood bank');
    await screen.findByText(`Your filters hide ${matchCount} matches across Nepal.`);
    await press('Clear filters');
    expect(await screen.findByText(`${matchCount} contacts in Nepal`)).toBeOnTheScreen();
  });

  test('that hide some matches offer all of them', async () => {
    const matchCount = countRealContacts({ categoryId: 'hospital' });
    await launchApp({ settings: { lastUsedFilters: KASKI } });
    await searchFor('hospital');
    await press(`See all ${matchCount} across Nepal`);
    expect(await screen.findByText(`${matchCount} contacts in Nepal`)).toBeOnTheScreen();
  });

  test('never hide the national police number', async () => {
    await launchApp({ settings: { lastUsedFilters: KASKI } });
    await searchFor('police');
    expect(await findButton('Call Police, 1 0 0')).toBeOnTheScreen();
  });
});

test('an empty result still dials the emergency numbers', async () => {
  const services = await launchApp();
  await searchFor('submarine');
  await screen.findByText('No contacts match');
  await press('Call Ambulance, 1 0 2');
  expect(services.dialer.dial).toHaveBeenCalledWith('102');
});
