import * as fc from 'fast-check';

import { createTestApp, type TestApp } from '@/test/support/create-test-app';
import { saveArticleText } from '@/test/support/save-article';

const WORDS = ['apple', 'apricot', 'birch', 'bison', 'kelp', 'kestrel'];

const wordArbitrary = fc.constantFrom(...WORDS);
const editArbitrary = fc.record({
  // prettier-ignore
  type: fc.constantFrom('save', 'title', 'note', 'article', 'tag', 'untag', 'renameTag', 'deleteTag',
    'delete', 'restore', 'purge'),
  index: fc.nat(),
  word: wordArbitrary,
});

type Edit = typeof editArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function applyEdit(app: TestApp, itemIds: string[], { type, index, word }: Edit) {
  const { items, tags, purge } = app.services;
  const itemId = itemIds[index % itemIds.length] ?? '';
  const allTags = await tags.getTags();
  const tag = allTags[index % allTags.length];
  const edits = {
    save: async () => itemIds.push(await app.saveLink({ title: word })),
    title: () => items.setTitle(itemId, word),
    note: () => items.setNote(itemId, word),
    article: async () => (await items.getItem(itemId)) && saveArticleText(app, itemId, word),
    tag: () => items.changeTags([itemId], { addedNames: [word], removedNames: [] }),
    untag: () => items.changeTags([itemId], { addedNames: [], removedNames: [word] }),
    renameTag: () => tag && tags.renameTag(tag.id, word),
    deleteTag: () => tag && tags.deleteTag(tag.id),
    delete: () => items.deleteItems([itemId]),
    restore: () => items.restoreItems([itemId]),
    purge: () => items.deleteItems([itemId]).then(() => purge.deleteItemsForever([itemId])),
  };
  await edits[type]();
}

async function playEdits(edits: Edit[]): Promise<TestApp> {
  const app = createTestApp();
  const itemIds = await app.saveLinks(3);
  for (const edit of edits) await applyEdit(app, itemIds, edit);
  return app;
}

async function scanItems({ connection }: TestApp, prefixes: string[]): Promise<string[]> {
  const rows = await connection.getAll<{ id: string; text: string }>(
    `SELECT id, concat_ws(' ', '', title, note,
       (SELECT text FROM readable_texts WHERE itemId = items.id),
       (SELECT group_concat(name, ' ') FROM item_tags JOIN tags ON tags.id = tagId
        WHERE itemRowId = items.rowId)) AS text
     FROM items WHERE deletedAt IS NULL ORDER BY id`,
  );
  return rows
    .filter(({ text }) => prefixes.every((prefix) => ` ${text}`.includes(` ${prefix}`)))
    .map(({ id }) => id);
}

const editsArbitrary = fc.array(editArbitrary, { minLength: 15, maxLength: 40 });

it('runs any query string without an error', async () => {
  const app = createTestApp();
  await app.saveLink({ title: 'a "quoted" title 東京' });
  const syntaxArbitrary = fc.string({ unit: fc.constantFrom(...'"*()^:-+{} a東\0', 'OR', 'NEAR') });

  await fc.assert(
    fc.asyncProperty(fc.oneof(fc.string({ unit: 'binary' }), syntaxArbitrary), async (text) => {
      await expect(app.services.search.searchItems({ text }, null)).resolves.toBeDefined();
    }),
    { seed: 2027, numRuns: 1000 },
  );
});

it('agrees with a plain scan after random edits', () =>
  fc.assert(
    fc.asyncProperty(editsArbitrary, async (edits) => {
      const app = await playEdits(edits);

      for (const prefixes of WORDS.flatMap((word) => [[word], [word, 'ap'], [word, 'k', 'bi']])) {
        const itemIds = await app.services.search.getMatchingItemIds({ text: prefixes.join(' ') });
        expect(itemIds.sort()).toEqual(await scanItems(app, prefixes));
      }
    }),
    { seed: 2027, numRuns: 25 },
  ));

it('keeps each tag count equal to the length of its list after random edits', () =>
  fc.assert(
    fc.asyncProperty(editsArbitrary, async (edits) => {
      const { services } = await playEdits(edits);

      for (const { id, activeCount } of await services.tags.getTags()) {
        const scope = { type: 'tag', tagId: id } as const;
        const query = { list: 'inbox', scope, filter: 'all', sort: 'newest' } as const;
        expect(activeCount).toBe(await services.itemLists.countItems(query));
      }
    }),
    { seed: 2027, numRuns: 25 },
  ));
