import fc from 'fast-check';
import { expect, test } from 'vitest';

import { parseServerUrl } from './server-url';

test.each([
  ['backup.example.com', 'https://backup.example.com'],
  [' HTTPS://Backup.Example.com/ \n', 'https://backup.example.com'],
  ['example.com:8443/Paperlatch/', 'https://example.com:8443/Paperlatch'],
  ['[2001:db8::1]:8443', 'https://[2001:db8::1]:8443'],
])('normalizes %j', (input, serverUrl) => {
  expect(parseServerUrl(input, false)).toEqual({ status: 'valid', serverUrl });
});

test.each(['', 'ftp://example.com', 'user:secret@example.com', 'example.com?a=1', 'two words'])(
  'reports %j as malformed',
  (input) => {
    expect(parseServerUrl(input, true)).toEqual({ status: 'malformed' });
  },
);

test('refuses HTTP in a release build', () => {
  expect(parseServerUrl('HTTP://example.com', false)).toEqual({ status: 'insecure' });
});

test('yields only HTTPS addresses that normalize to themselves in a release build', () => {
  fc.assert(
    fc.property(fc.oneof(fc.webUrl(), fc.domain(), fc.string()), (input) => {
      const result = parseServerUrl(input, false);
      fc.pre(result.status === 'valid');
      expect(result.serverUrl).toMatch(/^https:\/\//);
      expect(parseServerUrl(result.serverUrl, false)).toEqual(result);
    }),
  );
});
