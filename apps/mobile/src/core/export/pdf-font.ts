import { base64ToUint8Array, hexToUint8Array } from 'uint8array-extras';

import type { PdfObjectWriter } from './pdf-object-writer';
import { formatReference, formatUint16Hex, formatUtf16Hex } from './pdf-syntax';

/**
 * A TrueType font with 1000 units per em and one glyph besides .notdef: a line from (0, 0) to
 * (500, 1000), which has a bounding box and no area. With it, a viewer needs no substitute font.
 */
const FONT_PROGRAM_BASE64 =
  'AAEAAAAJAIAAAwAQY21hcAAMAHMAAAEgAAAANGdseWYF3TbeAAABXAAAABRoZWFkYQpEyAAAAJwAAAA2aGhlYQXe' +
  'AfUAAADUAAAAJGhtdHgB9AAAAAABGAAAAAZsb2NhAAoAAAAAAVQAAAAGbWF4cAAEAAQAAAD4AAAAIG5hbWUBxQYY' +
  'AAABcAAAACRwb3N0AAMAAQAAAZQAAAAgAAEAAAABAAATtcixXw889QADA+gAAAAAAAAAAAAAAAAAAAAAAAAAAAH0' +
  'A+gAAAADAAIAAAAAAAAAAQAAA+j//wAAAfQAAAAAAfQAAQAAAAAAAAAAAAAAAAAAAAEAAQAAAAIAAgABAAAAAAAC' +
  'AAAAAAAAAAAAAAAAAAAAAAH0AAAAAAAAAAAAAgAAAAMAAAAUAAMAAQAAABQABAAgAAAABAAEAAEAAAAg//8AAAAg' +
  '////4QABAAAAAAAAAAAACgAAAAEAAAAAAfQD6AABAAAxAQH0A+gAAAABABIAAwABBAkABgASAAAASQBuAHYAaQBz' +
  'AGkAYgBsAGUAAwAAAAAAAAAAAAAAAAABAAAAAAAAAAAAAAAAAAAAAA==';
const GLYPH_INDEX = 1;
/** In fractions of the font size. The glyph's height equals the font size. */
export const GLYPH_WIDTH = 0.5;
const MAX_CMAP_BLOCK_LENGTH = 100;

/** A font that maps every character of every script to the same invisible glyph. */
export interface InvisibleFont {
  readonly objectNumber: number;
  /** Returns the hexadecimal code of one Unicode code point, assigning it on first use. */
  readonly encodeCharacter: (character: string) => string;
  /** Call it once, after the last `encodeCharacter`. */
  readonly writeObjects: () => Promise<void>;
}

function createToUnicodeMap(codeByCharacter: ReadonlyMap<string, string>): string {
  const mappings = [...codeByCharacter].map(
    ([character, code]) => `<${code}> <${formatUtf16Hex(character)}>`,
  );
  const blockLines: string[] = [];
  for (let index = 0; index < mappings.length; index += MAX_CMAP_BLOCK_LENGTH) {
    const block = mappings.slice(index, index + MAX_CMAP_BLOCK_LENGTH);
    blockLines.push(`${block.length} beginbfchar`, ...block, 'endbfchar');
  }
  return [
    '/CIDInit /ProcSet findresource begin 12 dict begin begincmap',
    '/CIDSystemInfo << /Registry (Adobe) /Ordering (UCS) /Supplement 0 >> def',
    '/CMapName /Adobe-Identity-UCS def /CMapType 2 def',
    '1 begincodespacerange <0000> <ffff> endcodespacerange',
    ...blockLines,
    'endcmap CMapName currentdict /CMap defineresource pop end end',
  ].join('\n');
}

async function writeCidFont(objects: PdfObjectWriter, codeCount: number): Promise<number> {
  const programBytes = base64ToUint8Array(FONT_PROGRAM_BASE64);
  const program = await objects.writeStream(`/Length1 ${programBytes.length}`, programBytes);
  const glyphMap = await objects.writeStream(
    '',
    hexToUint8Array(formatUint16Hex(GLYPH_INDEX).repeat(codeCount)),
  );
  const descriptor = await objects.writeDictionary(
    '/Type /FontDescriptor /FontName /Invisible /Flags 5 /FontBBox [0 0 500 1000] /ItalicAngle 0 ' +
      `/Ascent 1000 /Descent -1 /CapHeight 1000 /StemV 80 /FontFile2 ${formatReference(program)}`,
  );
  return objects.writeDictionary(
    '/Type /Font /Subtype /CIDFontType2 /BaseFont /Invisible /DW 500 ' +
      '/CIDSystemInfo << /Registry (Adobe) /Ordering (Identity) /Supplement 0 >> ' +
      `/FontDescriptor ${formatReference(descriptor)} /CIDToGIDMap ${formatReference(glyphMap)}`,
  );
}

export function createInvisibleFont(objects: PdfObjectWriter): InvisibleFont {
  const objectNumber = objects.allocateObjectNumber();
  const codeByCharacter = new Map<string, string>();
  // Code 0 is reserved for .notdef.
  const countCodes = (): number => codeByCharacter.size + 1;

  return {
    objectNumber,
    encodeCharacter(character) {
      const code = codeByCharacter.get(character) ?? formatUint16Hex(countCodes());
      codeByCharacter.set(character, code);
      return code;
    },
    async writeObjects() {
      const cidFont = await writeCidFont(objects, countCodes());
      const toUnicodeMap = await objects.writeCompressedStream(createToUnicodeMap(codeByCharacter));
      await objects.writeDictionary(
        '/Type /Font /Subtype /Type0 /BaseFont /Invisible /Encoding /Identity-H ' +
          `/DescendantFonts [${formatReference(cidFont)}] /ToUnicode ${formatReference(toUnicodeMap)}`,
        objectNumber,
      );
    },
  };
}
