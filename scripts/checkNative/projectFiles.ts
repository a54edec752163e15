// Reads the project's files. Paths are relative to the working directory, which
// `npm run` sets to the project root.

import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { TONE_IDS } from '../../src/domain/settings';

const FONT_DIRECTORY = 'src/assets/fonts';
const TONE_DIRECTORY = 'src/assets/tones';

const COMMENT_OR_STRING =
  /\/\/.*|\/\*[\s\S]*?\*\/|("(?:\\.|[^"\\\n])*"|'(?:\\.|[^'\\\n])*')/g;

/** Lists the files under `directory`, at any depth, with one of `extensions`. */
export function listFiles(directory: string, extensions: string[]): string[] {
  if (!existsSync(directory)) return [];
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter(fileName => extensions.includes(path.extname(fileName)))
    .map(fileName => path.join(directory, fileName));
}

export function listFontPaths(): string[] {
  return listFiles(FONT_DIRECTORY, ['.ttf']);
}

/** The tones that the app offers, whether or not their files exist. */
export function listTonePaths(): string[] {
  return TONE_IDS.map(toneId => path.join(TONE_DIRECTORY, `${toneId}.wav`));
}

/**
 * Removes comments, so that commented-out code satisfies no check, and collapses
 * whitespace, so that line wrapping fails none.
 */
export function readSource(filePath: string): string {
  return readFileSync(filePath, 'utf8')
    .replace(
      COMMENT_OR_STRING,
      (_match, stringLiteral?: string) => stringLiteral ?? ''
    )
    .replace(/\s+/g, ' ');
}
