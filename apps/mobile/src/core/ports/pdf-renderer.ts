export interface PdfDocument {
  readonly pageCount: number;
  /**
   * Renders the page on white as a PDF viewer shows it, with a long edge of `longEdgePx`, and returns
   * it in an image format that Skia decodes.
   */
  renderPage(pageIndex: number, longEdgePx: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

type PdfOpenResult =
  | { readonly status: 'opened'; readonly document: PdfDocument }
  | { readonly status: 'passwordRequired' }
  | { readonly status: 'malformed' };

export interface PdfRenderer {
  /** Takes no password, because Android's renderer has none. The caller decrypts first. */
  openDocument(pdfBytes: Uint8Array): Promise<PdfOpenResult>;
}
