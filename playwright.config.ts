import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './scripts/chromium';

const TIME_ZONE = 'Europe/London';
const PORT = 4173;

// The test builders format local times too, so the workers share the browser's zone.
process.env.TZ = TIME_ZONE;

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'dot',
  timeout: 180_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: `http://localhost:${PORT}`,
    launchOptions: getLaunchOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: TIME_ZONE,
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
  webServer: { command: `sirv dev/dist --single --quiet --host localhost --port ${PORT}`, port: PORT },
});
