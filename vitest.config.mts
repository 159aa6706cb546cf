import {defineConfig} from 'vitest/config';

import {loadEnvironmentFile} from './dev/loadEnvironmentFile';

loadEnvironmentFile();

export default defineConfig({
  test: {
    include: ['{domain,server}/test/**/*.test.ts', 'e2e/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
