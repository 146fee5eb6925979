import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { promisify } from 'node:util';
import { beforeAll, describe, expect, test } from 'vitest';

const EXPO_TIMEOUT_MS = 60_000;

function runExpo(args: string[], env = {}) {
  return promisify(execFile)('npx', ['expo', ...args], {
    env: {
      ...process.env,
      NODE_ENV: undefined,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_DOTENV: '1',
      ...env,
    },
  });
}

describe('the native manifests', () => {
  let config;
  let ios;
  let androidManifest;

  beforeAll(async () => {
    config = JSON.parse((await runExpo(['config', '--type', 'introspect', '--json'])).stdout);
    ios = config.ios;
    androidManifest = config._internal.modResults.android.manifest.manifest;
  }, EXPO_TIMEOUT_MS);

  test('Android requests only the permissions that the app uses', () => {
    const names = androidManifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
    expect(names.sort()).toEqual(['CAMERA', 'INTERNET', 'NFC', 'VIBRATE']);
  });

  test.each(['en', 'es'])('every iOS permission has a reason in %s', (language) => {
    // A build phase of expo-dev-client removes its local network key from release builds.
    const keys = Object.keys(ios.infoPlist).filter(
      (key) => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription',
    );
    const reasons = JSON.parse(readFileSync(config.locales[language], 'utf8')).ios;
    expect(Object.keys(reasons).sort()).toEqual(keys.sort());
  });

  test('iOS may open an ISO 7816 session with the transit card', () => {
    expect(ios.entitlements).toEqual({ 'com.apple.developer.nfc.readersession.formats': ['TAG'] });
    expect(
      ios.infoPlist['com.apple.developer.nfc.readersession.iso7816.select-identifiers'],
    ).toEqual(['F053414C44494B41']);
  });

  test('both platforms open saldika:// links', () => {
    const intentFilters = androidManifest.application[0].activity[0]['intent-filter'];
    expect(intentFilters.flatMap((filter) => filter.data ?? [])).toContainEqual({
      $: { 'android:scheme': 'saldika' },
    });
    expect(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('saldika');
  });
});

test.each([
  ['a missing', ''],
  ['a plain-HTTP', 'http://localhost:3000'],
])(
  'a release build refuses %s API address',
  { timeout: EXPO_TIMEOUT_MS },
  async (_description, apiUrl) => {
    await expect(
      runExpo(['export', '--platform', 'android'], { EXPO_PUBLIC_API_URL: apiUrl }),
    ).rejects.toThrow('needs EXPO_PUBLIC_API_URL to be an https:// URL');
  },
);
