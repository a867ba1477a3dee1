import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium() {
  const directories = (process.env.PATH ?? '').split(delimiter);
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.flatMap((name) => directories.map((directory) => join(directory, name))).find(
      (path) => existsSync(path),
    );
  if (executablePath === undefined) {
    throw new Error('Chromium is required: put it on PATH, or set CHROMIUM_PATH to its executable');
  }
  return executablePath;
}
