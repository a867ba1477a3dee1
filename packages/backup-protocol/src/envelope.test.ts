import fc from 'fast-check';
import { concatUint8Arrays, uint8ArrayToHex } from 'uint8array-extras';
import { expect, test } from 'vitest';

import { encodeAssociatedData, encodeUint32, parseEnvelope } from './envelope';

const HEADER = {
  vaultId: 'vault',
  createdAt: 1,
  documentCount: 0,
  passphraseSlot: {},
  objectHashes: [],
};

function createEnvelopeBytes(header = HEADER, body = new Uint8Array(40)) {
  return concatUint8Arrays([encodeAssociatedData(header, body.length), body]);
}

function expectRejection(bytes, reason) {
  expect(() => parseEnvelope(bytes)).toThrow(expect.objectContaining({ reason }));
}

test('parses any header that it encodes', () => {
  const hashArbitrary = fc.uint8Array({ minLength: 32, maxLength: 32 }).map(uint8ArrayToHex);
  const headerArbitrary = fc.record({
    vaultId: fc.string({ unit: 'grapheme', minLength: 1, maxLength: 4 }),
    createdAt: fc.nat(),
    documentCount: fc.nat(),
    passphraseSlot: fc.string(),
    objectHashes: fc.array(hashArbitrary),
  });
  fc.assert(
    fc.property(headerArbitrary, fc.uint8Array(), (header, body) => {
      expect(parseEnvelope(createEnvelopeBytes(header, body)).header).toEqual(header);
    }),
  );
});

test('reports bytes without the magic as another kind of file', () => {
  fc.assert(fc.property(fc.uint8Array(), (bytes) => expectRejection(bytes, 'notABackup')));
});

test('reports truncation at every length after the magic', () => {
  const bytes = createEnvelopeBytes();
  for (let length = 8; length < bytes.length; length++) {
    expectRejection(bytes.subarray(0, length), 'truncated');
  }
});

test('reports a newer format version', () => {
  const bytes = createEnvelopeBytes();
  bytes.set(encodeUint32(2), 8);
  expectRejection(bytes, 'newerFormat');
});

test('rejects a declared length above the limit', () => {
  expectRejection(encodeAssociatedData(HEADER, 2 ** 31), 'corrupt');
});

test('rejects an object hash that is a path', () => {
  expectRejection(createEnvelopeBytes({ ...HEADER, objectHashes: ['../vault.db'] }), 'corrupt');
});
