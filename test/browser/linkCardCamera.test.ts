import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { toBuffer } from 'qrcode';
import sharp from 'sharp';

import { groupCardDigits } from '../../domain/cardNumber';
import { expectAccessible } from './support/accessibility';
import { findChromium } from './support/chromium';
import { expect, test } from './support/fixtures';
import { chooseLinkMethod, confirmLink, getButton, getVisibleText } from './support/purchaseSteps';

/** Chromium reads this file each time that a page opens the camera. */
const VIDEO_PATH = path.join(tmpdir(), `saldika-camera-${process.pid}.mjpeg`);
const PHOTO_DIRECTORY = path.join(__dirname, '../fixtures/photos');
const UPRIGHT_PHOTO_NUMBER = '614757428733';

test.use({
  permissions: ['camera'],
  launchOptions: {
    executablePath: findChromium(),
    args: ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${VIDEO_PATH}`],
  },
});

test.afterEach(() => rm(VIDEO_PATH, { force: true }));

async function showToCamera(image: Buffer | string) {
  await sharp(image)
    .resize(1280, 960, { fit: 'contain', background: 'white' })
    .jpeg({ quality: 90 })
    .toFile(VIDEO_PATH);
}

async function showQrCode(content: string) {
  await showToCamera(await toBuffer(content, { scale: 16, margin: 14 }));
}

test('a card is linked by its QR code, with no request to another host', async ({
  page,
  harness,
  rider,
}) => {
  const { number } = await harness.devConsole.issueCard({ model: 'qr' });
  await showQrCode((await rider.get('/config')).body.cardLinkPrefix + number);
  const origins = new Set<string>();
  page.on('request', (request) => origins.add(new URL(request.url()).origin));

  await chooseLinkMethod(page, 'Scan the QR code');
  await confirmLink(page);

  expect((await rider.get('/cards')).body).toMatchObject([{ number, linkMethod: 'qr' }]);
  expect([...origins]).toEqual([harness.appUrl]);
});

test('any other QR code is refused and not opened', async ({
  page,
  context,
  harness,
  rider: _rider,
}) => {
  await showQrCode(`${harness.appUrl}/account`);
  await chooseLinkMethod(page, 'Scan the QR code');

  await expect(page.getByRole('alert')).toHaveText('That QR code isn’t a transit card.');
  await expectAccessible(page);
  expect(context.pages().map((tab) => tab.url())).toEqual([`${harness.appUrl}/link-card/qr`]);
});

test('a card is linked from a photo once the rider confirms the number', async ({
  page,
  harness,
  rider,
}) => {
  const { number } = await harness.devConsole.issueCard({ number: UPRIGHT_PHOTO_NUMBER });
  await showToCamera(path.join(PHOTO_DIRECTORY, 'upright.jpg'));
  await chooseLinkMethod(page, 'Take a photo');
  // The first frames of a camera are blank, and a rider aims before pressing the button.
  await page.waitForFunction(() => (document.querySelector('video')?.currentTime ?? 0) > 0.5);
  await getButton(page, 'Take photo').click();

  await expect(page.getByRole('textbox', { name: 'Card number' })).toHaveValue(
    groupCardDigits(number),
    { timeout: 30_000 },
  );
  await getButton(page, 'Continue').click();
  await confirmLink(page);
  expect((await rider.get('/cards')).body).toMatchObject([{ number, linkMethod: 'photo' }]);
});

test('a denied camera explains why it is needed and falls back to manual entry', async ({
  page,
  context,
  harness,
  rider,
}) => {
  const { number } = await harness.devConsole.issueCard();
  await showQrCode(number);
  await context.clearPermissions();
  // Granting an empty list denies every permission.
  await context.grantPermissions([]);
  await chooseLinkMethod(page, 'Scan the QR code');

  await expect(getVisibleText(page, 'We use it only to read your card’s number')).toBeVisible();
  await page.getByRole('textbox', { name: 'Card number' }).fill(number);
  await getButton(page, 'Continue').click();
  await confirmLink(page);
  expect((await rider.get('/cards')).body).toMatchObject([{ number, linkMethod: 'manual' }]);
});
