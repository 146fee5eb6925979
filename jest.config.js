const SCRIPT_PATTERN = '\\.[jt]sx?$';

function createProject(preset) {
  const [transformer, babelOptions] = preset.transform[SCRIPT_PATTERN];
  // Jest rejects watchPlugins inside a project.
  const { watchPlugins, ...projectOptions } = preset;

  return {
    ...projectOptions,
    roots: ['<rootDir>/test/native'],
    testMatch: ['**/*.test.ts?(x)'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['<rootDir>/test/native/support/setUpEnvironment.ts', ...preset.setupFiles],
    setupFilesAfterEnv: ['<rootDir>/test/native/support/setUpDevice.ts'],
    transform: {
      ...preset.transform,
      // Metro handles import() itself, so Expo's Babel preset leaves it untransformed.
      [SCRIPT_PATTERN]: [
        transformer,
        { ...babelOptions, plugins: ['@babel/plugin-transform-dynamic-import'] },
      ],
    },
    // uuid is published only as an ES module.
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('|expo|', '|expo|uuid|'),
    ),
  };
}

module.exports = {
  projects: [require('jest-expo/ios/jest-preset'), require('jest-expo/android/jest-preset')].map(
    createProject,
  ),
  globalSetup: '<rootDir>/test/native/support/startBackends.js',
  globalTeardown: '<rootDir>/test/native/support/stopBackends.js',
  maxWorkers: 2,
  // With an empty cache, the first render waits for Babel to transform React Native.
  testTimeout: 180_000,
};
