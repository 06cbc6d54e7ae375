import { spawn } from 'node:child_process';
import { once } from 'node:events';

// Without the last of these the CLI downloads React Native DevTools, even when offline.
const OFFLINE = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

/** Runs the Expo CLI without the network, and rejects if it fails. */
export async function runExpo(...args: string[]): Promise<void> {
  const cli = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    stdio: 'inherit',
    env: { ...process.env, ...OFFLINE },
  });
  const [code] = await once(cli, 'exit');
  if (code) throw new Error(`expo ${args.join(' ')} exited with ${code}`);
}
