import { screen } from '@testing-library/react-native';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { createContact, createDataset, POKHARA } from '../../../test/datasetFixture';
import { findContact, findRecord, REAL_DATASET } from '../../../test/realData';
import { findButton, launchApp, press, queryButton, searchFor } from '../../../test/renderApp';
import type { ContactRecord } from '../../sync/apiTypes';

async function openContact(name: string) {
  await searchFor(name);
  await press(new RegExp(`^${name.replace(/\W/g, '\\$&')}, .* · `));
  await screen.findByText('Where this came from');
}

async function openFixtureContact(fields: Partial<ContactRecord> = {}) {
  const contact = createContact({
    id: 'Clinic',
    ...POKHARA,
    lastCheckedAt: format(new Date(), 'yyyy-MM-dd'),
    ...fields,
  });
  const services = await launchApp({
    dataset: createDataset([contact], REAL_DATASET.meta.version),
  });
  await openContact('Clinic');
  return services;
}

test('acceptance 4: a contact with no email has no email button, and call and website work', async () => {
  const contact = findContact(
    ({ email, website, palikaId, phones }) => !email && website && palikaId && phones.length === 1,
  );
  const services = await launchApp();
  await openContact(contact.name);
  await press(/^Call [\d ]+$/);
  await press('Website');
  expect(queryButton('Email')).toBeNull();
  expect(services.dialer.dial).toHaveBeenCalledWith(contact.phones[0].replace('-', ''));
  expect(services.externalApps.openUrl).toHaveBeenCalledWith(contact.website);
});

test('acceptance 5: an unverified contact shows the warning and the source panel', async () => {
  const contact = findContact(
    ({ verificationStatus, categoryId }) =>
      verificationStatus === 'unverified' && categoryId === 'hospital',
  );
  await launchApp();
  await openContact(contact.name);
  expect(screen.getByText('These details are not verified.')).toBeOnTheScreen();
  expect(screen.getByText(findRecord('sources', contact.sourceId).name)).toBeOnTheScreen();
  expect(screen.getByText('Unverified')).toBeOnTheScreen();
  expect(screen.getByText(format(parseISO(contact.lastCheckedAt), 'd MMM yyyy'))).toBeOnTheScreen();
});

test('a recently verified contact has no warning', async () => {
  await openFixtureContact();
  expect(screen.queryByText(/If it is urgent/)).toBeNull();
});

test('a verified contact checked over a year ago has a warning', async () => {
  await openFixtureContact({ lastCheckedAt: '2020-01-01' });
  expect(screen.getByText('Last checked over a year ago.')).toBeOnTheScreen();
});

test("a hospital's warning dials the ambulance", async () => {
  const services = await openFixtureContact({ verificationStatus: 'outdated' });
  await press('Call Ambulance, 1 0 2');
  expect(services.dialer.dial).toHaveBeenCalledWith('102');
});

test('each phone has its own call button', async () => {
  const services = await openFixtureContact({ phones: ['01-0000000', '9800000000'] });
  await press('Call Clinic, 9 8 0 0 0 0 0 0 0 0');
  await press('Call Clinic, 0 1 0 0 0 0 0 0 0');
  expect(services.dialer.dial.mock.calls).toEqual([['9800000000'], ['010000000']]);
});

test('a contact with no phone offers the emergency numbers', async () => {
  await openFixtureContact({ phones: [], email: 'office@example.org' });
  expect(await findButton('Call Police, 1 0 0')).toBeOnTheScreen();
});

test('an email address stays text in its mailto URL', async () => {
  const services = await openFixtureContact({ email: 'a?bcc=b&c@example.org' });
  await press('Email');
  expect(services.externalApps.openUrl).toHaveBeenCalledWith('mailto:a%3Fbcc%3Db%26c@example.org');
});

test('a link that no app can open is reported', async () => {
  const services = await openFixtureContact({ website: 'https://example.org' });
  services.externalApps.openUrl.mockRejectedValue(new Error('no handler'));
  await press('Website');
  expect(await screen.findByText('No app on this device can open that')).toBeOnTheScreen();
});

test('a source without a URL has no link', async () => {
  await openFixtureContact();
  expect(screen.queryByRole('link', { name: 'Open source' })).toBeNull();
});

test('sharing sends the name, area, numbers and status', async () => {
  const services = await openFixtureContact({ wardNo: 5 });
  await press('Share contact');
  expect(services.externalApps.shareText).toHaveBeenCalledWith(
    'Clinic\nWard 5, Pokhara, Kaski, Gandaki\n01-0000000\nVerified · from the Guhar directory',
  );
});
