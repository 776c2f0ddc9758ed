import { addDays } from 'date-fns/addDays';
import { nextFriday } from 'date-fns/nextFriday';
import { set } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';

import { createServices, type Services } from '@/services/create-services';
import { createFakeClock } from '@/test/fakes/fake-clock';
import type { AppDependencies } from '@/types/dependencies';

import { SAMPLE_BUCKETS, SAMPLE_LINKS, type SampleLink } from './sample-links';

/** Plays three weeks of use through the real services, so that the library is always valid. */
export async function seedSampleLibrary(device: AppDependencies): Promise<void> {
  const now = device.clock.getNow();
  const clock = createFakeClock(now);
  const services = createServices({ ...device, clock });

  const bucketIds = new Map<string, string>();
  for (const bucket of SAMPLE_BUCKETS) {
    bucketIds.set(bucket.name, (await services.buckets.createBucket(bucket)).id);
  }
  for (const link of SAMPLE_LINKS) {
    clock.setNow(subDays(now, link.ageInDays));
    const draft = services.capture.createDraft({ text: link.url, title: link.title });
    await services.capture.saveDraft({
      ...draft,
      note: link.note ?? '',
      tagNames: link.tags ?? [],
      bucketId: bucketIds.get(link.bucket ?? '') ?? null,
      reminder: { mode: link.action === 'noReminder' ? 'none' : 'digest' },
    });
    await applyAction(services, [draft.id], link.action, now);
  }
  await services.previews.drainQueue();
}

async function applyAction(
  { items }: Services,
  itemIds: string[],
  action: SampleLink['action'],
  now: Date,
): Promise<void> {
  const evening = { hours: 18, minutes: 0, seconds: 0, milliseconds: 0 };
  if (action === 'archive') await items.archiveItems(itemIds);
  if (action === 'delete') await items.deleteItems(itemIds);
  if (action === 'snooze') {
    await items.snoozeItems(itemIds, { dueAt: set(addDays(now, 6), evening).toISOString() });
  }
  if (action === 'remind') {
    const dueAt = set(nextFriday(now), evening).toISOString();
    await items.setReminder(itemIds, { mode: 'custom', dueAt });
  }
}
