import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { setApiDown } from './support/network';
import { requestCode, signInByEmail } from './support/signInSteps';

const EMAIL = 'new.rider@example.com';

test('acceptance check 1: Empty account', async ({ page, harness }) => {
  await page.goto('/');
  await signInByEmail(page, harness.devConsole, EMAIL);

  await expect(page.getByText('No cards linked yet')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Link a card' })).toBeEnabled();
  await expectAccessible(page);
});

test('a malformed address shows an error beside the field', async ({ page }) => {
  await page.goto('/sign-in');
  await page.getByLabel('Email address').fill('rider.example.com');
  await page.keyboard.press('Enter');

  await expect(page.getByRole('alert')).toHaveText(/Enter an email address/);
  await expect(page.getByLabel('Email address')).toHaveValue('rider.example.com');
  await expectAccessible(page);
});

test('a wrong code is cleared, and the right one can then be pasted', async ({ page, harness }) => {
  await page.goto('/');
  await requestCode(page, ' New.Rider@Example.com ');
  const code = await harness.devConsole.waitForSignInCode(EMAIL);

  await page.keyboard.type(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toHaveText(/wrong or has expired/);
  await expect(page.getByLabel('Sign-in code')).toHaveValue('');
  await expectAccessible(page);

  await page.keyboard.insertText(`${code.slice(0, 3)} ${code.slice(3)}`);
  await expect(page.getByText('No cards linked yet')).toBeVisible();
});

test('a code that could not be sent is kept for a retry', async ({ page, harness }) => {
  await page.goto('/');
  await requestCode(page, EMAIL);
  await setApiDown(page, true);
  await page.keyboard.type(await harness.devConsole.waitForSignInCode(EMAIL));
  await expect(page.getByRole('alert')).toHaveText(/Offline/);

  await setApiDown(page, false);
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByText('No cards linked yet')).toBeVisible();
});

test('a new code can be requested after the countdown', async ({ page, harness }) => {
  await page.clock.install();
  await page.goto('/');
  await requestCode(page, EMAIL);
  await expect(page.getByRole('button', { name: 'Send a new code' })).toBeHidden();

  await page.clock.fastForward('01:00');
  await page.getByRole('button', { name: 'Send a new code' }).click();
  await expect.poll(() => harness.devConsole.getMail(EMAIL)).toHaveLength(2);
});

test('closing the passkey page shows an error with a retry', async ({ page }) => {
  await page.goto('/');
  const popup = page.waitForEvent('popup');
  await page.getByRole('button', { name: 'Sign in with a passkey' }).click();
  await (await popup).close();

  await expect(page.getByRole('alert')).toHaveText(/wasn’t completed/);
  await expect(page.getByRole('button', { name: 'Try the passkey again' })).toBeEnabled();
  await expectAccessible(page);
});

test.describe('on a Spanish phone', () => {
  test.use({ locale: 'es-ES' });

  test('Welcome is in Spanish', async ({ page }) => {
    await page.goto('/');
    await expect(page.getByRole('button', { name: 'Continuar con el correo' })).toBeVisible();
    await expect(page.locator('html')).toHaveAttribute('lang', 'es');
  });
});
