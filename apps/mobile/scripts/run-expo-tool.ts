import { execFileSync } from 'node:child_process';

import { APP_DIRECTORY } from './project-files';

/** Runs one of Expo's executables without network access, and returns its standard output. */
export function runExpoTool(
  toolName: 'cli' | 'autolinking',
  toolArguments: readonly string[],
  projectDirectory = APP_DIRECTORY,
): string {
  const toolPath = require.resolve(`expo/bin/${toolName}`);
  return execFileSync(process.execPath, [toolPath, ...toolArguments], {
    cwd: projectDirectory,
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}
