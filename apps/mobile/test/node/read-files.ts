import { hash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

/** Returns the bytes of every file below `rootDirectory`, by relative path. */
export function readFilesRecursively(rootDirectory: string): Map<string, Buffer> {
  const paths = readdirSync(rootDirectory, { recursive: true, encoding: 'utf8' });
  return new Map(
    paths
      .filter((path) => statSync(join(rootDirectory, path)).isFile())
      .map((path) => [path, readFileSync(join(rootDirectory, path))]),
  );
}

/** Returns the SHA-256 of every file below `rootDirectory`, by relative path. */
export function hashFilesRecursively(rootDirectory: string): Map<string, string> {
  return new Map(
    Array.from(readFilesRecursively(rootDirectory), ([path, bytes]) => [
      path,
      hash('sha256', bytes),
    ]),
  );
}
