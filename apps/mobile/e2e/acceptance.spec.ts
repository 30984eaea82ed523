import path from 'node:path';

import { APP_DIRECTORY } from '../scripts/paths';
import { KASKI, POKHARA } from '../test/datasetFixture';
import { createPersonalContact } from '../test/personalFixture';
import {
  countRealContacts,
  createNextRelease,
  findContact,
  findRecord,
  REAL_DATASET,
} from '../test/realData';
import { expect, test } from './support/fixtures';

// Acceptance check 8 runs against the real server, in publishing.spec.ts.

test('acceptance 1: a fresh install in airplane mode dials the police from Home', async ({
  app,
  server,
}) => {
  await app.launch({ settings: { disclaimerAccepted: false } });
  await app.press('I understand');
  await expect(app.getButton('Call Child Helpline, 1 0 9 8')).toBeVisible();
  await app.press('Call Police, 1 0 0');
  await app.expectOutput('dialled', '100');
  expect(server.requests).toEqual([]);
});

test('acceptance 2: "hospital" with the Kaski filter lists only the hospitals of Kaski', async ({
  app,
}) => {
  const expectedCount = countRealContacts({ ...KASKI, categoryId: 'hospital' });
  await app.launch();
  await app.search('hospital');
  await app.press('District');
  await app.fill('Search districts', 'kaski');
  await app.pressRow('Kaski');
  await expect(app.getText(`${expectedCount} contacts in Kaski`)).toBeVisible();
  const rows = app.getButton(/ · /);
  const seenLabels = new Set<string>();
  await expect(async () => {
    await rows.last().scrollIntoViewIfNeeded();
    for (const label of await rows.evaluateAll((elements) =>
      elements.map((element) => element.textContent),
    ))
      seenLabels.add(label);
    expect(seenLabels.size).toBe(expectedCount);
  }).toPass();
  expect([...seenLabels].filter((label) => !/Hospital · (\w+, )?Kaski/.test(label))).toEqual([]);
});

test('acceptance 3: each level of Browse shows its count, and the list matches', async ({
  app,
}) => {
  const ambulanceCount = countRealContacts({ ...POKHARA, categoryId: 'ambulance' });
  await app.launch();
  await app.press('Browse');
  await app.press(`Gandaki, ${countRealContacts({ provinceId: KASKI.provinceId })} contacts`);
  await app.press(`Kaski, ${countRealContacts(KASKI)} contacts`);
  await app.press(`Pokhara, ${countRealContacts(POKHARA)} contacts`);
  await app.press(`Ambulance, ${ambulanceCount} contacts`);
  await expect(app.getButton(/ · /)).toHaveText(
    Array(ambulanceCount).fill(/Ambulance · Pokhara, Kaski/),
  );
});

test('acceptance 4: a contact with no email has no email button, and call and website work', async ({
  app,
}) => {
  const contact = findContact(
    ({ email, website, palikaId, phones }) => !email && website && palikaId && phones.length === 1,
  );
  await app.launch();
  await app.openContact(contact.id);
  await expect(app.getButton('Email')).toHaveCount(0);
  await app.press(/^Call [\d ]+$/);
  await app.expectOutput('dialled', contact.phones[0].replace('-', ''));
  await app.press('Website');
  await app.expectOutput('opened', contact.website!);
});

test('acceptance 5: an unverified contact shows the warning and the source panel', async ({
  app,
}) => {
  const contact = findContact(
    ({ verificationStatus, categoryId }) =>
      verificationStatus === 'unverified' && categoryId === 'hospital',
  );
  await app.launch();
  await app.openContact(contact.id);
  await expect(app.page.getByRole('alert')).toContainText('These details are not verified.');
  await expect(app.getText(findRecord('sources', contact.sourceId).name)).toBeVisible();
  await expect(app.getText(/^\d+ \w{3} \d{4}$/)).toContainText(contact.lastCheckedAt.slice(0, 4));
});

test('acceptance 6: a new contact shows on Home and in the list, and "abc" blocks Save', async ({
  app,
}) => {
  await app.launch();
  await app.press('Add someone to call in an emergency');
  await app.fill('Name', 'Sita (invented)');
  await app.fill('Phone', '980-0000000');
  await app.press('Save');
  await expect(app.getButton('Call Sita (invented), 9 8 0 0 0 0 0 0 0 0')).toBeVisible();
  await app.press('See all');
  await app.press('Edit Sita (invented)');
  await app.fill('Phone', 'abc');
  await app.press('Save');
  await expect(app.page.getByRole('alert')).toHaveText('Use 3 to 20 digits. A + may come first.');
});

test('acceptance 7: a deleted contact and its photo are gone after a restart', async ({
  app,
  page,
}) => {
  const countPhotos = () =>
    page.evaluate(() => Object.keys(localStorage).filter((key) => key.startsWith('photo.')).length);
  await app.launch({ contacts: [createPersonalContact('Sita')] });
  await app.press('See all');
  await app.press('Edit Sita');
  await app.choosePhoto(path.join(APP_DIRECTORY, 'assets/icon.png'));
  await app.press('Save');
  await app.press('Edit Sita');
  expect(await countPhotos()).toBe(1);
  await app.press('Delete');
  await app.press('Delete contact');
  await app.showText('Add someone to call in an emergency');
  await page.reload();
  await expect(app.getButton('Add someone to call in an emergency')).toBeVisible();
  expect(await countPhotos()).toBe(0);
});

test('acceptance 9: a connection that drops mid-sync keeps the old data', async ({
  app,
  server,
  expectedErrors,
}) => {
  const removedContact = findContact(({ categoryId }) => categoryId === 'hospital');
  server.publish(
    createNextRelease(REAL_DATASET.contacts.filter((contact) => contact !== removedContact)),
  );
  server.setBehavior('cutOff', '/dataset/changes');
  expectedErrors.push(/Failed to load resource/);
  await app.launch({ controls: { network: 'cellular' } });
  await app.press('Settings');
  await app.press('Check for updates');
  await expect(app.getText(`Version ${REAL_DATASET.meta.version} · update failed`)).toBeVisible();
  await expect(app.getText("Couldn't update, showing saved data")).toBeVisible();
  await app.press('Back');
  await app.openContact(removedContact.id);
});

test('acceptance 10: a denied location permission leaves the filters unset', async ({ app }) => {
  await app.launch({ controls: { locationPermission: 'denied' } });
  await app.search('');
  await app.press('Use my location');
  await expect(app.getText('Location off; choose your area')).toBeVisible();
  await expect(app.getButton(/^(Province|District|Palika)$/)).toHaveCount(3);
});

test('acceptance 11: the five documents render offline', async ({ app, context }) => {
  await app.launch();
  await app.press('Settings');
  await context.setOffline(true);
  for (const [title, heading] of [
    ['Official Sources', 'Official indexes'],
    ['Privacy Policy', 'What stays on your phone'],
    ['Terms of Use', 'What Guhar does'],
    ['About', 'What each status means'],
    ['Disclaimer', 'Not a government app'],
  ]) {
    await app.press(title);
    await expect(app.getText(heading)).toBeVisible();
    await app.press('Back');
  }
});
