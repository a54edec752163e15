// Text checks on one native source file. Each returns its error messages.

import { existsSync } from 'node:fs';
import { readSource } from './projectFiles';

/** Reports a missing file, or each of `snippets` that the file lacks. */
export function checkSnippets(filePath: string, snippets: string[]): string[] {
  if (!existsSync(filePath)) return [`${filePath} does not exist.`];

  const source = readSource(filePath);
  return snippets
    .filter(snippet => !source.includes(snippet))
    .map(snippet => `${filePath} does not contain \`${snippet}\`.`);
}

/** Reports a missing file, or each of `expectedSignatures` that it lacks. */
export function checkMethods(
  filePath: string,
  expectedSignatures: string[],
  listSignatures: (source: string) => string[]
): string[] {
  if (!existsSync(filePath)) return [`${filePath} does not exist.`];
  // Guards against a change in codegen's output that no pattern matches.
  if (expectedSignatures.length === 0) {
    return [`No method was found in the generated spec of ${filePath}.`];
  }

  const signatures = listSignatures(readSource(filePath));
  return expectedSignatures
    .filter(signature => !signatures.includes(signature))
    .map(signature => `${filePath} does not implement \`${signature}\`.`);
}
