import { createTestApp } from '@/test/support/create-test-app';

describe('saveDraft', () => {
  it('makes a digest item due at the next digest', async () => {
    const app = createTestApp();

    const item = await app.getItem(await app.saveLink());

    expect(item).toMatchObject({ reminderMode: 'digest', dueAt: '2027-03-02T09:00:00.000Z' });
  });

  it('skips a digest that is less than one hour after the save', async () => {
    const app = createTestApp();
    app.clock.setNow('2027-03-02T08:30');

    const item = await app.getItem(await app.saveLink());

    expect(item.dueAt).toBe('2027-03-03T09:00:00.000Z');
  });

  it('uses the host as the title when no title is known', async () => {
    const app = createTestApp();

    const item = await app.getItem(await app.saveLink({ url: 'https://www.example.org/a' }));

    expect(item).toMatchObject({ title: 'example.org', isTitleEdited: false });
  });

  it('stores tag names in lower case, once each, in the order given', async () => {
    const app = createTestApp();

    const item = await app.getItem(await app.saveLink({ tagNames: ['Travel', '#food', 'travel'] }));

    expect(item.tagNames).toEqual(['travel', 'food']);
  });

  it('stores one item when the same draft is saved twice', async () => {
    const { services } = createTestApp();
    const draft = services.capture.createDraft({ text: 'https://example.com/a', title: '' });

    await Promise.all([services.capture.saveDraft(draft), services.capture.saveDraft(draft)]);

    expect(await services.itemLists.countScopeItems({ type: 'all' })).toBe(1);
  });

  it('reports an archived item as a duplicate', async () => {
    const app = createTestApp();
    const itemId = await app.saveLink({ url: 'http://www.example.com/a/' });
    await app.services.items.archiveItems([itemId]);
    const draft = app.services.capture.createDraft({ text: 'https://example.com/a', title: '' });

    const result = await app.services.capture.saveDraft(draft);

    expect(result).toMatchObject({ outcome: 'duplicate', existingItem: { id: itemId } });
  });

  it('does not report a deleted item as a duplicate', async () => {
    const app = createTestApp();
    await app.services.items.deleteItems([await app.saveLink({ url: 'https://example.com/a' })]);
    const draft = app.services.capture.createDraft({ text: 'https://example.com/a', title: '' });

    const result = await app.services.capture.saveDraft(draft);

    expect(result.outcome).toBe('saved');
  });

  it.each([
    [{ title: 'x'.repeat(301) }, 'A title can have up to 300 characters.'],
    [{ note: 'x'.repeat(5001) }, 'A note can have up to 5,000 characters.'],
    [{ tagNames: ['x'.repeat(31)] }, 'A tag can have up to 30 characters.'],
    [{ tagNames: [...'abcdefghijklmnopqrstu'] }, 'A link can have up to 20 tags.'],
  ])('rejects a draft over a limit, case %#', async (fields, expectedMessage) => {
    await expect(createTestApp().saveLink(fields)).rejects.toThrow(expectedMessage);
  });

  it('rejects a custom reminder in the past', async () => {
    const reminder = { mode: 'custom', dueAt: '2027-03-01T11:59:00.000Z' } as const;

    await expect(createTestApp().saveLink({ reminder })).rejects.toThrow('That time has passed');
  });
});

describe('createDraft', () => {
  it('ignores a shared title that only repeats the URL', () => {
    const url = 'https://example.com/a';

    const draft = createTestApp().services.capture.createDraft({ text: url, title: url });

    expect(draft.sharedTitle).toBe('');
  });
});

describe('appendNote', () => {
  it('adds a paragraph to the existing note', async () => {
    const app = createTestApp();
    const itemId = await app.saveLink({ note: 'First' });

    await app.services.capture.appendNote(itemId, 'Second');

    expect((await app.getItem(itemId)).note).toBe('First\n\nSecond');
  });
});
