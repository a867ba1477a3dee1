import { spawn } from 'node:child_process';
import { join } from 'node:path';

/** Runs the Expo CLI on the preview without network access, and exits with its exit code. */
export function runExpo(
  cliArguments: readonly string[],
  environment: NodeJS.Dict<string> = {},
): void {
  const expoProcess = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
    cwd: join(__dirname, '..'),
    stdio: 'inherit',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      ...environment,
    },
  });
  expoProcess.on('exit', (exitCode) => process.exit(exitCode ?? 1));
  for (const signal of ['SIGINT', 'SIGTERM'] as const)
    process.on(signal, () => expoProcess.kill(signal));
}
