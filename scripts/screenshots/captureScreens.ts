import path from 'node:path';

import { expect, signInContext, test } from '../../test/browser/support/fixtures';
import { seedFamily } from './seedFamily';
import { writeStrip } from './writeStrip';

const OUTPUT_PATH = path.resolve(__dirname, '../../docs/screenshots.png');

test('docs/screenshots.png', async ({ page, context, harness }) => {
  const { email, childCard, pendingTopUp } = await seedFamily(harness);
  await signInContext(context, harness, email);
  await page.clock.setFixedTime(harness.backend.clock.now());

  const loadedTextByPath = {
    '/': 'Recent top-ups',
    [`/cards/${childCard.id}/top-up`]: 'Custom amount',
    [`/top-ups/${pendingTopUp.id}`]: 'Collect now by NFC',
    [`/cards/${childCard.id}/auto-recharge`]: 'Pay with',
    '/receipts': 'Pending on card',
  };
  const screenshots: Buffer[] = [];
  for (const [screenPath, loadedText] of Object.entries(loadedTextByPath)) {
    await page.goto(screenPath);
    await expect(page.getByText(loadedText)).toBeVisible();
    screenshots.push(await page.screenshot());
  }

  await writeStrip(screenshots, OUTPUT_PATH);
});
