import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { recordApiRequests } from './support/network';
import { signInByEmail } from './support/signInSteps';

const ACCESS_TOKEN_EXPIRY_MINUTES = 16;
const REFRESH_TOKEN_EXPIRY_MINUTES = 91 * 24 * 60;

const getWelcomeButton = (page: Page) => page.getByRole('button', { name: 'Continue with email' });

test('a guest’s deep link opens Welcome and requests nothing', async ({ page, harness }) => {
  const card = await (await harness.signIn()).linkNewCard();
  const requests = recordApiRequests(page);

  for (const path of [`/cards/${card.id}`, `/cards/${card.id}/top-up`, '/receipts']) {
    await page.goto(path);
    await expect(getWelcomeButton(page)).toBeVisible();
  }
  expect(requests).toEqual([]);
});

test('an unknown route has a screen that leads home', async ({ page }) => {
  await page.goto('/no/such/page');
  await page.getByRole('button', { name: 'Go to the home screen' }).click();
  await expect(getWelcomeButton(page)).toBeVisible();
});

test('parallel 401s share one refresh', async ({ page, harness, rider }) => {
  await rider.linkNewCard({ walletBalanceCents: 300 });
  await harness.devConsole.advanceClock(ACCESS_TOKEN_EXPIRY_MINUTES);
  const requests = recordApiRequests(page);

  await page.goto('/');
  // The ride count needs the replies to both GET /cards and GET /overview.
  await expect(page.getByText('About 2 rides')).toBeVisible();
  expect(requests.filter((request) => request === 'POST /auth/refresh')).toHaveLength(1);
});

test('a token known to have expired is refreshed before it is used', async ({ page, rider }) => {
  await rider.linkNewCard({ walletBalanceCents: 300 });
  await page.clock.install({ time: Date.now() + ACCESS_TOKEN_EXPIRY_MINUTES * 60_000 });
  const requests = recordApiRequests(page);

  await page.goto('/');
  await expect(page.getByText('About 2 rides')).toBeVisible();
  expect(requests.lastIndexOf('POST /auth/refresh')).toBe(0);
});

test('a refresh whose reply is lost does not sign out', async ({ page, harness, rider }) => {
  await rider.linkNewCard({ walletBalanceCents: 300 });
  await harness.devConsole.advanceClock(ACCESS_TOKEN_EXPIRY_MINUTES);
  await page.route(
    '**/auth/refresh',
    async (route) => {
      await route.fetch();
      await route.abort('timedout');
    },
    { times: 1 },
  );

  await page.goto('/');
  await expect(page.getByText('€3.00')).toBeVisible();
});

test('two tabs stay signed in across token rotations', async ({
  page,
  context,
  harness,
  rider,
}) => {
  const card = await rider.linkNewCard({ walletBalanceCents: 300 });
  const tabs = [page, await context.newPage()];
  for (const tab of tabs) await tab.goto('/');

  for (const euros of [4, 5, 6]) {
    await harness.devConsole.updateCard(card.number, { walletBalanceCents: euros * 100 });
    await harness.devConsole.advanceClock(ACCESS_TOKEN_EXPIRY_MINUTES);
    await Promise.all(tabs.map((tab) => tab.getByRole('button', { name: 'Refresh' }).click()));
    for (const tab of tabs) {
      await expect(tab.getByText(`€${euros}.00`)).toBeVisible();
      await expect(tab.getByRole('button', { name: 'Refresh' })).toHaveAttribute(
        'aria-busy',
        'false',
      );
    }
  }
});

test('an expired sign-in returns to Welcome and leaves nothing for the next account', async ({
  page,
  harness,
  rider,
}) => {
  const card = await rider.linkNewCard({ walletBalanceCents: 300 });
  await page.goto('/');
  await page.getByRole('button', { name: 'About 2 rides' }).click();
  await page.getByRole('button', { name: 'Top up', exact: true }).click();

  await harness.devConsole.advanceClock(REFRESH_TOKEN_EXPIRY_MINUTES);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(getWelcomeButton(page)).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(card.number);

  await signInByEmail(page, harness.devConsole, 'next.rider@example.com');
  await expect(page.getByText('No cards linked yet')).toBeVisible();
});
