// The Playwright settings that the browser tests and the screenshots share.

import path from 'node:path';
import type { PlaywrightTestConfig } from '@playwright/test';
import which from 'which';

const PROJECT_ROOT = path.resolve(__dirname, '../..');
const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];
const COLD_BUNDLE_TIMEOUT_MS = 600_000;

export const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'out');

function findChromium() {
  const executablePath = CHROMIUM_COMMANDS.map(command =>
    which.sync(command, { nothrow: true })
  ).find(Boolean);
  if (!executablePath) {
    throw new Error(
      `None of these is on PATH: ${CHROMIUM_COMMANDS.join(', ')}`
    );
  }
  return executablePath;
}

export function createPreviewConfig(options: {
  port: string;
  reuseExistingServer: boolean;
}): PlaywrightTestConfig {
  const baseURL = `http://127.0.0.1:${options.port}`;
  return {
    forbidOnly: Boolean(process.env.CI),
    reporter: 'list',
    use: { baseURL, launchOptions: { executablePath: findChromium() } },
    webServer: {
      command: 'npm run dev',
      cwd: PROJECT_ROOT,
      env: { PORT: options.port },
      // Waiting for the bundle keeps its build out of the first test's timeout.
      url: `${baseURL}/dev/main.bundle?platform=web`,
      timeout: COLD_BUNDLE_TIMEOUT_MS,
      reuseExistingServer: options.reuseExistingServer,
    },
  };
}
