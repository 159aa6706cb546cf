import {spawn} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';

/** Runs the Expo CLI in a workspace, and rejects unless it exits with code 0. */
export async function runExpo(
  workspace: 'app' | 'dev',
  apiUrl: string,
  args: string[],
): Promise<void> {
  const child = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: path.join(__dirname, '..', workspace),
    stdio: 'inherit',
    env: {
      ...process.env,
      EXPO_PUBLIC_API_URL: apiUrl,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
  });
  process.once('exit', () => child.kill());
  await once(child, 'exit');
  if (child.exitCode !== 0) {
    throw new Error(`expo ${args.join(' ')} exited with ${child.exitCode ?? child.signalCode}`);
  }
}
