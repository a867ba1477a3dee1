import {
  PDFString,
  toHexStringOfMinLength,
  utf16Encode,
  type PDFContext,
  type PDFRef,
} from '@cantoo/pdf-lib';
import { base64ToUint8Array, hexToUint8Array } from 'uint8array-extras';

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

/** Maps every character to one invisible glyph. pdf-lib's fonts need a font file for each script. */
export interface InvisibleFont {
  readonly reference: PDFRef;
  /** Returns the hexadecimal code of one Unicode code point, assigning it on first use. */
  readonly encodeCharacter: (character: string) => string;
  /** Call it once, after the last `encodeCharacter`. */
  readonly registerObjects: () => void;
}

function formatUint16Hex(value: number): string {
  return toHexStringOfMinLength(value, 4);
}

function createToUnicodeMap(codeByCharacter: ReadonlyMap<string, string>): string {
  const mappings = [...codeByCharacter].map(([character, code]) => {
    const codeUnits = Array.from(utf16Encode(character, false), formatUint16Hex);
    return `<${code}> <${codeUnits.join('')}>`;
  });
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

function registerCidFont(context: PDFContext, codeCount: number): PDFRef {
  const programBytes = base64ToUint8Array(FONT_PROGRAM_BASE64);
  const glyphMapBytes = hexToUint8Array(formatUint16Hex(GLYPH_INDEX).repeat(codeCount));
  const descriptor = context.obj({
    Type: 'FontDescriptor',
    FontName: 'Invisible',
    Flags: 5,
    FontBBox: [0, 0, 500, 1000],
    ItalicAngle: 0,
    Ascent: 1000,
    Descent: -1,
    CapHeight: 1000,
    StemV: 80,
    FontFile2: context.register(context.stream(programBytes, { Length1: programBytes.length })),
  });
  return context.register(
    context.obj({
      Type: 'Font',
      Subtype: 'CIDFontType2',
      BaseFont: 'Invisible',
      DW: 500,
      CIDSystemInfo: {
        Registry: PDFString.of('Adobe'),
        Ordering: PDFString.of('Identity'),
        Supplement: 0,
      },
      FontDescriptor: context.register(descriptor),
      CIDToGIDMap: context.register(context.stream(glyphMapBytes)),
    }),
  );
}

export function createInvisibleFont(context: PDFContext): InvisibleFont {
  const reference = context.nextRef();
  const codeByCharacter = new Map<string, string>();
  // Code 0 is reserved for .notdef.
  const countCodes = (): number => codeByCharacter.size + 1;

  function assignCode(character: string): string {
    const code = formatUint16Hex(countCodes());
    codeByCharacter.set(character, code);
    return code;
  }

  return {
    reference,
    encodeCharacter: (character) => codeByCharacter.get(character) ?? assignCode(character),
    registerObjects() {
      const font = context.obj({
        Type: 'Font',
        Subtype: 'Type0',
        BaseFont: 'Invisible',
        Encoding: 'Identity-H',
        DescendantFonts: [registerCidFont(context, countCodes())],
        ToUnicode: context.register(context.stream(createToUnicodeMap(codeByCharacter))),
      });
      context.assign(reference, font);
    },
  };
}
