export interface HeicConverter {
  /** Returns the primary image, upright, in a format that Skia decodes. Rejects for a malformed file. */
  convertImage(heicBytes: Uint8Array): Promise<Uint8Array>;
}
