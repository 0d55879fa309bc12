import { defineConfig } from '@playwright/test'
import { findBrowser } from './scripts/find-browser.js'

export default defineConfig({
  testDir: 'e2e',
  outputDir: 'reports/e2e',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/Rome',
    colorScheme: 'light',
    actionTimeout: 15_000,
    // With the worker in the way, a test could not see or stop requests. Offline tests allow it.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
    launchOptions: {
      // Without one, Playwright uses its own download.
      executablePath: findBrowser(),
      args: ['--use-angle=swiftshader', '--enable-unsafe-swiftshader'],
    },
  },
})
