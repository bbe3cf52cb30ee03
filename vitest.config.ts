import { defineConfig } from 'vitest/config';
import { workers } from './test/world/workers.ts';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts', 'packages/*/test/**/*.test.ts'],
    globalSetup: 'test/world/template.ts',
    // Loading the server takes longer than most files' tests, so a worker does it once.
    isolate: false,
    fsModuleCache: true,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000 } },
    maxWorkers: workers,
  },
});
