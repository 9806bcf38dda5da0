import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: {
    alias: [
      { find: '@', replacement: import.meta.dirname },
      // The build that phones run. Node's speaks gRPC, whose listen stream the emulator can garble.
      {
        find: /^firebase\/firestore$/,
        replacement: `${import.meta.dirname}/node_modules/@firebase/firestore/dist/index.rn.js`,
      },
    ],
  },
  test: {
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: ['**/*.test.ts'],
          exclude: ['**/node_modules', 'test', '.dayward'],
          testTimeout: 30_000,
        },
      },
      ...Object.entries({
        emulated: '{rules,backend,drills}',
        interop: 'interop',
        month: 'month',
      }).map(([name, folders]) => ({
        extends: true as const,
        test: {
          name,
          include: [`test/${folders}/**/*.test.ts`],
          setupFiles: 'test/support/index-check.ts',
          globalSetup: 'test/support/emulators.ts',
          server: { deps: { inline: ['@firebase/firestore'] } },
          testTimeout: 120_000,
          hookTimeout: 120_000,
          expect: { poll: { timeout: 60_000 } },
        },
      })),
      {
        extends: true,
        test: { name: 'samples', include: ['test/samples/**/*.test.ts'], testTimeout: 60_000 },
      },
      {
        extends: true,
        test: {
          name: 'release',
          include: ['test/release/*.test.ts'],
          testTimeout: 900_000,
          hookTimeout: 1_200_000,
        },
      },
    ],
  },
});
