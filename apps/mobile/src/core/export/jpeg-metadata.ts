import { concatUint8Arrays, stringToUint8Array } from 'uint8array-extras';

import type { FileMetadata } from './export-plan';

const MARKER_BYTE_COUNT = 2;
const LENGTH_BYTE_COUNT = 2;
const APP0_MARKER = 0xffe0;
const APP1_MARKER = 0xffe1;
const XMP_SIGNATURE = 'http://ns.adobe.com/xap/1.0/\0';
const NON_XML_CHARACTERS = /[\p{Cc}\p{Cs}\ufffe\uffff]/gu;

function escapeXmlText(text: string): string {
  return text
    .replace(NON_XML_CHARACTERS, '')
    .replace(/[&<>]/g, (character) => `&#${character.charCodeAt(0)};`);
}

function createXmpPacket({ title, createdAt, updatedAt }: FileMetadata): string {
  return `<?xpacket begin="\ufeff" id="W5M0MpCehiHzreSzNTczkc9d"?>
<x:xmpmeta xmlns:x="adobe:ns:meta/">
<rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">
<rdf:Description rdf:about="" xmlns:dc="http://purl.org/dc/elements/1.1/"
 xmlns:xmp="http://ns.adobe.com/xap/1.0/">
<dc:title><rdf:Alt><rdf:li xml:lang="x-default">${escapeXmlText(title)}</rdf:li></rdf:Alt></dc:title>
<xmp:CreateDate>${new Date(createdAt).toISOString()}</xmp:CreateDate>
<xmp:ModifyDate>${new Date(updatedAt).toISOString()}</xmp:ModifyDate>
</rdf:Description>
</rdf:RDF>
</x:xmpmeta>
<?xpacket end="r"?>`;
}

function createXmpSegment(metadata: FileMetadata): Uint8Array {
  const payload = stringToUint8Array(XMP_SIGNATURE + createXmpPacket(metadata));
  const header = new DataView(new ArrayBuffer(MARKER_BYTE_COUNT + LENGTH_BYTE_COUNT));
  header.setUint16(0, APP1_MARKER);
  header.setUint16(MARKER_BYTE_COUNT, LENGTH_BYTE_COUNT + payload.length);
  return concatUint8Arrays([new Uint8Array(header.buffer), payload]);
}

/** Returns the offset after the start-of-image marker and the JFIF segment, which must stay first. */
function findInsertionOffset(jpegBytes: Uint8Array): number {
  const view = new DataView(jpegBytes.buffer, jpegBytes.byteOffset, jpegBytes.byteLength);
  if (view.getUint16(MARKER_BYTE_COUNT) !== APP0_MARKER) return MARKER_BYTE_COUNT;
  const lengthOffset = 2 * MARKER_BYTE_COUNT;
  return lengthOffset + view.getUint16(lengthOffset);
}

/** Returns `jpegBytes` with the title and dates in an XMP segment. The image data is unchanged. */
export function addJpegMetadata(jpegBytes: Uint8Array, metadata: FileMetadata): Uint8Array {
  const offset = findInsertionOffset(jpegBytes);
  return concatUint8Arrays([
    jpegBytes.subarray(0, offset),
    createXmpSegment(metadata),
    jpegBytes.subarray(offset),
  ]);
}
