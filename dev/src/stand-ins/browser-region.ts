import { getLocaleDateOrder } from '@paperlatch/mobile/src/core/dates/date-order';
import type { Region } from '@paperlatch/mobile/src/core/ports/region';

const { locale } = new Intl.DateTimeFormat().resolvedOptions();

export const browserRegion: Region = {
  getDateOrder: () => getLocaleDateOrder(locale),
  getCountryCode: () => new Intl.Locale(locale).region ?? null,
};
