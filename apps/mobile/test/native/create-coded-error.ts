/** Creates an error in the shape with which Expo's native modules reject. */
export function createCodedError(code: string, message = ''): Error {
  return Object.assign(new Error(message), { code });
}
