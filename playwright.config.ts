import { defineConfig } from '@playwright/test';
import { requireExecutable } from './tools/findExecutable';

const port = Number(process.env.PREVIEW_PORT ?? 4173);
const viteOptions = '--config dev/preview/vite.config.mts --logLevel error';

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 20_000,
    launchOptions: { executablePath: requireExecutable('chromium', 'chromium-browser') },
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'screenshots', testDir: 'test/screenshots', use: { deviceScaleFactor: 2 } },
    { name: 'bench', testDir: 'bench/screens', timeout: 600_000 },
  ],
  webServer: {
    command: `vite build ${viteOptions} && vite preview ${viteOptions} --host 127.0.0.1 --port ${port}`,
    url: `http://127.0.0.1:${port}`,
    timeout: 300_000,
  },
});
