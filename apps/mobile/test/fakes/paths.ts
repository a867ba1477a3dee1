export function isSameOrDescendantPath(path: string, ancestorPath: string): boolean {
  return path === ancestorPath || path.startsWith(`${ancestorPath}/`);
}

/** Returns the names of the direct children of `directoryPath` in a flat list of `paths`. */
export function listChildNames(paths: readonly string[], directoryPath: string): string[] {
  const prefix = `${directoryPath}/`;
  const childNames = paths
    .filter((path) => path.startsWith(prefix))
    .map((path) => path.slice(prefix.length).replace(/\/.*/, ''));
  return [...new Set(childNames)];
}
