import { defineConfig } from 'vitest/config';

// *.test.ts runs here, *.test.tsx in Jest, and *.spec.ts in Playwright.
export default defineConfig({
  test: {
    include: ['{apps,servers,config,festival,dev,bench}/**/*.test.ts'],
    setupFiles: ['apps/shared/test/seedPropertyTests.ts'],
    testTimeout: 90_000,
    hookTimeout: 30_000,
  },
});
