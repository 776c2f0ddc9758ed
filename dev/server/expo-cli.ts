import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';

/** Together these keep the Expo CLI from contacting any outside host. */
export const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

export function startExpoCli(cliArguments: string[]) {
  const cliPath = createRequire(path.resolve('package.json')).resolve('expo/bin/cli');
  return spawn(process.execPath, [cliPath, ...cliArguments], {
    stdio: 'inherit',
    env: { ...process.env, ...OFFLINE_ENVIRONMENT },
  });
}

export function runExpoCli(cliArguments: string[]): Promise<void> {
  return new Promise((resolve, reject) => {
    startExpoCli(cliArguments).on('exit', (exitCode) => {
      if (exitCode === 0) resolve();
      else reject(new Error(`expo ${cliArguments.join(' ')} exited with code ${exitCode}`));
    });
  });
}
