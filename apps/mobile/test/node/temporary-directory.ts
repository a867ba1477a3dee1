import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const createdDirectories: string[] = [];

export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(join(tmpdir(), 'paperlatch-'));
  createdDirectories.push(directory);
  return directory;
}

export function deleteTemporaryDirectories(): void {
  for (const directory of createdDirectories.splice(0)) {
    rmSync(directory, { recursive: true, force: true, maxRetries: 3 });
  }
}
