import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': import.meta.dirname } },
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
          globalSetup: 'test/support/emulators.ts',
          testTimeout: 120_000,
          hookTimeout: 120_000,
          expect: { poll: { timeout: 20_000 } },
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
