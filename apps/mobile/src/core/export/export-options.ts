import { z } from 'zod';

import type { Rectangle } from '../geometry/shapes';
import type { Region } from '../ports/region';
import type { ExportDocument, ExportPage } from './export-documents';

/** The territories whose paper size is US Letter in the Unicode CLDR. */
const LETTER_COUNTRY_CODES = new Set('BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' '));

const regionSchema = z.object({
  x: z.number(),
  y: z.number(),
  width: z.number(),
  height: z.number(),
});

export const exportOptionsSchema = z.object({
  format: z.enum(['pdf', 'jpeg']),
  /** Puts several documents into one PDF. */
  isMerged: z.boolean(),
  imageSize: z.enum(['original', 'medium', 'small']),
  /** `fit` gives each sheet the aspect ratio of its page. */
  paperSize: z.enum(['a4', 'letter', 'fit']),
  /** Puts both sides of an ID card on one sheet. */
  usesCardLayout: z.boolean(),
  stripsMetadata: z.boolean(),
  /** In fractions of the image's size. The hash binds the regions to the pixels they were drawn on. */
  redactionsByImageHash: z.record(z.string(), z.array(regionSchema).readonly()),
});

export type ExportOptions = z.infer<typeof exportOptionsSchema>;
export type ImageSize = ExportOptions['imageSize'];
export type PaperSize = ExportOptions['paperSize'];

export function createDefaultOptions(
  documents: readonly ExportDocument[],
  region: Region,
): ExportOptions {
  return {
    format: 'pdf',
    isMerged: false,
    imageSize: 'original',
    paperSize: LETTER_COUNTRY_CODES.has(region.getCountryCode() ?? '') ? 'letter' : 'a4',
    usesCardLayout: documents.some((document) => document.docType === 'id'),
    stripsMetadata: true,
    redactionsByImageHash: {},
  };
}

export function getRedactedRegions(
  options: Pick<ExportOptions, 'redactionsByImageHash'>,
  page: ExportPage,
): readonly Rectangle[] {
  return options.redactionsByImageHash[page.imageHash] ?? [];
}
