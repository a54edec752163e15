// Reading trial files, and the replay command's output and exit status.

import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { listTrialFiles, readTrialFile } from '../../dev/replay/trialFiles';

const TRIAL = {
  id: 'example',
  destination: { lat: 52.379, lon: 4.9 },
  radiusM: 1000,
  durationS: 10,
  fixes: [[0, 52.379, 4.9, 12]],
};

let directory: string;

beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'replay-'));
});

afterEach(() => rmSync(directory, { recursive: true }));

function writeFile(fileName: string, text: string) {
  const filePath = join(directory, fileName);
  writeFileSync(filePath, text);
  return filePath;
}

function writeTrial(fileName: string, changes: object) {
  return writeFile(fileName, JSON.stringify({ ...TRIAL, ...changes }));
}

function runReplay(...paths: string[]) {
  return spawnSync('npm', ['run', '--silent', 'replay', '--', ...paths], {
    encoding: 'utf8',
  });
}

describe('readTrialFile', () => {
  const row = [5, 52, 4, 10];

  test.each([
    ['id', { id: undefined }],
    ['destination.lat', { destination: { lat: 91, lon: 0 } }],
    ['radiusM', { radiusM: 750 }],
    ['durationS', { durationS: 600_000 }],
    ['fixes[0]', { fixes: [[0, 52]] }],
    ['fixes[0].timeS', { fixes: [[0.5, 52, 4, 10]] }],
    ['fixes[1].timeS', { fixes: [row, row] }],
    ['balancedFixes[0].lon', { balancedFixes: [[0, 52, '4', 10]] }],
  ])('names the file and an invalid %s', (field, changes) => {
    const filePath = writeTrial('trial.json', changes);

    expect(() => readTrialFile(filePath)).toThrow(`${filePath}: ${field}: `);
  });

  test('names a misspelt field', () => {
    const filePath = writeTrial('trial.json', { balanced_fixes: [] });

    expect(() => readTrialFile(filePath)).toThrow('balanced_fixes');
  });

  test('names a file that is not JSON', () => {
    const filePath = writeFile('trial.json', '{"id":');

    expect(() => readTrialFile(filePath)).toThrow(`${filePath}: `);
  });

  test('accepts a byte order mark', () => {
    const filePath = writeFile('trial.json', `\uFEFF${JSON.stringify(TRIAL)}`);

    expect(readTrialFile(filePath)).toEqual(TRIAL);
  });
});

test('listTrialFiles rejects a directory with no JSON file', () => {
  expect(() => listTrialFiles(directory)).toThrow('contains no .json file');
});

describe('npm run replay', () => {
  test('prints one JSON line for each trial in a directory', () => {
    writeTrial('b.json', { id: 'second' });
    writeTrial('a.json', { id: 'first' });
    writeFile('LICENSE', 'Not a trial');

    const { status, stdout } = runReplay(directory);

    const lines = stdout.trim().split('\n');
    expect(status).toBe(0);
    expect(lines.map(line => JSON.parse(line))).toMatchObject([
      { id: 'first', alarmS: 0 },
      { id: 'second', alarmS: 0 },
    ]);
  });

  test('exits with status 1 for a malformed file', () => {
    const filePath = writeTrial('trial.json', { radiusM: '1 km' });

    const { status, stderr } = runReplay(filePath);

    expect(status).toBe(1);
    expect(stderr).toContain(`${filePath}: radiusM: `);
  });
});
