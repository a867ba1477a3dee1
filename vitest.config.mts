import { availableParallelism } from 'node:os';

import { defineConfig } from 'vitest/config';

// Jest runs the tests that need React Native: `*.test.tsx` and the adapters in src/platform.
export default defineConfig({
  test: {
    include: ['{apps,bench,dev,packages}/**/*.test.ts'],
    exclude: ['**/node_modules/**', 'apps/mobile/src/platform/**'],
    setupFiles: ['apps/mobile/test/vitest-setup.ts'],
    // No test mocks a module, so each worker loads the core and Skia only once.
    isolate: false,
    maxWorkers: Math.min(availableParallelism(), 4),
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
