import { getItemSummaries } from '@/database/item-repository';
import type {
  Item,
  ItemPatch,
  ItemSummary,
  ReminderChoice,
  SnoozeChoice,
  UndoAction,
} from '@/types/item';
import type { SqlConnection } from '@/types/sql';

import { applyElapsedEvents } from '../reminders/apply-elapsed-events';
import {
  type ActionContext,
  getArchivePatch,
  getOpenPatch,
  getReminderPatch,
  getSnoozePatch,
} from '../reminders/reminder-actions';
import type { ServiceContext } from '../service-context';
import { findOrCreateTags } from '../tags/tag-names';
import { getEditedTitlePatch, parseNote, parseTagIds } from './item-fields';
import { patchItems } from './patch-items';

type PatchFactory = (item: Item, context: ActionContext) => ItemPatch;

export interface TagChanges {
  addedNames: string[];
  removedNames: string[];
}

/** Each change is one transaction, for one item or many, and returns its own undo. */
export function createItemService({ database, clock, generateId }: ServiceContext) {
  async function applyChange(
    sql: SqlConnection,
    itemIds: string[],
    getPatch: PatchFactory,
  ): Promise<UndoAction> {
    const schedule = await applyElapsedEvents(sql, clock);
    const inversePatches = await patchItems(sql, itemIds, schedule.now, (item) =>
      getPatch(item, schedule),
    );
    return async () => {
      await changeItems(itemIds, (item) => inversePatches.get(item.id) ?? {});
    };
  }

  function changeItems(itemIds: string[], getPatch: PatchFactory): Promise<UndoAction> {
    return database.runTransaction((sql) => applyChange(sql, itemIds, getPatch));
  }

  function setReminder(itemIds: string[], choice: ReminderChoice): Promise<UndoAction> {
    return changeItems(itemIds, (_, context) => getReminderPatch(choice, context));
  }

  function changeTags(itemIds: string[], changes: TagChanges): Promise<UndoAction> {
    return database.runTransaction(async (sql) => {
      const addedIds = await findOrCreateTags(sql, changes.addedNames, generateId);
      const removedIds = await findOrCreateTags(sql, changes.removedNames, generateId);
      return applyChange(sql, itemIds, (item) => ({
        tagIds: parseTagIds([...item.tagIds, ...addedIds].filter((id) => !removedIds.includes(id))),
      }));
    });
  }

  /** Includes an item that is under Recently deleted. */
  async function getItem(itemId: string): Promise<ItemSummary | null> {
    const [item] = await database.runQuery((sql) => getItemSummaries(sql, [itemId]));
    return item ?? null;
  }

  return {
    getItem,
    setReminder,
    changeTags,
    setTitle: (itemId: string, title: string) =>
      changeItems([itemId], (item) => getEditedTitlePatch(title, item.url)),
    setNote: (itemId: string, note: string) =>
      changeItems([itemId], () => ({ note: parseNote(note) })),
    setBucket: (itemIds: string[], bucketId: string | null) =>
      changeItems(itemIds, () => ({ bucketId })),
    markItemOpened: (itemId: string) => changeItems([itemId], getOpenPatch),
    snoozeItems: (itemIds: string[], choice: SnoozeChoice) =>
      changeItems(itemIds, (item, context) => getSnoozePatch(item, choice, context)),
    archiveItems: (itemIds: string[]) => changeItems(itemIds, getArchivePatch),
    unarchiveItems: (itemIds: string[]) => setReminder(itemIds, { mode: 'none' }),
    deleteItems: (itemIds: string[]) =>
      changeItems(itemIds, (_, { now }) => ({ deletedAt: now.toISOString() })),
    restoreItems: (itemIds: string[]) => changeItems(itemIds, () => ({ deletedAt: null })),
  };
}
