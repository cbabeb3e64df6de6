import { defineConfig } from '@playwright/test';
import { findChromium } from './dev/findChromium';

// Not the port of `npm run dev`, so that both can run at once.
const PORT = Number(process.env.PREVIEW_PORT ?? 3101);
const VITE_OPTIONS = `--config dev/vite.config.mts --outDir ../build/preview-${PORT}`;

export default defineConfig({
  timeout: 120_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  reporter: 'list',
  outputDir: `test-results/${PORT}`,
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 20_000,
    launchOptions: {
      executablePath: findChromium(),
      // The app is offline, so only the preview server is reachable.
      args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1'],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'screenshots', testDir: 'test/screenshots' },
  ],
  webServer: {
    command: `vite build ${VITE_OPTIONS} --logLevel error && vite preview ${VITE_OPTIONS} --port ${PORT}`,
    port: PORT,
    timeout: 300_000,
  },
});
