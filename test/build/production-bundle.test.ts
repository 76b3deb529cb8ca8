import fs from 'node:fs';
import path from 'node:path';
import { PROJECT_ROOT, runExpo } from './run-expo';

const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'dist/production');
const PLATFORMS = ['ios', 'android'];
const MAX_BUNDLE_BYTES = 6_000_000;

// The Hermes compiler has no Linux Arm binary, so there the bundles stay
// JavaScript.
const BYTECODE_ARGS =
  process.platform === 'linux' && process.arch === 'arm64'
    ? ['--no-bytecode']
    : [];

function readJson(filePath) {
  return JSON.parse(fs.readFileSync(filePath, 'utf8'));
}

function getBundlePath(platform) {
  const metadata = readJson(path.join(OUTPUT_DIRECTORY, 'metadata.json'));
  return path.join(OUTPUT_DIRECTORY, metadata.fileMetadata[platform].bundle);
}

/** Returns the bundled files' paths, which start with "/" at the project root. */
function readSourcePaths(platform): string[] {
  return readJson(`${getBundlePath(platform)}.map`).sources;
}

beforeAll(() => {
  runExpo(
    [
      'export',
      ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
      ...BYTECODE_ARGS,
      '--source-maps',
      '--output-dir',
      OUTPUT_DIRECTORY,
    ],
    PROJECT_ROOT,
  );
});

describe.each(PLATFORMS)('the %s bundle', (platform) => {
  test.each([
    '/index.tsx',
    '/app/_layout.tsx',
    '/lib/device/native-services.ts',
  ])('contains %s', (sourcePath) => {
    expect(readSourcePaths(platform)).toContain(sourcePath);
  });

  test('contains no development or test file', () => {
    const developmentPaths = readSourcePaths(platform).filter((sourcePath) =>
      /^\/(dev|test|bench|scripts)\//.test(sourcePath),
    );

    expect(developmentPaths).toEqual([]);
  });

  test('is at most 6 MB', () => {
    expect(fs.statSync(getBundlePath(platform)).size).toBeLessThanOrEqual(
      MAX_BUNDLE_BYTES,
    );
  });
});
