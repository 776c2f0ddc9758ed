import { MAX_TAG_NAME_LENGTH } from '@/constants/limits';
import { getTagsByName, insertTags } from '@/database/tag-repository';
import type { SqlConnection } from '@/types/sql';
import type { TagSummary } from '@/types/tag';
import { removeDuplicates } from '@/utils/collections';
import { foldText } from '@/utils/search-text';
import { collapseWhitespace } from '@/utils/text';
import { UserError } from '@/utils/user-error';

import { validateLength } from '../items/item-fields';

export function normalizeTagName(input: string): string {
  return collapseWhitespace(input)
    .replace(/^[#\s]+/, '')
    .toLowerCase()
    .normalize('NFC');
}

export function parseTagName(input: string): string {
  const name = normalizeTagName(input);
  if (name === '') throw new UserError('Enter a name for the tag.');
  return validateLength(name, MAX_TAG_NAME_LENGTH, 'tag');
}

/** Returns the tags whose name contains `input`, ignoring case and accents, most used first. */
export function suggestTags(tags: TagSummary[], input: string): TagSummary[] {
  const foldedInput = foldText(normalizeTagName(input));
  return tags
    .filter((tag) => foldText(tag.name).includes(foldedInput))
    .sort((a, b) => b.activeCount - a.activeCount);
}

/** Returns the id of each distinct name in `inputs`, in order. */
export async function findOrCreateTags(
  sql: SqlConnection,
  inputs: readonly string[],
  generateId: () => string,
): Promise<string[]> {
  const names = removeDuplicates(inputs.map(parseTagName));
  const existingIds = new Map((await getTagsByName(sql, names)).map((tag) => [tag.name, tag.id]));
  const tags = names.map((name) => ({ id: existingIds.get(name) ?? generateId(), name }));
  const newTags = tags.filter((tag) => !existingIds.has(tag.name));
  await insertTags(sql, newTags);
  return tags.map((tag) => tag.id);
}
