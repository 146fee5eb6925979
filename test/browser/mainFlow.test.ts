import { expect, test } from './support/fixtures';
import { signInByEmail } from './support/signInSteps';

test('a rider signs in, links a card, pays €10 and has it after a ride', async ({
  page,
  harness: { devConsole },
}) => {
  const { number } = await devConsole.issueCard({ walletBalanceCents: 300 });
  const pressButton = (name: string) => page.getByRole('button', { name }).click();
  await page.goto('/');
  await signInByEmail(page, devConsole, 'rider@example.com');

  await pressButton('Link a card');
  await pressButton('Type the number');
  await page.getByRole('textbox', { name: 'Card number' }).fill(number);
  await pressButton('Continue');
  await pressButton('Link card');

  await pressButton('Top up');
  await page.getByRole('radio', { name: '€10', exact: true }).click();
  await pressButton('Continue');
  await page.getByRole('radio', { name: 'Online' }).click();
  await pressButton('Continue');
  await pressButton('Pay €10.00');
  await page.waitForURL(/checkout/);
  await pressButton('Pay');
  await pressButton('Done');
  await expect(page.getByRole('button', { name: 'Balance €3.00' })).toBeVisible();
  await expect(page.getByText('+€10.00 pending')).toBeVisible();
  await expect(page.getByText('applies on next bus use, about 1 h')).toBeVisible();

  await devConsole.advanceClock(61);
  await devConsole.ride(number, 140);
  await pressButton('Refresh');
  await expect(page.getByRole('button', { name: 'Balance €11.60' })).toBeVisible();
  await expect(page.getByText('+€10.00 pending')).toBeHidden();
});
