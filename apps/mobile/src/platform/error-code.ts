/** Returns the `code` of an error from an Expo module, or `null` if it has none. */
export function getErrorCode(error: unknown): unknown {
  return error instanceof Error && 'code' in error ? error.code : null;
}
