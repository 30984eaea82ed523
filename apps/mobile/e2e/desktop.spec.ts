import { expect, test } from './support/fixtures';

test.use({ viewport: { width: 1280, height: 900 } });

test.beforeEach(async ({ app, page }) => {
  await app.launch();
  await expect(page.frameLocator('iframe').getByText('Child Helpline')).toBeVisible();
});

test('the panel shows the number last dialled', async ({ page }) => {
  await page.frameLocator('iframe').getByRole('button', { name: 'Call Fire, 1 0 1' }).click();
  await expect(page.getByLabel('Last dialled')).toHaveText('101');
});

test('the panel turns calls off', async ({ page }) => {
  const phone = page.frameLocator('iframe');
  await page.getByLabel('Calls').selectOption('Not possible');
  await phone.getByRole('button', { name: 'Call Fire, 1 0 1' }).click();
  await expect(phone.getByText("This device can't place calls")).toBeVisible();
});
