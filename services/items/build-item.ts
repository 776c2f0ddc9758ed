import type { Item, ItemPatch } from '@/types/item';
import { getDisplayHost } from '@/utils/url';

import type { Link } from '../links/parse-link';

/** Builds an active item without a reminder, titled with its host, then applies `patch`. */
export function buildItem(id: string, link: Link, now: Date, patch: ItemPatch = {}): Item {
  const createdAt = now.toISOString();
  return {
    id,
    ...link,
    title: patch.title ?? getDisplayHost(link.url),
    isTitleEdited: false,
    note: '',
    bucketId: null,
    tagIds: [],
    status: 'active',
    reminderMode: 'none',
    dueAt: null,
    dueLocalDate: null,
    reminderElapsedAt: null,
    snoozeCount: 0,
    ignoredCount: 0,
    lastSurfacedAt: null,
    lastActedAt: null,
    createdAt,
    updatedAt: createdAt,
    archivedAt: null,
    deletedAt: null,
    ...patch,
  };
}
