import type { Page } from '@playwright/test';

import { expectAccessible } from './support/accessibility';
import { expect, test as base } from './support/fixtures';

const test = base.extend({
  /** A paid €10 top-up that waits for a bus, with its receipt open on `page`. */
  async topUp({ page, rider }, provide) {
    const topUp = await rider.buyTopUp(await rider.linkNewCard());
    await page.goto(`/top-ups/${topUp.id}`);
    await expect(page.getByText('Pending on card')).toBeVisible();
    await provide(topUp);
  },
});

const getSteps = (page: Page) =>
  page.getByRole('list', { name: 'Where is my money?' }).getByRole('listitem');

test('the timeline follows a top-up from its payment to the bus', async ({
  page,
  harness,
  topUp,
}) => {
  const readyTime = new Date(topUp.readyAt).toLocaleTimeString('en-GB', {
    timeZone: 'Europe/Madrid',
    timeStyle: 'short',
  });
  await expect(getSteps(page)).toContainText([
    'Payment received',
    'Sent to the operator',
    `Ready on any bus from about ${readyTime}`,
  ]);
  await expect(getSteps(page).last()).toHaveAccessibleName('Still to come, Loaded onto the card');
  await expectAccessible(page);

  await harness.devConsole.advanceClock(61);
  await harness.devConsole.ride(topUp.cardNumber, 0);
  await harness.devConsole.advanceClock(0);
  await page.getByRole('button', { name: 'Refresh' }).click();

  await expect(getSteps(page).last()).toHaveAccessibleName(/^Done, Loaded onto the card/);
});

test('a waiting top-up is cancelled for a refund', async ({ page, harness, topUp }) => {
  await page.getByRole('button', { name: 'Cancel for a refund' }).click();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Yes, cancel it' }).click();

  await expect(getSteps(page).last()).toContainText('€10.00 returned to you');
  expect(await harness.devConsole.getBooks(topUp.cardNumber)).toEqual({
    capturedCents: 1000,
    refundedCents: 1000,
    loadedCents: 0,
  });
});

test('a cancellation that a bus beats says so and refunds nothing', async ({
  page,
  harness,
  topUp,
}) => {
  await page.getByRole('button', { name: 'Cancel for a refund' }).click();
  await harness.devConsole.advanceClock(61);
  await harness.devConsole.ride(topUp.cardNumber, 0);
  await page.getByRole('button', { name: 'Yes, cancel it' }).click();

  await expect(page.getByRole('alert')).toContainText('Too late to cancel');
  await expect(getSteps(page).last()).toHaveAccessibleName(/^Done, Loaded onto the card/);
  expect(await harness.devConsole.getBooks(topUp.cardNumber)).toEqual({
    capturedCents: 1000,
    refundedCents: 0,
    loadedCents: 1000,
  });
});

test('keyboard focus enters a dialog and returns to its button', async ({
  page,
  topUp: _topUp,
}) => {
  const cancelButton = page.getByRole('button', { name: 'Cancel for a refund' });
  await cancelButton.press('Enter');
  await expect(page.getByRole('dialog').getByRole('button', { name: 'Close' })).toBeFocused();

  await page.keyboard.press('Escape');

  await expect(cancelButton).toBeFocused();
});

test('a tap copies the reference', async ({ page, context, topUp }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);

  await page.getByRole('button', { name: 'Copy reference' }).click();

  await expect(page.getByRole('alert')).toHaveText('Reference copied');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(topUp.reference);
});

test('View opens the PDF in a new tab', async ({ page, topUp: _topUp }) => {
  const popupEvent = page.waitForEvent('popup');
  await page.getByRole('button', { name: 'View' }).click();

  const tab = await popupEvent;
  await tab.waitForURL(/^blob:/, { waitUntil: 'commit' });
  expect(await tab.evaluate(() => document.contentType)).toBe('application/pdf');
});

test('an unpaid top-up leads back to its purchase', async ({ page, rider }) => {
  const { body: topUp } = await rider.startTopUp(await rider.linkNewCard());
  await page.goto(`/top-ups/${topUp.id}`);

  await page.getByRole('button', { name: 'Resume payment' }).click();

  await expect(page).toHaveURL(`/purchases/${topUp.id}`);
});
