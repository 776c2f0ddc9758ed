import { createTestApp, type TestApp } from '@/test/support/create-test-app';
import { saveArticleText } from '@/test/support/save-article';
import type { InboxFilter, ItemListQuery, ItemSort } from '@/types/item-list';

function buildInboxQuery(filter: InboxFilter = 'all', sort: ItemSort = 'newest'): ItemListQuery {
  return { list: 'inbox', scope: { type: 'all' }, filter, sort };
}

async function getTitles({ services }: TestApp, query: ItemListQuery): Promise<string[]> {
  return (await services.itemLists.getPage(query, null)).items.map((item) => item.title);
}

describe('changes', () => {
  it('unarchives an item without a reminder', async () => {
    const app = createTestApp();
    const itemId = await app.saveLink();
    await app.services.items.archiveItems([itemId]);

    await app.services.items.unarchiveItems([itemId]);

    expect(await app.getItem(itemId)).toMatchObject({
      status: 'active',
      reminderMode: 'none',
      dueAt: null,
      archivedAt: null,
    });
  });

  it('undoes only the fields that the action changed', async () => {
    const app = createTestApp();
    const itemId = await app.saveLink();
    const undoArchive = await app.services.items.archiveItems([itemId]);
    await app.services.items.setNote(itemId, 'Written meanwhile');

    await undoArchive();

    expect(await app.getItem(itemId)).toMatchObject({
      status: 'active',
      note: 'Written meanwhile',
    });
  });

  it('changes no item when one of a selection would exceed the tag limit', async () => {
    const app = createTestApp();
    const firstId = await app.saveLink();
    const fullId = await app.saveLink({ tagNames: [...'abcdefghijklmnopqrst'] });

    const change = app.services.items.changeTags([firstId, fullId], {
      addedNames: ['extra'],
      removedNames: [],
    });

    await expect(change).rejects.toThrow('up to 20 tags');
    expect((await app.getItem(firstId)).tagNames).toEqual([]);
  });

  it('stores text with quotes and NUL as plain text', async () => {
    const app = createTestApp();
    const itemId = await app.saveLink();

    await app.services.items.setNote(itemId, `'); DROP TABLE items;\u0000 ["x"]`);

    expect((await app.getItem(itemId)).note).toBe(`'); DROP TABLE items; ["x"]`);
  });
});

describe('lists', () => {
  it('continues on the next page among items saved at the same instant', async () => {
    const app = createTestApp();
    await app.saveLinks(32);
    const { nextCursor } = await app.services.itemLists.getPage(buildInboxQuery(), null);

    const { items } = await app.services.itemLists.getPage(buildInboxQuery(), nextCursor);

    expect(items.map((item) => item.title)).toEqual(['Link 2', 'Link 1']);
  });

  it.each([2, 302])('lists only the items of a tag that %i items have', async (taggedCount) => {
    const app = createTestApp();
    const changes = { addedNames: ['tagged'], removedNames: [] };
    await app.services.items.changeTags(await app.saveLinks(taggedCount), changes);
    await app.saveLink({ title: 'Untagged' });
    const [{ id: tagId = '' } = {}] = await app.services.tags.getTags();

    const scope = { type: 'tag', tagId } as const;
    const titles = await getTitles(app, { list: 'inbox', scope, filter: 'all', sort: 'newest' });

    expect(titles.slice(0, 2)).toEqual([`Link ${taggedCount}`, `Link ${taggedCount - 1}`]);
  });

  it('sorts items without a reminder last by due time', async () => {
    const app = createTestApp();
    await app.saveLink({ title: 'None', reminder: { mode: 'none' } });
    await app.saveLink({ title: 'Tomorrow' });
    await app.saveLink({
      title: 'Today',
      reminder: { mode: 'custom', dueAt: '2027-03-01T18:00Z' },
    });

    const titles = await getTitles(app, buildInboxQuery('all', 'dueSoonest'));

    expect(titles).toEqual(['Today', 'Tomorrow', 'None']);
  });

  it('lists snoozed items soonest first', async () => {
    const app = createTestApp();
    const { snoozeItems } = app.services.items;
    await snoozeItems([await app.saveLink({ title: 'Sooner' })], { preset: 'tomorrow' });
    await snoozeItems([await app.saveLink({ title: 'Later' })], { preset: 'nextWeek' });

    expect(await getTitles(app, buildInboxQuery('snoozed'))).toEqual(['Sooner', 'Later']);
  });

  it('lists as short reads only the articles shown as under 5 min', async () => {
    const app = createTestApp();
    await app.saveLink({ title: 'No article' });
    await saveArticleText(app, await app.saveLink({ title: '4 min' }), 'word '.repeat(900));
    await saveArticleText(app, await app.saveLink({ title: '5 min' }), 'word '.repeat(930));

    expect(await getTitles(app, buildInboxQuery('shortRead'))).toEqual(['4 min']);
  });
});

describe('purgeExpiredItems', () => {
  it.each([
    ['2027-03-31T11:59', 1],
    ['2027-03-31T12:00', 0],
  ])('at %s leaves %i items deleted on 1 March', async (time, expectedCount) => {
    const app = createTestApp();
    await app.services.items.deleteItems([await app.saveLink()]);
    app.clock.setNow(time);

    await app.services.purge.purgeExpiredItems();

    expect(await app.services.itemLists.countItems({ list: 'deleted' })).toBe(expectedCount);
  });
});
