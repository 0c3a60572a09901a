import { defineConfig } from 'vitest/config';

export default defineConfig({
  ssr: { resolve: { conditions: ['source'] } },
  test: {
    // Valhalla's binding aborts the process in a worker thread.
    pool: 'forks',
    testTimeout: 60_000,
    hookTimeout: 180_000,
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: ['{packages,dev,bench,apps/entrance-editor}/**/__tests__/*.test.ts'],
        },
      },
      { extends: true, test: { name: 'server', include: ['apps/server/{src,test}/**/*.test.ts'] } },
      {
        extends: true,
        test: {
          name: 'e2e',
          include: ['e2e/{app,server}/*.test.ts'],
          globalSetup: 'e2e/support/global-setup.ts',
          testTimeout: 180_000,
          expect: { poll: { timeout: 20_000 } },
        },
      },
      {
        extends: true,
        test: {
          name: 'maps',
          include: ['e2e/maps/*.test.ts'],
          // The tests share imported maps.
          fileParallelism: false,
          testTimeout: 600_000,
          hookTimeout: 900_000,
          expect: { poll: { timeout: 20_000 } },
        },
      },
      {
        extends: true,
        test: {
          name: 'cluster',
          include: ['e2e/cluster/*.test.ts'],

          expect: { poll: { timeout: 20_000 } },
        },
      },
    ],
  },
});
