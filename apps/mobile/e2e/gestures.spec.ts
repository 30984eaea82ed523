import { createPersonalContact } from '../test/personalFixture';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ app }) => {
  await app.launch({ contacts: [createPersonalContact('Sita')] });
  await app.press('See all');
});

test('a tap on a personal contact calls', async ({ app }) => {
  await app.getButton('Sita').click({ delay: 50 });
  await app.expectOutput('dialled', '9800000000');
});

test('a long press on a personal contact edits and does not call', async ({ app }) => {
  await app.getButton('Sita').click({ delay: 1500 });
  await expect(app.getText('Edit contact')).toBeVisible();
  await app.expectOutput('dialled', null);
});

test("a sheet closes on the browser's stand-in for the back button", async ({ app, page }) => {
  await app.setControl('calls', 'unavailable');
  await app.press(/^Call Sita/);
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);
});
