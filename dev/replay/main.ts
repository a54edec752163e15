// The `npm run replay` command: prints one JSON line for each trial.

import { replayTrial } from './replayTrial';
import { listTrialFiles, readTrialFile } from './trialFiles';

async function replayPaths(paths: string[]): Promise<void> {
  if (paths.length === 0) {
    throw new Error('Usage: npm run replay -- FILE_OR_DIRECTORY...');
  }
  for (const filePath of paths.flatMap(listTrialFiles)) {
    console.log(JSON.stringify(await replayTrial(readTrialFile(filePath))));
  }
}

replayPaths(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
