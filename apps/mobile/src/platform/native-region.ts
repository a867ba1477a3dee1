import { getLocales } from 'expo-localization';

import { getLocaleDateOrder } from '../core/dates/date-order';
import type { Region } from '../core/ports/region';

export function createNativeRegion(): Region {
  return {
    getDateOrder() {
      // On iOS the region is a separate setting, so `languageTag` can be en-US in Britain.
      const [{ languageTag, languageCode, regionCode }] = getLocales();
      return getLocaleDateOrder(
        languageCode && regionCode ? `${languageCode}-${regionCode}` : languageTag,
      );
    },
    // Android reports a missing region as an empty string.
    getCountryCode: () => getLocales()[0].regionCode || null,
  };
}
