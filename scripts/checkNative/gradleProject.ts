// Checks that Gradle packages the fonts and tones, and that Kotlin can play each
// tone. Gradle compiles every Kotlin source without a list.

import { existsSync } from 'node:fs';
import { TONE_IDS } from '../../src/domain/settings';
import { MODULE_DIRECTORY } from './androidModules';
import { listTonePaths } from './projectFiles';
import { checkSnippets } from './sourceChecks';

export function checkGradleProject(): string[] {
  return [
    ...checkSnippets('android/app/build.gradle', [
      'apply from: "shared-assets.gradle"',
    ]),
    ...checkSnippets('android/app/shared-assets.gradle', [
      '.dir("../src/assets")',
      '.dir("fonts")',
      '.dir("tones")',
      'sources.assets.addGeneratedSourceDirectory(syncFonts)',
      'sources.res.addGeneratedSourceDirectory(syncTones)',
    ]),
    ...checkSnippets(
      `${MODULE_DIRECTORY}/AlarmAudioModule.kt`,
      TONE_IDS.map(toneId => `"${toneId}" to R.raw.${toneId}`)
    ),
    ...listTonePaths()
      .filter(tonePath => !existsSync(tonePath))
      .map(tonePath => `${tonePath} does not exist.`),
  ];
}
