import { defineConfig } from 'vitest/config';

const EXCLUDED_DIRECTORIES = ['**/node_modules/**', '.cache/**', 'build/**'];
const EMULATOR_TESTS = '**/*.emulator.test.ts';
const CONFORMANCE_TESTS = '**/*.conformance.test.ts';

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'unit',
          include: ['**/*.test.ts'],
          exclude: [...EXCLUDED_DIRECTORIES, EMULATOR_TESTS, CONFORMANCE_TESTS],
          testTimeout: 60_000,
          hookTimeout: 120_000,
        },
      },
      {
        test: {
          name: 'emulator',
          include: [EMULATOR_TESTS],
          exclude: EXCLUDED_DIRECTORIES,
          testTimeout: 120_000,
          hookTimeout: 120_000,
        },
      },
      {
        test: {
          name: 'conformance',
          include: [CONFORMANCE_TESTS],
          exclude: EXCLUDED_DIRECTORIES,
          testTimeout: 600_000,
          hookTimeout: 900_000,
        },
      },
    ],
  },
});
