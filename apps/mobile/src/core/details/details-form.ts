import { z } from 'zod';

import { documentDetailsSchema, type DocumentDetails } from '../documents/document';
import { getCaseInsensitiveKey } from '../documents/text-keys';
import { normalizeText } from '../search/tokenizer';

const MAX_TAG_COMPLETION_COUNT = 12;

/** The form's unsaved input. It holds only the edited fields, and their text can exceed the limits. */
export const detailsInputSchema = documentDetailsSchema
  .extend({
    title: z.string(),
    tags: z.array(z.string()),
    docNumber: z.string().nullable(),
    notes: z.string(),
    /** Text in the tag field that has not been added as a tag yet. */
    pendingTag: z.string(),
    isReminderRequested: z.boolean(),
  })
  .partial();
export type DetailsInput = z.infer<typeof detailsInputSchema>;

/** Returns `tags` plus the new ones in the comma-separated `text`, spelled as in `knownTags`. */
function appendTags(tags: readonly string[], text: string, knownTags: readonly string[]): string[] {
  const tagsByKey = new Map(tags.map((tag) => [getCaseInsensitiveKey(tag), tag]));
  for (const part of text.split(',')) {
    const tag = part.trim().replace(/\s+/g, ' ');
    const key = getCaseInsensitiveKey(tag);
    if (tag === '' || tagsByKey.has(key)) continue;
    tagsByKey.set(
      key,
      knownTags.find((knownTag) => getCaseInsensitiveKey(knownTag) === key) ?? tag,
    );
  }
  return [...tagsByKey.values()];
}

/** Returns the `knownTags` outside `tags` in which a word starts with `text`. */
export function listTagCompletions(
  tags: readonly string[],
  text: string,
  knownTags: readonly string[],
): string[] {
  const usedKeys = new Set(tags.map(getCaseInsensitiveKey));
  const prefix = normalizeText(text);
  return knownTags
    .filter((tag) => !usedKeys.has(getCaseInsensitiveKey(tag)))
    .filter((tag) =>
      [tag, ...tag.split(' ')].some((part) => normalizeText(part).startsWith(prefix)),
    )
    .slice(0, MAX_TAG_COMPLETION_COUNT);
}

/** Returns the details that Save stores. A tag that is still being typed is included. */
export function applyDetailsInput(
  savedDetails: DocumentDetails,
  input: DetailsInput,
  knownTags: readonly string[],
): DocumentDetails {
  const { title, folderId, tags, docType, docNumber, issueDate, expiryDate, notes } = {
    ...savedDetails,
    ...input,
  };
  return {
    title: title.trim(),
    folderId,
    tags: appendTags(tags, input.pendingTag ?? '', knownTags),
    docType,
    docNumber: docNumber?.trim() || null,
    issueDate,
    expiryDate,
    notes,
  };
}

export function hasDetailsChanges(savedDetails: DocumentDetails, input: DetailsInput): boolean {
  const serializeDetails = (changes: DetailsInput): string =>
    JSON.stringify(applyDetailsInput(savedDetails, changes, []));
  return serializeDetails(input) !== serializeDetails({});
}

export function listInvalidFields(details: DocumentDetails): (keyof DocumentDetails)[] {
  const { issueDate, expiryDate } = details;
  const invalidFields = documentDetailsSchema
    .keyof()
    .options.filter(
      (field) => !documentDetailsSchema.shape[field].safeParse(details[field]).success,
    );
  const expiresBeforeIssue = issueDate !== null && expiryDate !== null && expiryDate < issueDate;
  return expiresBeforeIssue ? [...invalidFields, 'expiryDate'] : invalidFields;
}
