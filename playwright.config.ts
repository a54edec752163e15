// Runs the browser tests against a preview of their own, on port TEST_PORT.

import path from 'node:path';
import { defineConfig } from '@playwright/test';
import {
  createPreviewConfig,
  OUTPUT_DIRECTORY,
} from './test/browser/previewConfig';

export default defineConfig(
  createPreviewConfig({
    port: process.env.TEST_PORT ?? '8180',
    reuseExistingServer: false,
  }),
  {
    testDir: 'test/browser',
    outputDir: path.join(OUTPUT_DIRECTORY, 'browser-tests'),
    workers: 1,
    timeout: 120_000,
    expect: { timeout: 20_000 },
    use: {
      viewport: { width: 1280, height: 900 },
      screenshot: 'only-on-failure',
    },
  }
);
