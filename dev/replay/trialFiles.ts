// Finds and reads trial files.

import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { parseTrial, type Trial } from './trial';

/** Returns `path` itself, or the JSON files directly inside it, by name. */
export function listTrialFiles(path: string): string[] {
  if (!statSync(path).isDirectory()) return [path];
  const fileNames = readdirSync(path).filter(name => /\.json$/i.test(name));
  if (fileNames.length === 0) {
    throw new Error(`${path}: The directory contains no .json file`);
  }
  return fileNames.sort().map(fileName => join(path, fileName));
}

/** Throws an error that starts with `filePath` if the file is malformed. */
export function readTrialFile(filePath: string): Trial {
  try {
    // Unlike readFileSync's own decoding, TextDecoder drops a byte order mark.
    const decoder = new TextDecoder('utf-8', { fatal: true });
    return parseTrial(JSON.parse(decoder.decode(readFileSync(filePath))));
  } catch (error) {
    throw new Error(`${filePath}: ${(error as Error).message}`, {
      cause: error,
    });
  }
}
