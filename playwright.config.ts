import { defineConfig } from '@playwright/test';
import which from 'which';

const port = process.env.PORT ?? '8091';
const baseURL = `http://localhost:${port}`;

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '*.spec.ts',
  outputDir: process.env.E2E_OUTPUT_DIRECTORY ?? 'build/e2e',
  timeout: 600_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    baseURL,
    viewport: { width: 1366, height: 1024 },
    hasTouch: true,
    locale: 'en-GB',
    actionTimeout: 40_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      // Only WebGL needs the software GPU. Compositing the page on it is several times slower.
      args: [
        '--use-angle=swiftshader',
        '--enable-unsafe-swiftshader',
        '--disable-gpu-compositing',
        '--disable-gpu-rasterization',
      ],
    },
  },
  webServer: {
    command: 'npm run dev',
    env: { PORT: port },
    url: `${baseURL}/dev/preview/main.bundle?platform=web&dev=false`,
    timeout: 600_000,
    reuseExistingServer: !process.env.CI,
  },
});
