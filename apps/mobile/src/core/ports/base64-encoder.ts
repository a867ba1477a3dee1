/** Encodes images for data URIs in native code. Hermes has no base64 method for byte arrays. */
export interface Base64Encoder {
  encodeBytes(bytes: Uint8Array): string;
}
