import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { setApiDown } from './support/network';

const getRows = (page: Page) => page.getByRole('button', { name: /^Wallet top-up, / });

test('acceptance check 10: Receipts', async ({ page, rider }) => {
  const topUp = await rider.buyTopUp(await rider.linkNewCard({ alias: 'Lucía' }));
  await page.goto('/receipts');
  await expect(getRows(page)).toHaveText(/Lucía.*€10\.00.*Today.*Pending on card/);
  await expectAccessible(page);

  await getRows(page).click();
  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Share' }).click();

  const download = await downloadEvent;
  expect(download.suggestedFilename()).toBe(`saldika-receipt-${topUp.reference}.pdf`);
  expect(await readFile(await download.path(), 'latin1')).toMatch(/^%PDF-.*%%EOF\s*$/s);
});

test('the list is narrowed by a search and by a card', async ({ page, rider }) => {
  const topUp = await rider.buyTopUp(await rider.linkNewCard({ alias: 'Lucía' }));
  await rider.buyTopUp(await rider.linkNewCard({ alias: 'Work' }));
  await page.goto('/receipts');
  const search = page.getByRole('searchbox', { name: 'Search receipts' });

  await search.fill(` ${topUp.reference.toLowerCase()}\t`);
  await expect(getRows(page)).toHaveText([/Lucía/]);

  await page.getByRole('radio', { name: 'Work' }).press('Space');
  await expect(page.getByRole('button', { name: 'Show all receipts' })).toBeVisible();

  await page.getByRole('button', { name: 'Clear search' }).click();
  await expect(getRows(page)).toHaveText([/Work/]);

  await page.getByRole('radio', { name: 'All cards' }).click();
  await expect(getRows(page)).toHaveText([/Work/, /Lucía/]);
});

test('a page that failed to load is retried and reaches the oldest receipt', async ({
  page,
  rider,
}) => {
  await rider.buyTopUp(await rider.linkNewCard({ alias: 'Oldest' }));
  const card = await rider.linkNewCard();
  for (let index = 0; index < 30; index++) await rider.startTopUp(card, { amountCents: 500 });
  await page.route(
    /before=/,
    (route) =>
      route.fulfill({ status: 503, json: { code: 'service_unavailable', message: 'Overloaded' } }),
    { times: 1 },
  );
  await page.goto('/receipts');
  await getRows(page).first().hover();

  const retry = page.getByRole('button', { name: 'Try again' });
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(retry).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [50] });
  await retry.click();

  await expect(getRows(page).last()).toContainText('Oldest');
});

test('an unlinked card keeps its receipts', async ({ page, rider }) => {
  const card = await rider.linkNewCard();
  await rider.buyTopUp(card);
  await rider.delete(`/cards/${card.id}`);

  await page.goto('/receipts');

  await expect(getRows(page)).toContainText([card.number.slice(-4)]);
});

test('an unreachable server is not shown as an empty list', async ({ page, rider: _rider }) => {
  await setApiDown(page, true);
  await page.goto('/receipts');
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  await expect(page.getByText('No top-ups yet')).toBeHidden();

  await setApiDown(page, false);

  await expect(page.getByText('No top-ups yet')).toBeVisible();
});

test('See all on Card Detail opens the receipts of that card', async ({ page, rider }) => {
  const card = await rider.linkNewCard({ alias: 'Work' });
  for (let index = 0; index < 7; index++) await rider.buyTopUp(card);
  await page.goto(`/cards/${card.id}`);

  await page.getByRole('button', { name: 'See all' }).click();

  await expect(page.getByRole('radio', { name: 'Work' })).toBeChecked();
});

test('a link to the receipt of another account is not found', async ({
  page,
  harness,
  rider: _rider,
}) => {
  const otherRider = await harness.signIn();
  const topUp = await otherRider.buyTopUp(await otherRider.linkNewCard());
  await page.goto(`/top-ups/${topUp.id}`);
  await expect(page.getByText('We can’t find this receipt')).toBeVisible();

  await page.getByRole('button', { name: 'Show all receipts' }).click();

  await expect(page.getByText('No top-ups yet')).toBeVisible();
});
