import type { Rectangle, Size } from '../geometry/shapes';
import type { ExportDocument } from './export-documents';
import type { PaperSize } from './export-options';

const POINTS_PER_MILLIMETER = 72 / 25.4;
const A4_SIZE = convertMillimeters(210, 297);
const LETTER_SIZE: Size = { width: 612, height: 792 };
/** ISO/IEC 7810 ID-1: identity cards, driving licences and bank cards. */
const CARD_SIZE = convertMillimeters(53.98, 85.6);
const CARD_GAP_POINTS = 20 * POINTS_PER_MILLIMETER;
/** ID-1 is 1.586. The range admits an inexact crop, and excludes A4, ID-2 and passports at 1.42. */
const CARD_ASPECT_RATIO_RANGE = { min: 1.48, max: 1.7 };

/** In points, with the origin at the top left of the sheet. */
export interface SheetLayout<Image> {
  readonly size: Size;
  readonly placements: readonly { readonly image: Image; readonly frame: Rectangle }[];
}

function convertMillimeters(width: number, height: number): Size {
  return { width: width * POINTS_PER_MILLIMETER, height: height * POINTS_PER_MILLIMETER };
}

function getPortraitSheetSize(paperSize: PaperSize): Size {
  return paperSize === 'letter' ? LETTER_SIZE : A4_SIZE;
}

function matchOrientation(portraitSize: Size, image: Size): Size {
  const { width, height } = portraitSize;
  return image.width > image.height ? { width: height, height: width } : portraitSize;
}

function isCardShaped({ width, height }: Size): boolean {
  const aspectRatio = Math.max(width, height) / Math.min(width, height);
  return aspectRatio >= CARD_ASPECT_RATIO_RANGE.min && aspectRatio <= CARD_ASPECT_RATIO_RANGE.max;
}

/**
 * Whether `document` can be laid out as a card in an export of `documentCount` documents. US Legal
 * paper has a card's shape, so among several documents only the type `id` qualifies.
 */
export function supportsCardLayout(document: ExportDocument, documentCount: number): boolean {
  const { docType, pages } = document;
  return (
    (documentCount === 1 || docType === 'id') && pages.length === 2 && pages.every(isCardShaped)
  );
}

/** Centers `image` at the largest size that fits a sheet in the image's orientation. */
export function layOutPage<Image extends Size>(
  image: Image,
  paperSize: PaperSize,
): SheetLayout<Image> {
  const paper = matchOrientation(getPortraitSheetSize(paperSize), image);
  const scale = Math.min(paper.width / image.width, paper.height / image.height);
  const width = image.width * scale;
  const height = image.height * scale;
  const size = paperSize === 'fit' ? { width, height } : paper;
  const frame = { x: (size.width - width) / 2, y: (size.height - height) / 2, width, height };
  return { size, placements: [{ image, frame }] };
}

/** Places the front of a card above the middle of a sheet and its back below, at their physical size. */
export function layOutCard<Image extends Size>(
  sides: readonly Image[],
  paperSize: PaperSize,
): SheetLayout<Image> {
  const size = getPortraitSheetSize(paperSize);
  const placements = sides.map((image, index) => {
    const { width, height } = matchOrientation(CARD_SIZE, image);
    const offsetY = index === 0 ? -CARD_GAP_POINTS / 2 - height : CARD_GAP_POINTS / 2;
    const frame = { x: (size.width - width) / 2, y: size.height / 2 + offsetY, width, height };
    return { image, frame };
  });
  return { size, placements };
}
