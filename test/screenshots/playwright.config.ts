// Captures every state in each size and theme. It reuses a preview that is
// already running on port PORT.

import path from 'node:path';
import { defineConfig } from '@playwright/test';
import {
  createPreviewConfig,
  OUTPUT_DIRECTORY,
} from '../browser/previewConfig';
import type { ScreenshotOptions } from './fixtures';

const PHONES = [
  { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
];
const COLOR_SCHEMES = ['light', 'dark'] as const;

export default defineConfig<ScreenshotOptions>(
  createPreviewConfig({
    port: process.env.PORT ?? '8080',
    reuseExistingServer: true,
  }),
  {
    outputDir: path.join(OUTPUT_DIRECTORY, 'screenshot-tests'),
    fullyParallel: true,
    timeout: 60_000,
    expect: { timeout: 15_000 },
    use: {
      actionTimeout: 15_000,
      deviceScaleFactor: 2,
      contextOptions: { reducedMotion: 'reduce' },
    },
    projects: PHONES.flatMap(({ width, height, insets }) =>
      COLOR_SCHEMES.map(colorScheme => ({
        name: `${width}x${height}-${colorScheme}`,
        use: { viewport: { width, height }, colorScheme, insets },
      }))
    ),
  }
);
