import { screen } from '@testing-library/react-native';

import {
  ANNAPURNA,
  createContact,
  createDataset,
  KASKI,
  POKHARA,
} from '../../../test/datasetFixture';
import { countRealContacts, REAL_DATASET } from '../../../test/realData';
import { findButton, launchApp, press } from '../../../test/renderApp';

const dataset = createDataset(
  [
    createContact({ id: 'Province Hospital', provinceId: '4' }),
    createContact({ id: 'District Hospital', ...KASKI }),
    createContact({ id: 'City Hospital', ...POKHARA }),
    createContact({ id: 'Village Police', ...ANNAPURNA, categoryId: 'police' }),
  ],
  REAL_DATASET.meta.version,
);

async function browse(...rowLabels: (string | RegExp)[]) {
  await press('Browse');
  for (const label of rowLabels) await press(label);
}

test('acceptance 3: each level shows its count, and the list matches the filters', async () => {
  const ambulances = REAL_DATASET.contacts.filter(
    ({ palikaId, categoryId }) => palikaId === POKHARA.palikaId && categoryId === 'ambulance',
  );
  await launchApp();
  await browse(
    `Gandaki, ${countRealContacts({ provinceId: '4' })} contacts`,
    `Kaski, ${countRealContacts(KASKI)} contacts`,
    `Pokhara, ${countRealContacts(POKHARA)} contacts`,
    `Ambulance, ${ambulances.length} contacts`,
  );
  const rows = await screen.findAllByRole('button', { name: / · / });
  expect(rows.map((row) => row.props.accessibilityLabel.replace(/, Outdated$/, '')).sort()).toEqual(
    ambulances.map(({ name }) => `${name}, Ambulance · Pokhara, Kaski`).sort(),
  );
});

test('palikas are grouped by type, the largest type first', async () => {
  await launchApp({ dataset });
  await browse(/^Gandaki/, /^Kaski/);
  const headings = await screen.findAllByRole('heading', { name: /city|municipality/ });
  expect(headings.map((heading) => heading.props.children)).toEqual([
    'Metropolitan city',
    'Rural municipality',
  ]);
});

test('Nationwide reaches the contacts without an area', async () => {
  await launchApp({ dataset });
  await browse('Nationwide, 3 contacts', 'Fire, 1 contact');
  expect(await findButton('Fire, Fire · Nationwide')).toBeOnTheScreen();
});

test('a whole province reaches its province-level contacts', async () => {
  await launchApp({ dataset });
  await browse(/^Gandaki/);
  await screen.findByText('Includes 1 province-level contact');
  await press('All of Gandaki, 4 contacts');
  await press('Hospital, 3 contacts');
  expect(await findButton(/^Province Hospital/)).toBeOnTheScreen();
});

test('a whole district reaches its district-level contacts', async () => {
  await launchApp({ dataset });
  await browse(/^Gandaki/, /^Kaski/, 'All of Kaski, 3 contacts', 'Hospital, 2 contacts');
  expect(await findButton(/^District Hospital/)).toBeOnTheScreen();
});

test('a category that a palika lacks links to the rest of its district', async () => {
  await launchApp({ dataset });
  await browse(/^Gandaki/, /^Kaski/, /^Annapurna/);
  await screen.findByText('Elsewhere in Kaski');
  await press('Hospital, 2 contacts');
  expect(await findButton(/^City Hospital/)).toBeOnTheScreen();
});

test('the national number is offered for each emergency service that the district lacks', async () => {
  await launchApp({ dataset });
  await browse(/^Gandaki/, /^Kaski/, /^Pokhara/);
  const rows = await screen.findAllByText(/national number$/);
  expect(rows.map((row) => row.props.children)).toEqual([
    'Fire, national number',
    'Ambulance, national number',
  ]);
});

test('a higher level can be changed from a lower one', async () => {
  await launchApp();
  await browse(/^Gandaki/, /^Kaski/, /^Pokhara/, 'District: Kaski', /^Gorkha, /);
  expect(await findButton(/^All of Gorkha/)).toBeOnTheScreen();
});

test('a list that a changed area empties offers the wider area', async () => {
  await launchApp({ dataset });
  await browse(
    /^Gandaki/,
    /^Kaski/,
    /^Pokhara/,
    'Hospital, 1 contact',
    'Palika: Pokhara',
    /^Annapurna, /,
    'Look in the wider area',
  );
  expect(await findButton(/^District Hospital/)).toBeOnTheScreen();
});
