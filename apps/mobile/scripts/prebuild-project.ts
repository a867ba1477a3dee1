import { cpSync, existsSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';

import { APP_DIRECTORY, WORKSPACE_DIRECTORY } from './project-files';
import { runExpoTool } from './run-expo-tool';

const PREBUILD_INPUTS = ['package.json', 'app.config.ts', 'assets', 'modules', 'plugins'];
const DEPENDENCY_DIRECTORIES = ['node_modules', 'apps/mobile/node_modules'];

/**
 * Generates both native projects in a copy of the app under `outputDirectory`, so that a developer's
 * own `ios/` and `android/` are unchanged. Returns the directory of the copy.
 */
export function prebuildProject(outputDirectory: string): string {
  const projectDirectory = join(outputDirectory, 'apps', 'mobile');
  for (const name of PREBUILD_INPUTS) {
    cpSync(join(APP_DIRECTORY, name), join(projectDirectory, name), { recursive: true });
  }
  for (const path of DEPENDENCY_DIRECTORIES) {
    const targetDirectory = join(WORKSPACE_DIRECTORY, path);
    if (existsSync(targetDirectory)) {
      symlinkSync(targetDirectory, join(outputDirectory, path), 'junction');
    }
  }
  runExpoTool('cli', ['prebuild', '--no-install'], projectDirectory);
  return projectDirectory;
}
