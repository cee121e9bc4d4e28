import path from 'node:path';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': path.join(import.meta.dirname, 'app/mobile-app/src') } },
  test: {
    include: ['{packages,server,tools,portals}/**/__tests__/**/*.test.ts', 'dev/src/**/*.test.ts'],
    setupFiles: ['dotenv/config'],
    env: { DOTENV_CONFIG_QUIET: 'true' },
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
