import { describe, expect, test } from 'vitest';

import { findDevelopmentSources } from './check-bundle';
import { findSyntaxErrorLines } from './check-native-sources';
import { findUnsupportedApiUses } from './unsupported-apis';

describe('findSyntaxErrorLines', () => {
  test.each([
    ['swift', 'let width = 1\nlet height = = 2\n'],
    ['swift', 'let width = 1\nfunc getArea(height: Int -> Int { return 1 }\n'],
    ['kotlin', 'val width = 1\nval height = = 2\n'],
    ['kotlin', 'val width = 1\nfun getArea(height: Int { return }\n'],
  ])('reports the line of an error in %s: %j', (language, source) => {
    expect(findSyntaxErrorLines(language, source)).toContain(2);
  });
});

describe('findDevelopmentSources', () => {
  test.each([
    '/dev/src/preview-platform.ts',
    '/apps/mobile/test/fakes/fake-clock.ts',
    '/apps/mobile/src/core/vault/vault.test.ts',
    '/apps/server/src/main.ts',
  ])('reports %s', (path) => {
    expect(findDevelopmentSources([path])).toEqual([path]);
  });

  test('accepts production code and dependencies', () => {
    const paths = ['/apps/mobile/src/app.tsx', '/apps/mobile/node_modules/lru-cache/index.js'];
    expect(findDevelopmentSources(paths)).toEqual([]);
  });
});

describe('findUnsupportedApiUses', () => {
  const sourceMap = { version: 3, sources: ['/source.ts'], names: [], mappings: 'AAAA' };

  test.each([
    'a.toSorted()',
    'Buffer.from(a)',
    'crypto.randomUUID()',
    'new Intl.Segmenter',
    'a.values().map(b)',
    "new TextDecoder('latin1')",
  ])('reports the source file of %s', (code) => {
    expect(findUnsupportedApiUses(code, sourceMap)).toMatchObject([{ sourcePath: '/source.ts' }]);
  });

  test.each(['ArrayBuffer.isView(a)', 'a.crypto.subtle', "new TextDecoder('utf-8')"])(
    'accepts %s',
    (code) => {
      expect(findUnsupportedApiUses(code, sourceMap)).toEqual([]);
    },
  );
});
