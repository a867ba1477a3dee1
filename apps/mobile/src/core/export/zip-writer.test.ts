import fc from 'fast-check';
import { unzipSync } from 'fflate';
import { expect, test } from 'vitest';

import { nodeZlib } from '../../../test/node/node-zlib';
import { createZipWriter } from './zip-writer';

const LOCAL_HEADER_DATE_OFFSET = 12;
const CENTRAL_HEADER_SIGNATURE = 'PK\x01\x02';
const CENTRAL_HEADER_HOST_SYSTEM_OFFSET = 5;
const CENTRAL_HEADER_CRC_OFFSET = 16;

async function writeZip(chunksByEntry: Uint8Array[][], modifiedAt: number | null = null) {
  const outputChunks: Uint8Array[] = [];
  const zip = createZipWriter(nodeZlib, {
    async appendBytes(bytes) {
      outputChunks.push(bytes);
    },
  });
  for (const [index, chunks] of chunksByEntry.entries()) {
    const entry = zip.createEntry(`é${index}`, modifiedAt);
    for (const chunk of chunks) await entry.appendBytes(chunk);
    await entry.close();
  }
  await zip.finishFile();
  return Buffer.concat(outputChunks);
}

test('round-trips chunks whose lengths are around the DEFLATE block limit', async () => {
  const lengthArbitrary = fc.constantFrom(0, 1, 255, 256, 65_534, 65_535, 65_536, 131_071);
  await fc.assert(
    fc.asyncProperty(fc.array(lengthArbitrary, { maxLength: 4 }), async (lengths) => {
      const chunks = [...lengths, 1].map((length) => Buffer.alloc(length, 'pattern'));
      expect(Buffer.concat(chunks).equals(unzipSync(await writeZip([chunks]))['é0']!)).toBe(true);
    }),
    { numRuns: 30 },
  );
});

test('omits an entry that received no bytes', async () => {
  expect(Object.keys(unzipSync(await writeZip([[], [Uint8Array.of(1)]])))).toEqual(['é1']);
});

test('appends the bytes of an entry before it is closed', async () => {
  let byteCount = 0;
  const zip = createZipWriter(nodeZlib, {
    async appendBytes(bytes) {
      byteCount += bytes.length;
    },
  });
  await zip.createEntry('page', null).appendBytes(new Uint8Array(1000));
  expect(byteCount).toBeGreaterThan(1000);
});

test('declares the host system Unix, so that unzip decodes names as UTF-8', async () => {
  const zipBytes = await writeZip([[Uint8Array.of(1)]]);
  const headerOffset = zipBytes.indexOf(CENTRAL_HEADER_SIGNATURE);
  expect(zipBytes[headerOffset + CENTRAL_HEADER_HOST_SYSTEM_OFFSET]).toBe(3);
});

test('stores the CRC-32 of all the chunks of an entry', async () => {
  const zipBytes = await writeZip([[Buffer.from('1234'), Buffer.from('56789')]]);
  const headerOffset = zipBytes.indexOf(CENTRAL_HEADER_SIGNATURE);
  expect(zipBytes.readUint32LE(headerOffset + CENTRAL_HEADER_CRC_OFFSET)).toBe(0xcbf43926);
});

test('holds more than 65,535 entries', async () => {
  const zipBytes = await writeZip(Array.from({ length: 65_600 }, () => [Uint8Array.of(1)]));
  const names = new Set();
  unzipSync(zipBytes, {
    filter({ name }) {
      names.add(name);
      return false;
    },
  });
  expect(names.size).toBe(65_600);
});

test.each([
  [null, 1980],
  [Date.parse('1970-06-01'), 1980],
  [Date.parse('2027-06-01'), 2027],
  [Date.parse('2150-06-01'), 2099],
])('stores modifiedAt %s in the year %i', async (modifiedAt, expectedYear) => {
  const zipBytes = await writeZip([[Uint8Array.of(1)]], modifiedAt);
  expect(1980 + (zipBytes.readUint16LE(LOCAL_HEADER_DATE_OFFSET) >> 9)).toBe(expectedYear);
});
