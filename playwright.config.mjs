import { defineConfig } from '@playwright/test';
import { launchOptions, PHONE } from './test/browser/support/chromium.mjs';

const port = Number(process.env.TEST_PORT ?? 5197);

const BUILD = '--mode development --outDir ../build/tested --logLevel error';

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    ...PHONE,
    actionTimeout: 30_000,
    launchOptions: launchOptions(),
    screenshot: 'only-on-failure',
  },
  // A build, since Vite allows one dev server and yours may be running. It is a
  // development one, so that React's warnings still reach the console.
  webServer: {
    command: `vite build ${BUILD} && vite preview ${BUILD} --port ${port} --strictPort`,
    env: { NODE_ENV: 'development' },
    port,
  },
});
