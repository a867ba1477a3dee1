const { availableParallelism } = require('node:os');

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
  maxWorkers: Math.min(availableParallelism(), 4),
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    rootDir: __dirname,
    testMatch: ['<rootDir>/src/**/*.test.tsx', '<rootDir>/src/platform/**/*.test.ts'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/jest-setup.ts'],
    // Metro also compiles for Hermes, which needs fewer transforms than the preset's default.
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform } },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(?!${ESM_PACKAGE_PREFIXES.join('|')})`],
  })),
};
