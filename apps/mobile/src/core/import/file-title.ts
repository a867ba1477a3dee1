import { MAX_TITLE_LENGTH } from '../documents/document';

const EXTENSION_PATTERN = /(\.(jpe?g|png|webp|hei[cf]|pdf))+$/i;
/** Names that a camera, a messenger or a picker generates: a prefix with numbers, or a hexadecimal id. */
const GENERATED_NAME_PATTERN =
  /^((img|image|pxl|dsc[nf]?|photo|scan|screenshot)?[\d\s.-]*(wa\d+|mp|hdr)?|[\da-f-]{32,})$/i;
const TRAILING_HIGH_SURROGATE_PATTERN = /[\uD800-\uDBFF]$/;

/** Returns a title from the file's name, or `null` if the name says nothing about the content. */
export function getTitleFromFileName(fileName: string): string | null {
  const title = fileName
    .normalize()
    .replace(EXTENSION_PATTERN, '')
    .replace(/[\s_]+/g, ' ')
    .trim();
  return GENERATED_NAME_PATTERN.test(title) ? null : truncateTitle(title);
}

/** Shortens `title` so that it fits the title limit together with `suffix`, and appends `suffix`. */
export function truncateTitle(title: string, suffix = ''): string {
  const start = title.slice(0, MAX_TITLE_LENGTH - suffix.length);
  return start.replace(TRAILING_HIGH_SURROGATE_PATTERN, '') + suffix;
}
