import { expect, test } from 'vitest';
import { readSettings } from '../../../server/production/settings';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://saldika:hunter2@db.example/saldika',
  PUBLIC_URL: 'https://api.transit.example/',
  SECRET_KEY: 'k'.repeat(32),
  TRUSTED_PROXIES: '10.0.0.0/8, ::1',
  CARD_SYSTEM_URL: 'https://cards.transit.example/v1',
  CARD_SYSTEM_API_KEY: 'card-key',
  HYPERSWITCH_URL: 'https://pay.transit.example',
  HYPERSWITCH_API_KEY: 'pay-key',
  HYPERSWITCH_WEBHOOK_SECRET: 'webhook-key',
  SMTP_URL: 'smtps://mail.transit.example',
  MAIL_FROM: 'Saldika <no-reply@transit.example>',
  RECEIPT_ISSUER_NAME: 'Regional Transit',
  RECEIPT_ISSUER_TAX_ID: 'Q0000000J',
  RECEIPT_ISSUER_ADDRESS: 'Plaza de la Estación 1',
  RECEIPT_TAX_PERCENT: '5.5',
};

test('the required variables are enough, and are normalized', () => {
  expect(readSettings(REQUIRED_VARIABLES).server).toMatchObject({
    publicUrl: 'https://api.transit.example',
    appUrls: ['saldika://'],
    trustedProxies: ['10.0.0.0/8', '::1'],
    receiptIssuer: { taxRateBasisPoints: 550 },
  });
});

test.each(Object.keys(REQUIRED_VARIABLES))('a blank %s is reported as missing', (name) => {
  expect(() => readSettings({ ...REQUIRED_VARIABLES, [name]: ' ' })).toThrow(`${name} is missing`);
});

test.each([
  ['SECRET_KEY', 'too-short'],
  ['DATABASE_URL', 'mysql://saldika:hunter2@db.example/saldika'],
  ['PUBLIC_URL', 'http://api.transit.example'],
  ['PUBLIC_URL', 'https://transit.example/api'],
  ['TRUSTED_PROXIES', 'everyone'],
  ['APP_URLS', 'https://'],
  ['RECEIPT_TAX_PERCENT', '5,5'],
  ['PORT', 'eighty'],
  ['GATEWAY_TIMEOUT_MS', '45000'],
])('%s=%s is reported as invalid, without the value', (name, value) => {
  const readInvalidSettings = () => readSettings({ ...REQUIRED_VARIABLES, [name]: value });

  expect(readInvalidSettings).toThrow(`${name} is invalid`);
  expect(readInvalidSettings).not.toThrow(value);
});

test('an app URL gets a trailing slash, so that it is no prefix of another host', () => {
  const settings = readSettings({ ...REQUIRED_VARIABLES, APP_URLS: 'https://app.transit.example' });

  expect(settings.server.appUrls).toEqual(['https://app.transit.example/']);
});
