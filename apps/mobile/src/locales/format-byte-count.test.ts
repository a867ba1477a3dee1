import { expect, test } from 'vitest';

import { formatByteCount } from './format-byte-count';

test.each([
  [0, '0 KB'],
  [1, '1 KB'],
  [999_000, '999 KB'],
  [999_001, '1 MB'],
  [1_240_000, '1.2 MB'],
  [12_400_000, '12 MB'],
  [999_500_000, '1 GB'],
  [1_200_000_000_000, '1,200 GB'],
])('formats %d bytes as %s', (byteCount, expected) => {
  expect(formatByteCount(byteCount)).toBe(expected);
});
