import { createTestApp, type TestApp } from '@/test/support/create-test-app';
import { saveArticleText } from '@/test/support/save-article';
import type { SearchQuery } from '@/types/search';

async function searchTitles({ services }: TestApp, query: SearchQuery): Promise<string[]> {
  const { results } = await services.search.searchItems(query, null);
  return results.map(({ item }) => item.title);
}

it.each([
  ['Ångström units', 'angstrom'],
  ['Smørrebrød', 'smorrebrod'],
  ['GROẞE Pläne', 'grosse'],
  ['İstanbul’da kış', 'istanbul kis'],
  ['Ёлка', 'елка'],
  ['Οδυσσεύς', 'ΟΔΥΣΣΕΥΣ'],
  ['Phở Đà Nẵng', 'pho da nang'],
  ['مُحَمَّد', 'محمد'],
  ['שָׁלוֹם', 'שלום'],
  ['हिन्दी कविता', 'कवि'],
  ['ＡＢＣ ｶﾞｲﾄﾞ', 'abc ガイド'],
  ['周末去上海博物馆看展览', '上海博物馆'],
  ['猫が好きです', '好'],
  ['오늘은서울에서만나요', '서울'],
  ['สูตรอาหารไทยง่ายๆ', 'อาหารไทย'],
  ['新しいiPhoneのカメラ', 'iphone'],
  ['Pizza 🍕 night', '🍕'],
  ['NEAR or NOT', 'NOT (near*'],
])('finds %j with %j', async (title, text) => {
  const app = createTestApp();
  await app.saveLink({ title });

  expect(await searchTitles(app, { text })).toEqual([title]);
});

it.each([
  ['海上の大学', '上海'],
  ['ハス', 'バス'],
  ['Umbrella', 'brella'],
])('does not find %j with %j', async (title, text) => {
  const app = createTestApp();
  await app.saveLink({ title });

  expect(await searchTitles(app, { text })).toEqual([]);
});

it('ranks a title hit before a note hit and an article hit', async () => {
  const app = createTestApp();
  await app.saveLink({ title: 'Otter' });
  await app.saveLink({ title: 'In a note', note: 'otter' });
  await saveArticleText(app, await app.saveLink({ title: 'In an article' }), 'An otter swam.');

  expect(await searchTitles(app, { text: 'otter' })).toEqual([
    'Otter',
    'In a note',
    'In an article',
  ]);
});

it('matches words that are split between a tag and the article', async () => {
  const app = createTestApp();
  const itemId = await app.saveLink({ title: 'Both', tagNames: ['rivers'] });
  await saveArticleText(app, itemId, 'An otter swam.');

  expect(await searchTitles(app, { text: 'otter river' })).toEqual(['Both']);
});

it.each([3, 20])('finds all %i articles whose words share a long prefix', async (articleCount) => {
  const app = createTestApp();
  for (const [index, itemId] of (await app.saveLinks(articleCount)).entries()) {
    await saveArticleText(app, itemId, `water waterway${index}`);
  }

  expect(await searchTitles(app, { text: 'waterw' })).toHaveLength(articleCount);
});

it('finds a word in a percent-encoded URL', async () => {
  const app = createTestApp();
  await app.saveLink({ title: 'Encoded', url: 'https://a.example/caf%C3%A9' });

  expect(await searchTitles(app, { text: 'cafe' })).toEqual(['Encoded']);
});

it('filters by status', async () => {
  const app = createTestApp();
  await app.saveLink({ title: 'Link active' });
  await app.services.items.archiveItems([await app.saveLink({ title: 'Link archived' })]);

  expect(await searchTitles(app, { text: 'link', status: 'archived' })).toEqual(['Link archived']);
});

it('filters by bucket', async () => {
  const app = createTestApp();
  const bucket = await app.services.buckets.createBucket({ name: 'Work' });
  await app.saveLink({ title: 'Link sorted', bucketId: bucket.id });
  await app.saveLink({ title: 'Link unsorted' });

  expect(await searchTitles(app, { text: 'link', bucketId: null })).toEqual(['Link unsorted']);
});

it('pages across tiers without a gap or a repeat', async () => {
  const app = createTestApp();
  await app.saveLink({ title: 'Last', note: 'link' });
  await app.saveLinks(31);
  const { nextCursor } = await app.services.search.searchItems({ text: 'link' }, null);

  const { results } = await app.services.search.searchItems({ text: 'link' }, nextCursor);

  expect(results.map(({ item }) => item.title)).toEqual(['Link 1', 'Last']);
});

it('repeats no title hit among the articles of a later page', async () => {
  const app = createTestApp();
  for (const itemId of await app.saveLinks(30)) await saveArticleText(app, itemId, 'A link.');
  await saveArticleText(app, await app.saveLink({ title: 'Last' }), 'A link.');
  const { nextCursor } = await app.services.search.searchItems({ text: 'link' }, null);

  const { results } = await app.services.search.searchItems({ text: 'link' }, nextCursor);

  expect(results.map(({ item }) => item.title)).toEqual(['Last']);
});

it('marks the match in a title', async () => {
  const app = createTestApp();
  await app.saveLink({ title: 'Un café 在北京喝' });

  const { results } = await app.services.search.searchItems({ text: 'cafe 北京' }, null);

  expect(results[0]?.titleRanges).toEqual([
    { start: 3, end: 7 },
    { start: 9, end: 11 },
  ]);
});

it('cuts a snippet at word boundaries around the match', async () => {
  const app = createTestApp();
  const text = `${'before '.repeat(30)}otter ${'afterwards '.repeat(30)}`;
  await saveArticleText(app, await app.saveLink(), text);

  const { results } = await app.services.search.searchItems({ text: 'otter' }, null);

  expect(results[0]?.snippet?.text).toMatch(/^…(before ){3}otter( afterwards)+…$/);
});
