import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './test/web/support/chromium';
import type { ProjectOptions } from './test/web/support/fixtures';
import { readScreenshotOptions } from './test/web/support/screenshotOptions';

export default defineConfig<ProjectOptions>({
  globalSetup: './test/web/support/globalSetup.ts',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: getLaunchOptions(),
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'flows', testDir: './test/web', testMatch: '*.spec.ts', fullyParallel: true },
    { name: 'accuracy', testDir: './test/web/accuracy', testMatch: '*.accuracy.ts' },
    {
      name: 'screenshots',
      testDir: './test/web/screenshots',
      testMatch: '*.screens.ts',
      use: { deviceScaleFactor: 2, appDefaults: readScreenshotOptions() },
    },
  ],
});
