import { execFileSync } from 'node:child_process';
import path from 'node:path';

/** Runs an Expo command offline. Its standard output, which lists several hundred assets, is discarded. */
export function runExpoCommand(args: readonly string[]): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    // Tailwind reads its configuration from the working directory.
    cwd: path.join(__dirname, '../..'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
