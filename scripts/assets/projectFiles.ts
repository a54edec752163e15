// Reads and writes files by their path from the project root.

import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

const PROJECT_ROOT = path.resolve(__dirname, '../..');

export function readProjectFile(relativePath: string): Promise<Buffer> {
  return readFile(path.join(PROJECT_ROOT, relativePath));
}

export async function writeProjectFile(
  relativePath: string,
  content: Buffer | string
): Promise<void> {
  const outputPath = path.join(PROJECT_ROOT, relativePath);
  await mkdir(path.dirname(outputPath), { recursive: true });
  await writeFile(outputPath, content);
  console.log(`Wrote ${relativePath}`);
}
