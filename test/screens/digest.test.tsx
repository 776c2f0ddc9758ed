import { screen } from '@testing-library/react-native';

import { createTestApp } from '@/test/support/create-test-app';
import { pressControl, renderApp, runInApp } from '@/test/support/render-app';

async function launchWithDigest(linkCount: number, route = '/digest', time = '2027-03-02T10:00') {
  const app = createTestApp();
  const itemIds = await app.saveLinks(linkCount);
  app.clock.setNow(time);
  await renderApp(app, { route });
  return { app, itemIds };
}

describe('the Digest tab', () => {
  it('acceptance check 5: with 12 due and a maximum of 10, the notification and the tab show 10', async () => {
    const app = createTestApp();
    await app.saveLinks(12);
    await app.services.notifications.syncNotifications();
    app.clock.setNow('2027-03-02T09:00');
    expect(app.notifier.listDelivered()).toMatchObject([{ title: '10 items to revisit' }]);

    app.notifier.tapNotification('daily:2027-03-02');
    await renderApp(app);

    expect(screen.getAllByRole('button', { name: /^Done: / })).toHaveLength(10);
    expect(screen.getByText('2 more waiting')).toBeOnTheScreen();
  });

  it('opens from its notification while another screen is on top', async () => {
    const app = createTestApp();
    await app.saveLink();
    await renderApp(app, { route: '/settings' });
    await runInApp(() => app.clock.setNow('2027-03-02T09:00'));

    await runInApp(() => app.notifier.tapNotification('daily:2027-03-02'));

    expect(screen.getByRole('heading', { name: '1 item to revisit' })).toBeOnTheScreen();
  });

  it('counts a skipped item as handled', async () => {
    await launchWithDigest(2);

    await pressControl('Skip: Link 1');

    expect(screen.getByText('1 of 2 handled')).toBeOnTheScreen();
  });

  it('says when everything is handled', async () => {
    await launchWithDigest(1);

    await pressControl('Done: Link 1');

    expect(screen.getByText('All handled')).toBeOnTheScreen();
  });

  it('offers Done after a link was opened', async () => {
    const { app, itemIds } = await launchWithDigest(1);

    await pressControl('Open: Link 1');
    await pressControl('Done');

    expect(app.linkOpener.openedUrls).toEqual(['https://example.com/id-000001']);
    expect(await app.services.itemLists.getItemIds({ list: 'archive' })).toEqual(itemIds);
  });

  it('names the next digest when nothing is due', async () => {
    await launchWithDigest(0);

    expect(screen.getByText('Your next digest is tomorrow at 09:00.')).toBeOnTheScreen();
  });

  it('says that the digest is off', async () => {
    const { app } = await launchWithDigest(0);

    await runInApp(() => app.services.settings.updateSettings({ digestEnabled: false }));

    expect(screen.getByText('Your daily digest is off')).toBeOnTheScreen();
  });
});

describe('the weekly review', () => {
  const AFTER_TWO_DIGESTS = '2027-03-04T10:00';

  it('acceptance check 8: an item ignored through two digests is listed, and Archive removes it', async () => {
    await launchWithDigest(1, '/digest', AFTER_TWO_DIGESTS);
    await pressControl('Weekly review, 1 waiting');
    expect(screen.getByRole('button', { name: /^Link 1, Came up 2 times/ })).toBeOnTheScreen();

    await pressControl('Archive');

    expect(screen.queryByRole('button', { name: /^Link 1/ })).not.toBeOnTheScreen();
    expect(screen.getByText('Review finished')).toBeOnTheScreen();
  });

  it('reschedules a kept item to the next digest', async () => {
    const { app } = await launchWithDigest(1, '/review', AFTER_TWO_DIGESTS);

    await pressControl('Keep');

    expect(await app.getItem('id-000001')).toMatchObject({
      ignoredCount: 0,
      dueAt: '2027-03-05T09:00:00.000Z',
    });
  });

  it('steps the counter back on Undo', async () => {
    await launchWithDigest(2, '/review', AFTER_TWO_DIGESTS);
    await pressControl('Delete');
    expect(screen.getByText('2 of 2')).toBeOnTheScreen();

    await pressControl('Undo');

    expect(screen.getByText('1 of 2')).toBeOnTheScreen();
  });

  it('starts a round when an item qualifies while the empty review is open', async () => {
    const { app } = await launchWithDigest(1, '/review');

    await runInApp(() => app.clock.setNow(AFTER_TWO_DIGESTS));

    expect(screen.getByText('1 of 1')).toBeOnTheScreen();
  });

  it('opens from its notification', async () => {
    const app = createTestApp();
    await app.saveLink();
    await app.services.notifications.syncNotifications();
    app.clock.setNow('2027-03-07T18:00');

    app.notifier.tapNotification('weekly:2027-03-07');
    await renderApp(app);

    expect(screen.getByText('1 of 1')).toBeOnTheScreen();
  });
});
