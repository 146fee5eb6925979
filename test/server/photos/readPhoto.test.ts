import { readFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { createPhotoReader } from '../../../server/photos/photoReader';
import type { Rider } from '../../support/rider';
import { setUpBackend } from '../../support/setUpBackend';

const MAX_PHOTO_BYTES = 10 * 1024 * 1024;

const harness = setUpBackend();
let rider: Rider;

beforeAll(async () => {
  rider = await harness.signIn();
});

function readFixture(fileName: string) {
  return readFileSync(path.join(__dirname, '../../fixtures/photos', fileName));
}

function uploadPhoto(content: Uint8Array | string, client = rider, fieldName = 'photo') {
  const form = new FormData();
  form.append(fieldName, new Blob([content], { type: 'image/jpeg' }), 'card.jpg');
  return client.post('/cards/read-photo', form);
}

describe('reading a photo', () => {
  test.each([
    ['upright.jpg', '614757428733'],
    ['upsideDown.jpg', '000182400960'],
    ['sideways.jpg', '194159562942'],
  ])('%s gives %s', async (fileName, number) => {
    expect((await uploadPhoto(readFixture(fileName))).body).toEqual({ number });
  });

  test('a greyscale PNG with transparency gives its number', async () => {
    const png = await sharp(readFixture('upright.jpg'))
      .toColourspace('b-w')
      .ensureAlpha()
      .png()
      .toBuffer();

    expect((await uploadPhoto(png)).body).toEqual({ number: '614757428733' });
  });

  test('a partly covered number is unreadable', async () => {
    const response = await uploadPhoto(readFixture('covered.jpg'));

    expect(response).toMatchObject({ status: 422, body: { code: 'photo_unreadable' } });
  });
});

describe('refusing an upload', () => {
  test.each([
    ['an empty file', ''],
    ['text', '614757428733'],
    ['an SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="10" height="10"/>'],
    ['a truncated JPEG', readFixture('upright.jpg').subarray(0, 20_000)],
  ])('%s is invalid', async (_description, content) => {
    expect(await uploadPhoto(content)).toMatchObject({
      status: 422,
      body: { code: 'photo_invalid' },
    });
  });

  test('a form with no photo field is invalid', async () => {
    expect((await uploadPhoto(readFixture('upright.jpg'), rider, 'image')).status).toBe(422);
  });

  test('a JSON body is an unsupported media type', async () => {
    expect((await rider.post('/cards/read-photo', { photo: 'AAAA' })).status).toBe(415);
  });

  test.each(['multipart/form-data', 'multipart/form-data; boundary=absent'])(
    'a malformed body of type %s is a bad request',
    async (contentType) => {
      const response = await rider.post('/cards/read-photo', {}, { 'content-type': contentType });

      expect(response.status).toBe(400);
    },
  );

  test.each([MAX_PHOTO_BYTES + 1, 3 * MAX_PHOTO_BYTES])(
    '%i bytes are too large',
    async (byteCount) => {
      expect((await uploadPhoto(new Uint8Array(byteCount))).status).toBe(413);
    },
  );

  test('more than 50 megapixels in the header are too large', async () => {
    const jpeg = readFixture('upright.jpg');
    const frameHeaderOffset = jpeg.indexOf('ffc0', 0, 'hex');
    jpeg.writeUInt16BE(5001, frameHeaderOffset + 5);
    jpeg.writeUInt16BE(10_000, frameHeaderOffset + 7);

    expect((await uploadPhoto(jpeg)).status).toBe(413);
  });

  test('a photo past the bound of the queue is refused', async () => {
    const reader = createPhotoReader();
    onTestFinished(() => reader.close());
    const config = await harness.context.catalog.getConfig();
    const photo = readFixture('upright.jpg');

    const readings = Array.from({ length: 12 }, () => reader.readCardNumber(photo, config));

    await expect(Promise.all(readings)).rejects.toMatchObject({ code: 'service_unavailable' });
  });

  test('an account is limited to 120 photos an hour', async () => {
    const newRider = await harness.signIn();
    for (let count = 0; count < 120; count++) await uploadPhoto('', newRider);

    expect((await uploadPhoto('', newRider)).status).toBe(429);
    expect((await uploadPhoto('', rider)).status).toBe(422);
  });
});
