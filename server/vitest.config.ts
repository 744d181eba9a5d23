import { defineConfig } from 'vitest/config';

// Each worker holds up to some 20 connections, and PostgreSQL allows 100 by default.
export default defineConfig({
  test: { maxWorkers: 3, globalSetup: './test/globalSetup.ts', testTimeout: 30_000, hookTimeout: 60_000 },
});
