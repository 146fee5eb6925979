import 'react-native-gesture-handler/jestSetup';
import { afterEach, jest } from '@jest/globals';
import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

import { setAirplaneMode } from './network';
import { closeApp } from './renderApp';

jest.mock(
  'expo-network',
  () => jest.requireActual<typeof import('./network')>('./network').networkModule,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-crypto', () => ({
  getRandomValues: (bytes: Uint8Array) => globalThis.crypto.getRandomValues(bytes),
}));
// expo-linking reads the scheme from the manifest, which only a native build embeds.
jest.mock('expo-constants', () => {
  const constantsModule = jest.requireActual<typeof import('expo-constants')>('expo-constants');
  const manifest = { executionEnvironment: 'bare', expoConfig: { scheme: 'saldika' } };
  return {
    ...constantsModule,
    __esModule: true,
    default: { ...constantsModule.default, ...manifest },
  };
});

// expo-router's testing library mocks these, with another scheme and without useReducedMotion.
jest.dontMock('expo-linking');
jest.dontMock('react-native-reanimated');
setUpTests();
configure({ asyncUtilTimeout: 20_000 });

afterEach(async () => {
  await closeApp();
  setAirplaneMode(false);
});
