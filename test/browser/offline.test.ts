import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { recordApiRequests, setAirplaneMode, setApiDown } from './support/network';

test.beforeEach(async ({ page, rider }) => {
  await rider.linkNewCard({ walletBalanceCents: 300 });
  await page.goto('/');
  await expect(page.getByText('About 2 rides')).toBeVisible();
});

test('acceptance check 11: Offline', async ({ page }) => {
  await setAirplaneMode(page, true);
  await page.reload();

  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  await expect(page.getByText('€3.00')).toBeVisible();
  await expect(page.getByText(/Last updated: .*\d\d:\d\d/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Top up' })).toBeDisabled();
  await expect(page.getByRole('button', { name: 'Link a card' })).toBeDisabled();
  await expectAccessible(page);

  await setAirplaneMode(page, false);
  await expect(page.getByRole('button', { name: 'Top up' })).toBeEnabled();
});

test('an API outage costs at most 5 requests in 10 s and ends by itself', async ({ page }) => {
  await setApiDown(page, true);
  await page.clock.install();
  const requests = recordApiRequests(page);
  await page.reload();
  await expect(page.getByText('Saldika isn’t answering')).toBeVisible();

  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 2_000));
  // Steps of one second let each failed probe schedule the next.
  for (let second = 2; second < 10; second++) await page.clock.runFor(1_000);
  expect(requests).toContain('GET /health');
  expect(requests.length).toBeLessThanOrEqual(5);

  await setApiDown(page, false);
  await page.clock.runFor(30_000);
  await page.clock.resume();
  await expect(page.getByRole('button', { name: 'Top up' })).toBeEnabled();
});

test('one failing route does not cause a series of reloads', async ({ page, harness }) => {
  // A push registration that succeeded after the failure would count as a reconnection.
  await harness.devConsole.updatePhone('default', { pushPermission: 'denied' });
  await page.goto('about:blank');
  await page.route('**/api/cards', (route) => route.fulfill({ status: 502, body: 'Bad Gateway' }));
  const requests = recordApiRequests(page);
  const firstProbe = page.waitForRequest('**/api/health');
  await page.goto('/');
  await firstProbe;

  const requestsBeforeProbe = requests.slice(0, requests.indexOf('GET /health'));
  expect(requestsBeforeProbe.sort()).toEqual(['GET /cards', 'GET /overview']);
});

test('cached cards show while the server hangs, then become read-only', async ({ page }) => {
  await page.route('**/api/**', () => undefined);
  await page.clock.install();
  const request = page.waitForRequest('**/api/cards');
  await page.reload();

  await expect(page.getByText('€3.00')).toBeVisible();
  await request;
  await page.clock.fastForward('00:10');
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Top up' })).toBeDisabled();
});

test('with only the card system down, the stored balance keeps its true age', async ({
  page,
  harness,
}) => {
  const lastUpdated = await page.getByText('Last updated').innerText();
  await harness.devConsole.setFaults({ cardSystem: 'down' });
  await harness.devConsole.advanceClock(10);

  await page.getByRole('button', { name: 'Refresh' }).click();
  await expect(page.getByRole('alert')).toHaveText(/card system isn’t answering/);
  await expect(page.getByText('€3.00')).toBeVisible();
  await expect(page.getByText('Last updated')).toHaveText(lastUpdated);
  await expect(page.getByText('Offline')).toBeHidden();
});
