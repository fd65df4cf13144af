import { type ChildProcess, type SpawnOptions, spawn } from 'node:child_process';
import { once } from 'node:events';

import { fromRoot } from './paths';

const OFFLINE = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

/** Starts the Expo CLI with no network, the same way on every system. */
export function spawnExpo(args: string[], options: SpawnOptions = {}): ChildProcess {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: fromRoot(),
    stdio: 'inherit',
    env: { ...process.env, ...OFFLINE },
    ...options,
  });
}

export async function runExpo(args: string[], options?: SpawnOptions): Promise<void> {
  const [exitCode] = await once(spawnExpo(args, options), 'exit');
  if (exitCode !== 0) throw new Error(`expo ${args.join(' ')} failed`);
}
