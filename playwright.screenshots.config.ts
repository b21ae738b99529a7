import { defineConfig } from '@playwright/test';

import testConfig from './playwright.config';

export default defineConfig({
  ...testConfig,
  testMatch: 'screens/screenshots.ts',
  reporter: 'dot',
  use: { ...testConfig.use, contextOptions: { reducedMotion: 'reduce' } },
});
