import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

/** Runs the Expo CLI offline. A non-zero exit code throws with its stderr. */
export function runExpo(args: string[], workingDirectory: string) {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: workingDirectory,
    stdio: 'pipe',
    env: {
      ...process.env,
      // Jest sets NODE_ENV to "test", which changes the Babel preset's output.
      NODE_ENV: 'production',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
  });
}
