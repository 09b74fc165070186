import { availableParallelism } from 'node:os';

import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,server,dev}/src/**/*.test.ts', 'test/{api,system}/**/*.test.ts'],
    // Tests share nothing but modules, so loading the server once per worker is enough.
    isolate: false,
    // A file may run several servers, and PostgreSQL allows 100 connections unless told otherwise.
    maxWorkers: availableParallelism() > 2 ? 2 : 1,
    globalSetup: ['test/support/template-database.ts', 'test/support/server-build.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
