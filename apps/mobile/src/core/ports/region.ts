export type DateOrder = 'DMY' | 'MDY' | 'YMD';

/** The device's regional settings. */
export interface Region {
  getDateOrder(): DateOrder;
  /** Returns the ISO 3166-1 alpha-2 code, or `null` if the device has no region. */
  getCountryCode(): string | null;
}
