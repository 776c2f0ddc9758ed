import { fireEvent, screen } from '@testing-library/react-native';

import { createTestApp } from '@/test/support/create-test-app';
import {
  advanceTimers,
  longPressControl,
  pressControl,
  renderApp,
  typeText,
} from '@/test/support/render-app';

describe('buckets', () => {
  it('acceptance check 9: deleting a bucket moves its 3 items to "No bucket"', async () => {
    const app = createTestApp();
    const bucket = await app.services.buckets.createBucket({ name: 'Gifts' });
    await app.services.items.setBucket(await app.saveLinks(3), bucket.id);
    await renderApp(app, { route: '/buckets' });

    await pressControl('Edit Gifts');
    await pressControl('Delete');
    expect(screen.getByText('Its 3 items will move to “No bucket”.')).toBeOnTheScreen();
    await pressControl('Delete bucket');
    await pressControl(/^Active/, 'tab');

    expect(screen.getAllByRole('button', { name: /^Link.*No bucket/ })).toHaveLength(3);
  });

  it('shows a name that is taken as an error in the field', async () => {
    const app = createTestApp();
    await app.services.buckets.createBucket({ name: 'Gifts' });
    await renderApp(app, { route: '/buckets' });

    await pressControl('New bucket');
    await typeText('Bucket name', 'gifts');
    await pressControl('Create bucket');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'You already have a bucket called “Gifts”.',
    );
  });

  it('reorders through the Move down action', async () => {
    const app = createTestApp();
    await app.services.buckets.createBucket({ name: 'First' });
    await app.services.buckets.createBucket({ name: 'Second' });
    await renderApp(app, { route: '/buckets' });

    fireEvent(screen.getByRole('button', { name: 'Reorder First' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'Move down' },
    });
    await advanceTimers();

    expect(await app.services.buckets.getBuckets()).toMatchObject([
      { name: 'Second' },
      { name: 'First' },
    ]);
  });

  it('lists only the items of the opened bucket', async () => {
    const app = createTestApp();
    const bucket = await app.services.buckets.createBucket({ name: 'Gifts' });
    await app.saveLink({ title: 'Lamp', bucketId: bucket.id });
    await app.saveLink({ title: 'Essay' });
    await renderApp(app, { route: '/buckets' });

    await pressControl('Gifts, 1 active');

    expect(screen.getByText('Lamp')).toBeOnTheScreen();
    expect(screen.queryByText('Essay')).not.toBeOnTheScreen();
  });
});

it('merges two tags after a confirmation', async () => {
  const app = createTestApp();
  await app.saveLink({ tagNames: ['trip'] });
  await app.saveLink({ tagNames: ['travel'] });
  await renderApp(app, { route: '/tags' });

  await pressControl('Edit trip');
  await typeText('Tag name', 'Travel');
  await pressControl('Save');
  await pressControl('Merge');

  expect(screen.getByRole('button', { name: 'travel, 2 active' })).toBeOnTheScreen();
});

describe('multi-select', () => {
  async function selectAllOf(linkCount: number) {
    const app = createTestApp();
    app.connectivity.setState({ isOnline: false });
    await app.saveLinks(linkCount);
    await renderApp(app);
    await longPressControl(new RegExp(`^Link ${linkCount},`));
    await pressControl('Select all');
    return app;
  }

  it('selects rows that are not loaded yet', async () => {
    await selectAllOf(70);

    expect(screen.getByRole('heading', { name: '70 selected' })).toBeOnTheScreen();
  });

  it('reverts a bulk archive with one Undo', async () => {
    await selectAllOf(3);
    await pressControl('Archive');
    expect(screen.getByRole('tab', { name: 'Active' })).toBeOnTheScreen();

    await pressControl('Undo');

    expect(screen.getByRole('tab', { name: 'Active, 3 items' })).toBeOnTheScreen();
  });

  it('tags every selected item', async () => {
    const app = await selectAllOf(3);

    await pressControl('Tag');
    await pressControl('New tag');
    await typeText('Tag name', 'later');
    await pressControl('Save tags');

    expect(await app.services.tags.getTags()).toMatchObject([{ name: 'later', activeCount: 3 }]);
  });

  it('snoozes every selected item', async () => {
    await selectAllOf(3);

    await pressControl('Remind');
    await pressControl('Snooze');
    await pressControl(/^Next week/);

    expect(screen.getByRole('radio', { name: 'Snoozed 3' })).toBeOnTheScreen();
  });
});

describe('the archive', () => {
  it('groups items by when they were finished', async () => {
    const app = createTestApp();
    await app.services.items.archiveItems(await app.saveLinks(2));
    app.clock.setNow('2027-03-09T12:00');
    await app.services.items.archiveItems([await app.saveLink()]);

    await renderApp(app, { route: '/archive' });

    expect(screen.getByText('This week · 1 finished')).toBeOnTheScreen();
    expect(screen.getByText('Last week · 2 finished')).toBeOnTheScreen();
  });

  it('searches only archived items', async () => {
    const app = createTestApp();
    await app.saveLink({ title: 'Lamp wanted' });
    await app.services.items.archiveItems([await app.saveLink({ title: 'Lamp bought' })]);
    await renderApp(app, { route: '/archive' });

    await typeText('Search the archive', 'lamp');

    expect(screen.getAllByText(/^Lamp \w+$/)).toHaveLength(1);
  });

  it('deletes forever from Recently deleted', async () => {
    const app = createTestApp();
    const itemId = await app.saveLink({ title: 'Lamp' });
    await app.services.items.deleteItems([itemId]);
    await renderApp(app, { route: '/archive' });

    await pressControl('Recently deleted, 1');
    await pressControl('Delete forever Lamp');
    await pressControl('Delete forever');

    expect(await app.services.items.getItem(itemId)).toBeNull();
  });
});

describe('search', () => {
  it('acceptance check 10: "creme" finds the note "Crème brûlée recipe"', async () => {
    const app = createTestApp();
    await app.saveLink({ title: 'Dessert', note: 'Crème brûlée recipe' });
    await renderApp(app, { route: '/search' });

    await typeText('Search everything', 'creme');

    expect(screen.getByRole('button', { name: /^Dessert/ })).toBeOnTheScreen();
  });

  it('shows "No matches"', async () => {
    await renderApp(createTestApp(), { route: '/search' });

    await typeText('Search everything', 'nothing');

    expect(screen.getByText('No matches')).toBeOnTheScreen();
  });

  it('runs one query for keystrokes less than 150 ms apart', async () => {
    const app = createTestApp();
    const searchItems = jest.spyOn(app.services.search, 'searchItems');
    await renderApp(app, { route: '/search' });

    fireEvent.changeText(screen.getByLabelText('Search everything'), 'la');
    await advanceTimers(140);
    await typeText('Search everything', 'lamp');

    expect(searchItems.mock.calls).toEqual([[{ text: 'lamp' }, null]]);
  });

  it('keeps the later results when an earlier query finishes last', async () => {
    const app = createTestApp();
    await app.saveLink({ title: 'Lamp' });
    jest
      .spyOn(app.services.search, 'searchItems')
      .mockImplementationOnce(
        () =>
          new Promise((resolve) => setTimeout(resolve, 2000, { results: [], nextCursor: null })),
      );
    await renderApp(app, { route: '/search' });

    await typeText('Search everything', 'slow');
    await typeText('Search everything', 'lamp');
    await advanceTimers(2000);

    expect(screen.getByRole('button', { name: /^Lamp/ })).toBeOnTheScreen();
  });
});
