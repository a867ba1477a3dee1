const MAX_SERVER_URL_LENGTH = 500;
const SERVER_URL_PATTERN =
  /^(?:(https?):\/\/)?((?:[a-z\d](?:[a-z\d.-]*[a-z\d])?|\[[\da-f:]+\])(?::\d{1,5})?)(\/[\w./~%-]*)?$/i;

type ServerUrlResult =
  | { readonly status: 'valid'; readonly serverUrl: string }
  | { readonly status: 'malformed' | 'insecure' };

/** Normalizes a typed address: HTTPS by default, a lowercase host and no trailing slash. */
export function parseServerUrl(input: string, isHttpAllowed: boolean): ServerUrlResult {
  const match = input.length <= MAX_SERVER_URL_LENGTH && SERVER_URL_PATTERN.exec(input.trim());
  if (!match) return { status: 'malformed' };
  const [, scheme = 'https', host = '', path = ''] = match;
  const origin = `${scheme}://${host}`.toLowerCase();
  if (origin.startsWith('http:') && !isHttpAllowed) return { status: 'insecure' };
  return { status: 'valid', serverUrl: origin + path.replace(/\/+$/, '') };
}

/** "backup.example.com" */
export function getServerName(serverUrl: string): string {
  return serverUrl.replace(/^https?:\/\//, '');
}
