import type { Sqlite3Static } from '@sqlite.org/sqlite-wasm';

import { createServices } from '@/services/create-services';
import type { CaptureDraft } from '@/types/capture';
import type { ItemSummary } from '@/types/item';

import { createFakeDependencies } from '../fakes/create-fake-dependencies';
import { createWasmConnection } from '../fakes/wasm-connection';

declare global {
  /** Provided by jest-environment.js. */
  const sqlite: Sqlite3Static;
  /** Changes the time zone of `Date` until the end of the test. */
  function setTimeZone(timeZone: string): void;
}

export type TestDependencies = ReturnType<typeof createTestDependencies>;
export type TestApp = ReturnType<typeof createTestApp>;

export function createTestDependencies(databaseBytes?: Uint8Array) {
  return createFakeDependencies(createWasmConnection(sqlite, databaseBytes));
}

/** The real services on a real SQLite and a fake device. Reuse `dependencies` for a relaunch. */
export function createTestApp(dependencies = createTestDependencies()) {
  const services = createServices(dependencies);

  async function getItem(itemId: string): Promise<ItemSummary> {
    const item = await services.items.getItem(itemId);
    if (!item) throw new Error(`No item has id ${itemId}`);
    return item;
  }

  /** Saves a link as the capture sheet does, by default with a unique URL and a digest reminder. */
  async function saveLink({ title, ...fields }: Partial<CaptureDraft> & { title?: string } = {}) {
    const emptyDraft = services.capture.createDraft();
    const url = `https://example.com/${emptyDraft.id}`;
    const draft = { ...emptyDraft, url, editedTitle: title ?? null, ...fields };
    await services.capture.saveDraft(draft, { allowsDuplicate: true });
    return draft.id;
  }

  async function saveLinks(linkCount: number): Promise<string[]> {
    const itemIds: string[] = [];
    for (let index = 1; index <= linkCount; index += 1) {
      itemIds.push(await saveLink({ title: `Link ${index}` }));
    }
    return itemIds;
  }

  /** Moves the clock and syncs, as opening the app at `time` does. */
  async function openAppAt(time: Date | string): Promise<void> {
    dependencies.clock.setNow(time);
    await services.notifications.syncNotifications();
  }

  return { ...dependencies, dependencies, services, getItem, saveLink, saveLinks, openAppAt };
}
