import { readFile } from 'node:fs/promises';

import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';

test('the language changes in the app and on the account, and survives a reload', async ({
  page,
  rider,
}) => {
  await page.goto('/account');
  await expect(page.getByText(rider.email)).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Language, English' }).click();
  await page.getByRole('radio', { name: 'Español' }).click();
  await expect(page.getByRole('heading', { name: 'Cuenta' })).toBeVisible();
  await page.reload();

  await expect(page.getByRole('button', { name: 'Idioma, Español' })).toBeVisible();
  expect((await rider.get('/me')).body.language).toBe('es');
});

test('Help has the operator’s contact and answers', async ({ page, rider }) => {
  const { contact } = (await rider.get('/config')).body;
  await page.goto('/account');

  await page.getByRole('button', { name: 'Help' }).click();
  await page.getByRole('button', { name: 'Can I get a top-up back?' }).click();

  await expect(page.getByRole('button', { name: contact.phone })).toBeVisible();
  await expect(page.getByText('Open it in Receipts and cancel it.')).toBeVisible();
  await expectAccessible(page);
});

test('Download my data saves the account as JSON', async ({ page, rider }) => {
  const card = await rider.linkNewCard();
  await page.goto('/account');

  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Download my data' }).click();
  const download = await downloadEvent;

  expect(download.suggestedFilename()).toBe('saldika-my-data.json');
  expect(JSON.parse(await readFile(await download.path(), 'utf8'))).toMatchObject({
    user: { email: rider.email },
    cards: [{ number: card.number }],
  });
});

test('deleting the account says first what happens to pending money', async ({ page, rider }) => {
  await rider.buyTopUp(await rider.linkNewCard());
  await page.goto('/account');

  await page.getByRole('button', { name: 'Delete account' }).click();
  await expect(page.getByRole('dialog')).toContainText(
    '€10.00 is on its way to your linked cards.',
  );
  await expect(page.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  await expectAccessible(page);
  await page.getByRole('checkbox').click();
  await page.getByRole('button', { name: 'Delete my account' }).click();

  await expect(page.getByRole('button', { name: 'Continue with email' })).toBeVisible();
  expect((await rider.get('/me')).status).toBe(401);
});
