import { type ExecFileSyncOptions, execFileSync } from 'node:child_process';

import { fromRoot } from './paths';

/** Runs the Expo CLI with no network, the same way on every system, and returns what it printed. */
export function runExpo(args: string[], options: ExecFileSyncOptions = {}): string {
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: fromRoot(),
    stdio: 'inherit',
    ...options,
    encoding: 'utf8',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      BROWSER: 'none',
      ...options.env,
    },
  });
}
