const ESM_PACKAGE_PREFIXES = [
  '@expo',
  '@gorhom',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'expo',
  'mrz',
  'p-limit',
  'react-native',
  'standard-navigation',
  'uint8array-extras',
  'uuid',
  'yocto-queue',
];

// Jest runs the tests that need React Native, once as each OS. Vitest runs the others.
module.exports = {
  testTimeout: 60_000,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    rootDir: __dirname,
    testMatch: ['<rootDir>/src/**/*.test.tsx', '<rootDir>/src/platform/**/*.test.ts'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/jest-setup.ts'],
    transformIgnorePatterns: [`/node_modules/(?!${ESM_PACKAGE_PREFIXES.join('|')})`],
  })),
};
