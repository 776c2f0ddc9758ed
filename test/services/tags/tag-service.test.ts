import { suggestTags } from '@/services/tags/tag-names';
import { createTestApp } from '@/test/support/create-test-app';

it('leaves one tag on an item that had both merged tags', async () => {
  const app = createTestApp();
  const itemId = await app.saveLink({ tagNames: ['trip', 'travel'] });
  const [tripId = ''] = (await app.getItem(itemId)).tagIds;

  await app.services.tags.renameTag(tripId, 'Travel');

  expect((await app.getItem(itemId)).tagNames).toEqual(['travel']);
});

it('leaves snoozed items out of the count', async () => {
  const app = createTestApp();
  await app.saveLink({ tagNames: ['travel'] });
  const itemId = await app.saveLink({ tagNames: ['travel'] });

  await app.services.items.snoozeItems([itemId], { preset: 'tomorrow' });

  expect(await app.services.tags.getTags()).toMatchObject([{ activeCount: 1 }]);
});

it('suggests tags regardless of case and accents', () => {
  const tags = ['café', 'tea'].map((name) => ({ id: name, name, activeCount: 0 }));

  expect(suggestTags(tags, 'CAFE')).toMatchObject([{ name: 'café' }]);
});
