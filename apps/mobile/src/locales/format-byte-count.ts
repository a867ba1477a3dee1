import { i18n } from './i18n';

function roundForDisplay(value: number): number {
  return value < 10 ? Math.round(value * 10) / 10 : Math.round(value);
}

/** "84 KB", "1.2 MB" or "5 GB", in decimal units as phones show storage. */
export function formatByteCount(byteCount: number): string {
  const kilobytes = Math.ceil(byteCount / 1e3);
  if (kilobytes < 1000) return i18n.t('byteCounts.kilobytes', { value: kilobytes });
  const megabytes = roundForDisplay(byteCount / 1e6);
  if (megabytes < 1000) return i18n.t('byteCounts.megabytes', { value: megabytes });
  return i18n.t('byteCounts.gigabytes', { value: roundForDisplay(byteCount / 1e9) });
}
