import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const ROOT_DIRECTORY = path.join(__dirname, '..');

/** Runs the Expo CLI offline and without the developer's `.env` file. */
export function runExpo(args: string[], cwd: string, environment: Record<string, string>): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd,
    stdio: 'pipe',
    env: {
      ...process.env,
      CI: '1',
      EXPO_NO_DOTENV: '1',
      EXPO_OFFLINE: '1',
      NODE_ENV: 'production',
      JEST_WORKER_ID: undefined,
      ...environment,
    },
  });
}
