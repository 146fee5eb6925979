import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';

async function downloadStatement(page: Page) {
  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Download statement' }).click();
  const download = await downloadEvent;
  return {
    name: download.suggestedFilename(),
    content: await readFile(await download.path(), 'utf8'),
  };
}

test('a CSV statement for one card lists only its payments', async ({ page, rider }) => {
  const card = await rider.linkNewCard({ alias: 'Work' });
  const includedTopUp = await rider.buyTopUp(card);
  const excludedTopUp = await rider.buyTopUp(await rider.linkNewCard());
  await page.goto('/receipts');
  await page.getByRole('button', { name: 'Statements' }).click();

  await page.getByRole('radio', { name: 'CSV' }).click();
  await page.getByRole('radio', { name: 'Work, General' }).click();
  await expectAccessible(page);

  const { content } = await downloadStatement(page);
  expect(content).toContain(includedTopUp.reference);
  expect(content).not.toContain(excludedTopUp.reference);
});

test('a PDF statement is offered once the typed period is in order', async ({
  page,
  rider: _rider,
}) => {
  await page.goto('/statements');
  await page.getByLabel('First day').fill('2025-03-15');
  await page.getByLabel('Last day').fill('2025-03-14');
  await expect(page.getByRole('alert')).toHaveText('The last day can’t be before the first day.');
  await expect(page.getByRole('button', { name: 'Download statement' })).toBeDisabled();

  await page.getByLabel('Last day').fill('2025-04-14');

  const { name, content } = await downloadStatement(page);
  expect(name).toBe('saldika-statement-2025-03-15-to-2025-04-14.pdf');
  expect(content).toMatch(/^%PDF-/);
});
