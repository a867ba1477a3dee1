import type { DateOrder } from '../ports/region';

/** Returns the field order of numeric dates in the locale `languageTag`. */
export function getLocaleDateOrder(languageTag: string): DateOrder {
  // Hermes does not implement formatToParts on every OS, so the fields are located by their values.
  const formattedDate = new Intl.DateTimeFormat(
    `${languageTag.split('-u-')[0]}-u-ca-gregory-nu-latn`,
    {
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      timeZone: 'UTC',
    },
  ).format(Date.UTC(2033, 10, 25));
  if (formattedDate.indexOf('2033') < formattedDate.indexOf('11')) return 'YMD';
  return formattedDate.indexOf('11') < formattedDate.indexOf('25') ? 'MDY' : 'DMY';
}
