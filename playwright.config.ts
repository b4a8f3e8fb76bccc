import {defineConfig} from '@playwright/test';

export default defineConfig({
  globalSetup: './test/support/globalSetup.ts',
  tsconfig: './server/tsconfig.json',
  fullyParallel: true,
  forbidOnly: true,
  workers: 3,
  timeout: 60_000,
  expect: {timeout: 10_000},
  reporter: 'dot',
  projects: [
    {name: 'server', testDir: 'test/server'},
    {name: 'browser setup', testMatch: 'test/support/browser.setup.ts'},
    {
      name: 'browser',
      testDir: 'test/acceptance',
      dependencies: ['browser setup'],
    },
  ],
});
