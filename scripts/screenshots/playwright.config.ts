import { defineConfig } from '@playwright/test';
import path from 'node:path';

import testConfig from '../../playwright.config';

export default defineConfig(testConfig, {
  testDir: '.',
  testMatch: 'captureScreens.ts',
  globalSetup: path.resolve(__dirname, '../..', String(testConfig.globalSetup)),
  use: { deviceScaleFactor: 2 },
});
