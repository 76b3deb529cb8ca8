import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { PROJECT_ROOT, runExpo } from './run-expo';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'plugins'];

/**
 * Generates the native project before the calling file's tests, in a temporary
 * directory so that the work tree is unmodified. The returned functions take
 * a path inside the generated android/ or ios/ directory.
 */
export function setUpNativeProject(platform: 'android' | 'ios') {
  let projectCopy: string;

  beforeAll(() => {
    projectCopy = fs.mkdtempSync(path.join(os.tmpdir(), 'pinfolk-prebuild-'));
    for (const input of PREBUILD_INPUTS) {
      fs.cpSync(path.join(PROJECT_ROOT, input), path.join(projectCopy, input), {
        recursive: true,
      });
    }
    fs.symlinkSync(
      path.join(PROJECT_ROOT, 'node_modules'),
      path.join(projectCopy, 'node_modules'),
      'junction',
    );
    runExpo(['prebuild', '--no-install', '--platform', platform], projectCopy);
  });

  afterAll(() => fs.rmSync(projectCopy, { recursive: true }));

  const resolvePath = (relativePath: string) =>
    path.join(projectCopy, platform, relativePath);
  const readText = (relativePath: string) =>
    fs.readFileSync(resolvePath(relativePath), 'utf8');
  return { resolvePath, readText };
}
