// Runs React Native's code generator for each platform, into out/codegen/.

import { execFileSync } from 'node:child_process';
import { mkdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import { codegenConfig } from '../../package.json';

const OUTPUT_DIRECTORY = 'out/codegen';

/** Returns the directory that holds the generated Java classes. */
export function generateAndroidSpecs(): string {
  const { name, type, jsSrcsDir, android } = codegenConfig;
  const outputDirectory = createEmptyDirectory('android');
  const schemaPath = path.join(outputDirectory, 'schema.json');

  // The same two steps as React Native's Gradle plugin.
  runScript(
    '@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js',
    ['--platform=android', schemaPath, jsSrcsDir]
  );
  runScript('react-native/scripts/generate-specs-cli.js', [
    '--platform=android',
    `--schemaPath=${schemaPath}`,
    `--outputDir=${outputDirectory}`,
    `--libraryName=${name}`,
    `--libraryType=${type}`,
    `--javaPackageName=${android.javaPackageName}`,
  ]);
  return path.join(outputDirectory, 'java');
}

/** Returns the path of the generated Objective-C++ header. */
export function generateIosSpecs(): string {
  const { name } = codegenConfig;
  const outputDirectory = createEmptyDirectory('ios');

  runScript('react-native/scripts/generate-codegen-artifacts.js', [
    '--path=.',
    '--targetPlatform=ios',
    `--outputPath=${outputDirectory}`,
  ]);
  return path.join(
    outputDirectory,
    `build/generated/ios/ReactCodegen/${name}/${name}.h`
  );
}

function createEmptyDirectory(platform: 'android' | 'ios'): string {
  const directory = path.join(OUTPUT_DIRECTORY, platform);
  rmSync(directory, { recursive: true, force: true });
  mkdirSync(directory, { recursive: true });
  return directory;
}

function runScript(modulePath: string, args: string[]): void {
  execFileSync(process.execPath, [require.resolve(modulePath), ...args], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
