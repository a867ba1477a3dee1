import { readdirSync } from 'node:fs';
import { join } from 'node:path';

export const APP_DIRECTORY = join(__dirname, '..');
export const WORKSPACE_DIRECTORY = join(APP_DIRECTORY, '..', '..');

/** Returns the paths of the files at any depth in `directory` whose names end with `suffix`. */
export function findFiles(directory: string, suffix: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith(suffix))
    .map((path) => join(directory, path));
}
