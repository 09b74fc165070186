import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,server,dev}/src/**/*.test.ts', 'test/{api,system}/**/*.test.ts'],
    // Tests share nothing but modules, so loading the server once per worker is enough.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
