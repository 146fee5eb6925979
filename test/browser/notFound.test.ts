import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';

test('a link to an unknown route, card or purchase leads home', async ({ page, rider }) => {
  await rider.linkNewCard({ alias: 'Ana' });

  for (const path of ['/unknown', '/cards/unknown', '/purchases/unknown']) {
    await page.goto(path);
    await expect(page.getByRole('button', { name: 'Go to the home screen' })).toBeVisible();
  }
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Go to the home screen' }).click();

  await expect(page.getByRole('button', { name: /^Ana\. Balance/ })).toBeVisible();
});
