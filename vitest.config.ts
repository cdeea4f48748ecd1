import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{contract,server,dev/server}/**/*.test.ts'],
    // A test bank opens up to 30 connections, and PostgreSQL allows 100 by default.
    maxWorkers: 3,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    restoreMocks: true,
    // Far from Amsterdam, so that code which leans on the server's zone fails.
    env: { TZ: 'Pacific/Auckland' },
  },
});
