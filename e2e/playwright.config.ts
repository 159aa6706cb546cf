import {defineConfig} from '@playwright/test';

import loadEnvironmentFile from '../dev/loadEnvironmentFile';
import {getChromiumLaunchOptions} from './support/chromium';

loadEnvironmentFile();

export default defineConfig({
  testMatch: '*.spec.ts',
  globalSetup: './support/exportWebApp.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: '75%',
  reporter: 'list',
  timeout: 180_000,
  expect: {timeout: 20_000},
  use: {
    viewport: {width: 390, height: 844},
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: getChromiumLaunchOptions(),
  },
});
