import {
  deleteTagRow,
  getTaggedItemIds,
  getTagsByName,
  getTagSummaries,
  updateTagName,
} from '@/database/tag-repository';
import type { SqlConnection } from '@/types/sql';
import { removeDuplicates } from '@/utils/collections';

import { patchItems } from '../items/patch-items';
import type { ServiceContext } from '../service-context';
import { parseTagName } from './tag-names';

export function createTagService({ database, clock }: ServiceContext) {
  async function replaceTag(sql: SqlConnection, tagId: string, replacementIds: string[]) {
    await patchItems(sql, await getTaggedItemIds(sql, tagId), clock.getNow(), (item) => ({
      tagIds: removeDuplicates(item.tagIds.flatMap((id) => (id === tagId ? replacementIds : id))),
    }));
    await deleteTagRow(sql, tagId);
  }

  /** Renaming to the name of another tag merges the two. */
  function renameTag(tagId: string, input: string): Promise<void> {
    return database.runTransaction(async (sql) => {
      const name = parseTagName(input);
      const [existingTag] = await getTagsByName(sql, [name]);
      if (!existingTag) await updateTagName(sql, { id: tagId, name });
      else if (existingTag.id !== tagId) await replaceTag(sql, tagId, [existingTag.id]);
    });
  }

  return {
    renameTag,
    getTags: () => database.runQuery(getTagSummaries),
    deleteTag: (tagId: string) => database.runTransaction((sql) => replaceTag(sql, tagId, [])),
  };
}
