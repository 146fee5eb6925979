import { expect, type Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/** Ignores the screens lower in the stack, which stay in the document while hidden. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.locator('#root').getByText(text).filter({ visible: true });
}

export async function expectHeading(page: Page, name: string) {
  await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
}

/** Goes from the first Top Up step to the review. */
export async function continueToReview(page: Page, channel: 'Online' | 'NFC' = 'Online') {
  await getButton(page, 'Continue').click();
  await page.getByRole('radio', { name: `${channel},` }).click();
  await getButton(page, 'Continue').click();
  await expectHeading(page, 'Review');
}

/** Opens the review of a €10 wallet top-up, which is the suggested amount. */
export async function openWalletReview(
  page: Page,
  card: { id: string },
  channel?: 'Online' | 'NFC',
) {
  await page.goto(`/cards/${card.id}/top-up`);
  await continueToReview(page, channel);
}

export async function pressPay(page: Page) {
  await getButton(page, /^Pay €/).click();
}

export async function completeCheckoutPage(page: Page, buttonName: string | RegExp = /^Pay €/) {
  await expectHeading(page, 'Test checkout');
  await getButton(page, buttonName).click();
}

export async function chooseLinkMethod(page: Page, methodName: string) {
  await page.goto('/link-card');
  await page.getByRole('button', { name: `${methodName},` }).click();
}

export async function confirmLink(page: Page) {
  await getButton(page, 'Link card').click();
  await expectHeading(page, 'My Cards');
}

/** Lets each request to `url` reach the server, and reports a network timeout to the app. */
export async function dropReplies(page: Page, url: string, options?: { times: number }) {
  await page.route(url, (route) => route.fetch().then(() => route.abort('timedout')), options);
}
