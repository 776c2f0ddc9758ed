import { MAX_TITLE_LENGTH } from '@/constants/limits';
import { findItemByDuplicateKey, insertItems } from '@/database/item-repository';
import { saveDeviceState } from '@/database/settings-repository';
import type { CaptureDraft } from '@/types/capture';
import type { SharedContent } from '@/types/device';
import type { ItemPatch, ItemSummary } from '@/types/item';
import { collapseWhitespace, truncateText } from '@/utils/text';
import { getDisplayHost } from '@/utils/url';
import { UserError } from '@/utils/user-error';

import { buildItem } from '../items/build-item';
import { getEditedTitlePatch, parseNote, parseTagIds } from '../items/item-fields';
import { patchItems } from '../items/patch-items';
import { findLink } from '../links/find-link';
import { parseLink } from '../links/parse-link';
import { applyElapsedEvents } from '../reminders/apply-elapsed-events';
import { getCapturePatch } from '../reminders/reminder-actions';
import type { ServiceContext } from '../service-context';
import { findOrCreateTags } from '../tags/tag-names';

export interface SaveOptions {
  /** The page's title, if it has been fetched already. */
  pageTitle?: string;
  allowsDuplicate?: boolean;
}

export type SaveResult =
  { outcome: 'saved'; itemId: string } | { outcome: 'duplicate'; existingItem: ItemSummary };

/** Returns the title to show until the user edits it. */
export function getSuggestedTitle(url: string, sharedTitle: string, pageTitle = ''): string {
  const title = collapseWhitespace(sharedTitle) || collapseWhitespace(pageTitle);
  return truncateText(title, MAX_TITLE_LENGTH) || getDisplayHost(url);
}

export function createCaptureService({ database, clock, generateId }: ServiceContext) {
  /** Starts a draft from shared content, or an empty one for the + button. */
  function createDraft(content?: SharedContent): CaptureDraft {
    const url = content ? (findLink(content.text)?.url ?? null) : null;
    return {
      id: generateId(),
      source: content ? 'share' : 'manual',
      url,
      // Some apps repeat the URL as the title, which would keep the page's own title out.
      sharedTitle: url && content && !parseLink(content.title) ? content.title : '',
      editedTitle: null,
      note: '',
      bucketId: null,
      tagNames: [],
      reminder: { mode: 'digest' },
    };
  }

  function saveDraft(draft: CaptureDraft, options: SaveOptions = {}): Promise<SaveResult> {
    return database.runTransaction(async (sql) => {
      const link = parseLink(draft.url ?? '');
      if (!link) throw new UserError('No link found');
      const existingItem = await findItemByDuplicateKey(sql, link.duplicateKey);
      // The item takes the draft's id, so saving one draft twice stores it once.
      if (existingItem?.id === draft.id) return { outcome: 'saved', itemId: draft.id };
      if (existingItem && !options.allowsDuplicate) return { outcome: 'duplicate', existingItem };

      const titlePatch: ItemPatch = draft.editedTitle?.trim()
        ? getEditedTitlePatch(draft.editedTitle, link.url)
        : { title: getSuggestedTitle(link.url, draft.sharedTitle, options.pageTitle) };
      const schedule = await applyElapsedEvents(sql, clock);
      const item = buildItem(draft.id, link, schedule.now, {
        ...titlePatch,
        ...getCapturePatch(draft.reminder, schedule),
        note: parseNote(draft.note),
        bucketId: draft.bucketId,
        tagIds: parseTagIds(await findOrCreateTags(sql, draft.tagNames, generateId)),
      });
      await insertItems(sql, [item]);
      return { outcome: 'saved', itemId: item.id };
    });
  }

  async function appendNote(itemId: string, note: string): Promise<void> {
    if (note.trim() === '') return;
    await database.runTransaction((sql) =>
      patchItems(sql, [itemId], clock.getNow(), (item) => ({
        note: parseNote(`${item.note}\n\n${note}`),
      })),
    );
  }

  /** Keeps unsaved drafts over a reload or the end of the process. */
  function persistDrafts(captureDrafts: CaptureDraft[]): Promise<void> {
    return database.runSilentTransaction((sql) => saveDeviceState(sql, { captureDrafts }));
  }

  return { createDraft, saveDraft, appendNote, persistDrafts };
}
