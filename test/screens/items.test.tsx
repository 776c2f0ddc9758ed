import { fireEvent, screen } from '@testing-library/react-native';

import * as itemLabels from '@/components/items/item-labels';
import { createTestApp } from '@/test/support/create-test-app';
import {
  advanceTimers,
  pressControl,
  renderApp,
  runInApp,
  swipeCard,
  typeText,
} from '@/test/support/render-app';

async function launchWithItem(opensDetail = false) {
  const app = createTestApp();
  const itemId = await app.saveLink({ title: 'Lamp' });
  await renderApp(app);
  if (opensDetail) await pressControl(/^Lamp/);
  return { app, itemId };
}

describe('the Active tab', () => {
  it('shows the empty state of a new library', async () => {
    await renderApp(createTestApp());

    expect(
      screen.getByText('Nothing saved yet — share a link from any app or tap +'),
    ).toBeOnTheScreen();
  });

  it('brings a completed card back on Undo', async () => {
    const { itemId } = await launchWithItem();
    await swipeCard(itemId, 'right');
    expect(screen.queryByText('Lamp')).not.toBeOnTheScreen();

    await pressControl('Undo');

    expect(screen.getByText('Lamp')).toBeVisible();
  });

  it('withdraws Undo after five seconds', async () => {
    const { itemId } = await launchWithItem();
    await swipeCard(itemId, 'right');

    await advanceTimers(5000);

    expect(screen.queryByRole('button', { name: 'Undo' })).not.toBeOnTheScreen();
  });

  it('completes a card through its accessibility action', async () => {
    const { app, itemId } = await launchWithItem();

    fireEvent(screen.getByRole('button', { name: /^Lamp/ }), 'accessibilityAction', {
      nativeEvent: { actionName: 'Complete' },
    });
    await advanceTimers();

    expect((await app.getItem(itemId)).status).toBe('archived');
  });

  it('re-renders no other card when one is completed', async () => {
    const app = createTestApp();
    const [, middleId = ''] = await app.saveLinks(3);
    app.connectivity.setState({ isOnline: false });
    await renderApp(app);
    // Every render of a card computes its badge.
    const getStatusBadge = jest.spyOn(itemLabels, 'getStatusBadge');

    await swipeCard(middleId, 'right');
    expect(getStatusBadge).not.toHaveBeenCalled();
    await pressControl('Undo');

    expect(new Set(getStatusBadge.mock.calls.map(([item]) => item.id))).toEqual(
      new Set([middleId]),
    );
  });

  it('keeps the card and says so when completing it fails', async () => {
    const { app, itemId } = await launchWithItem();
    jest.spyOn(app.connection, 'run').mockRejectedValue(new Error('disk I/O error'));

    await swipeCard(itemId, 'right');

    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be saved/);
    expect(screen.getByText('Lamp')).toBeVisible();
  });

  it('falls back to the letter tile when the image file is missing', async () => {
    const app = createTestApp();
    await app.saveLink();
    await app.connection.run(`UPDATE previews SET state = 'ready', imageFileName = 'gone.jpg'`);
    await renderApp(app);

    fireEvent(screen.getByTestId('preview-image'), 'error', { nativeEvent: { error: 'Missing' } });

    expect(screen.getByText('E', { includeHiddenElements: true })).toBeOnTheScreen();
  });
});

describe('Item detail', () => {
  it('saves an edit when the screen is left at once', async () => {
    const { app, itemId } = await launchWithItem(true);

    fireEvent.changeText(screen.getByLabelText('Note'), 'For Mum');
    fireEvent.press(screen.getByRole('button', { name: 'Back' }));
    await advanceTimers(4);

    expect((await app.getItem(itemId)).note).toBe('For Mum');
  });

  it('saves an edit when the app is backgrounded at once', async () => {
    const { app, itemId } = await launchWithItem(true);

    fireEvent.changeText(screen.getByLabelText('Title'), 'Oak lamp');
    await runInApp(() => app.appLifecycle.setVisibility('background'));

    expect((await app.getItem(itemId)).title).toBe('Oak lamp');
  });

  it('keeps the text of a failed save for a retry', async () => {
    const { app, itemId } = await launchWithItem(true);
    const run = jest.spyOn(app.connection, 'run').mockRejectedValue(new Error('disk I/O error'));
    await typeText('Note', 'For Mum');
    await pressControl('Back');
    run.mockRestore();

    await pressControl('Retry');

    expect((await app.getItem(itemId)).note).toBe('For Mum');
  });

  it('deletes after a confirmation, and restores on Undo', async () => {
    await launchWithItem(true);
    await pressControl('Delete');
    await pressControl('Delete');
    expect(screen.queryByText('Lamp')).not.toBeOnTheScreen();

    await pressControl('Undo');

    expect(screen.getByText('Lamp')).toBeOnTheScreen();
  });

  it('shares the link', async () => {
    const { app } = await launchWithItem(true);

    await pressControl('Share link');

    expect(app.linkOpener.sharedUrls).toEqual(['https://example.com/id-000001']);
  });

  it('says so when no browser can open the link', async () => {
    const { app } = await launchWithItem(true);
    jest.spyOn(app.linkOpener, 'openInBrowser').mockRejectedValue(new Error('No activity'));

    await pressControl('Open link');

    expect(screen.getByRole('alert')).toHaveTextContent('No browser could open this link.');
  });
});
