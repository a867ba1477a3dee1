import { Directory, File, Paths } from 'expo-file-system';

/**
 * Returns the URI of the relative `path` in `directory`. `Paths.join` leaves characters such as `[`
 * and `|` unencoded, and Android's URI parser rejects them.
 */
export function resolveUri(directory: Directory, path: string): string {
  const segments = path.split('/');
  if (segments.includes('..')) throw new RangeError('path must not contain a ".." segment');
  return `${directory.uri.replace(/\/$/, '')}/${segments.map(encodeURIComponent).join('/')}`;
}

export function getParentUri(uri: string): string {
  return uri.slice(0, uri.lastIndexOf('/'));
}

/** Returns the URI of a `FileStore` path. */
export function getStorageUri(path: string): string {
  return resolveUri(Paths.document, `storage/${path}`);
}

/** Returns the URI of a `TemporaryFileStore` path. */
export function getTemporaryUri(path: string): string {
  return resolveUri(Paths.cache, `outgoing/${path}`);
}

/** Returns `[]` if no directory exists at `uri`. */
export function listEntries(uri: string): (Directory | File)[] {
  const directory = new Directory(uri);
  return directory.exists ? directory.list() : [];
}

/** Deletes a file, or a directory recursively. A missing entry is not an error. */
export async function deleteEntry(uri: string): Promise<void> {
  const directory = new Directory(uri);
  const entry = directory.exists ? directory : new File(uri);
  if (entry.exists) entry.delete();
}
