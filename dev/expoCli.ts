import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Runs the project's Expo CLI to its end and gives its exit status. It needs no account or network unless EXPO_OFFLINE=0. */
export async function runExpo(args: string[], defaults: Record<string, string>): Promise<number> {
  const expo = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    stdio: 'inherit',
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...defaults, ...process.env },
  });
  const stop = () => expo.kill();
  process.once('SIGTERM', stop);
  await once(expo, 'exit');
  process.off('SIGTERM', stop);
  return expo.exitCode ?? 1;
}
