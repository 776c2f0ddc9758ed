import { MAX_NOTE_LENGTH, MAX_TAGS_PER_ITEM, MAX_TITLE_LENGTH } from '@/constants/limits';
import type { ItemPatch } from '@/types/item';
import { removeDuplicates } from '@/utils/collections';
import { collapseWhitespace, formatNumber, sanitizeText } from '@/utils/text';
import { getDisplayHost } from '@/utils/url';
import { UserError } from '@/utils/user-error';

export const TAG_LIMIT_MESSAGE = `A link can have up to ${MAX_TAGS_PER_ITEM} tags.`;

/** A blank title reverts to the host, which a fetched title may replace. */
export function getEditedTitlePatch(input: string, url: string): ItemPatch {
  const title = validateLength(collapseWhitespace(input), MAX_TITLE_LENGTH, 'title');
  return { title: title || getDisplayHost(url), isTitleEdited: title !== '' };
}

export function parseNote(input: string): string {
  return validateLength(sanitizeText(input).trim(), MAX_NOTE_LENGTH, 'note');
}

export function parseTagIds(tagIds: string[]): string[] {
  const distinctIds = removeDuplicates(tagIds);
  if (distinctIds.length > MAX_TAGS_PER_ITEM) throw new UserError(TAG_LIMIT_MESSAGE);
  return distinctIds;
}

export function validateLength(text: string, maxLength: number, fieldName: string): string {
  if (text.length <= maxLength) return text;
  throw new UserError(`A ${fieldName} can have up to ${formatNumber(maxLength)} characters.`);
}
