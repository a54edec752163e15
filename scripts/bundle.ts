// Builds the release bundle of each platform into out/, compiles it to Hermes
// bytecode, and fails if it holds development code or is too large.

import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['android', 'ios'];
const FORBIDDEN_DIRECTORIES = ['dev', 'test', 'scripts'];
const BYTES_PER_MB = 1_000_000;
const MAX_BYTECODE_BYTES = 5 * BYTES_PER_MB;
const REPORTED_PACKAGE_COUNT = 15;

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const REACT_NATIVE_CLI = require.resolve('react-native/cli.js');
const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

interface SourceMap {
  sources: string[];
  sourcesContent: string[];
}

function runCommand(command: string, args: string[]): void {
  execFileSync(command, args, { cwd: ROOT_DIRECTORY, stdio: 'inherit' });
}

function findHermesc(): string {
  const binaryPath = HERMESC_PATHS[process.platform];
  if (!binaryPath) {
    throw new Error(`hermesc has no binary for platform=${process.platform}.`);
  }
  return require.resolve(`hermes-compiler/hermesc/${binaryPath}`);
}

/** Uses the options of the Gradle and Xcode release builds. */
function buildBundle(platform: string, bundlePath: string): void {
  runCommand(process.execPath, [
    REACT_NATIVE_CLI,
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${path.dirname(bundlePath)}`,
  ]);
}

/** Returns the size of the bytecode. */
function compileBundle(bundlePath: string): number {
  const bytecodePath = `${bundlePath}.hbc`;
  runCommand(findHermesc(), [
    '-emit-binary',
    '-O',
    '-w',
    // This moves debug information out of the bytecode, as Gradle does.
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  return statSync(bytecodePath).size;
}

function splitSourcePath(source: string): string[] {
  return path
    .relative(ROOT_DIRECTORY, path.resolve(ROOT_DIRECTORY, source))
    .split(path.sep);
}

function isForbiddenSource(source: string): boolean {
  const [directory = ''] = splitSourcePath(source);
  return FORBIDDEN_DIRECTORIES.includes(directory);
}

/** Returns the npm package of `source`, or its top-level directory. */
function getPackageName(source: string): string {
  const segments = splitSourcePath(source);
  const start = segments.lastIndexOf('node_modules') + 1;
  const segmentCount = segments[start]?.startsWith('@') ? 2 : 1;
  return segments.slice(start, start + segmentCount).join('/');
}

function formatSize(byteCount: number): string {
  return `${(byteCount / BYTES_PER_MB).toFixed(2)} MB`;
}

function formatLargestPackages({ sources, sourcesContent }: SourceMap): string {
  const sizes = new Map<string, number>();
  sources.forEach((source, index) => {
    const name = getPackageName(source);
    const size = Buffer.byteLength(sourcesContent[index] ?? '');
    sizes.set(name, (sizes.get(name) ?? 0) + size);
  });
  return [...sizes]
    .sort(([, firstSize], [, secondSize]) => secondSize - firstSize)
    .slice(0, REPORTED_PACKAGE_COUNT)
    .map(([name, size]) => `  ${formatSize(size)}  ${name}`)
    .join('\n');
}

/** Returns a message for each limit that the platform's bundle violates. */
function checkPlatform(platform: string): string[] {
  const outputDirectory = path.join(ROOT_DIRECTORY, 'out', 'bundle', platform);
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  const bundlePath = path.join(outputDirectory, 'index.bundle');
  buildBundle(platform, bundlePath);
  const bytecodeSize = compileBundle(bundlePath);
  const sourceMap: SourceMap = JSON.parse(
    readFileSync(`${bundlePath}.map`, 'utf8')
  );
  console.log(
    `${platform}: ${sourceMap.sources.length} modules, ${formatSize(bytecodeSize)} of bytecode`
  );

  const violations = sourceMap.sources
    .filter(isForbiddenSource)
    .map(source => `${platform}: the bundle contains ${source}`);
  if (bytecodeSize > MAX_BYTECODE_BYTES) {
    violations.push(
      `${platform}: the bytecode exceeds ${formatSize(MAX_BYTECODE_BYTES)}. Largest packages by source size:\n${formatLargestPackages(sourceMap)}`
    );
  }
  return violations;
}

for (const violation of PLATFORMS.flatMap(checkPlatform)) {
  console.error(violation);
  process.exitCode = 1;
}
