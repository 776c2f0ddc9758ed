import { screen } from '@testing-library/react-native';

import { createTestApp, createTestDependencies } from '@/test/support/create-test-app';
import { pressControl, renderApp, runInApp } from '@/test/support/render-app';

async function launchSettings(app = createTestApp()) {
  await renderApp(app, { route: '/settings' });
  return app;
}

describe('Settings', () => {
  it('reschedules the digest when its time changes', async () => {
    const app = createTestApp();
    await app.saveLink();
    await launchSettings(app);

    await pressControl('Time, 09:00');
    await pressControl('Decrease hour');
    await pressControl('Done');

    expect(app.notifier.listPending()[0]?.fireAt).toEqual(new Date('2027-03-02T08:00'));
  });

  it('keeps the maximum within its range', async () => {
    await launchSettings();

    await pressControl('Maximum items, 10');
    await pressControl('50', 'radio');
    await pressControl('Increase maximum items');
    await pressControl('Done');

    expect(screen.getByRole('button', { name: 'Maximum items, 50' })).toBeOnTheScreen();
  });

  it('shows a digest time that quiet hours shift', async () => {
    await launchSettings();

    await pressControl('Quiet hours, Off');
    await pressControl(/^Quiet hours/, 'switch');
    await pressControl('10:00', 'radio');
    await pressControl('Done');

    expect(
      screen.getByRole('button', { name: 'Time, 10:00, after quiet hours' }),
    ).toBeOnTheScreen();
  });

  it('sets noon on a 12-hour clock', async () => {
    const app = createTestApp({
      ...createTestDependencies(),
      getCalendarPreferences: () => ({ uses24HourClock: false, firstWeekday: 0 }),
    });
    await app.services.settings.updateSettings({ digestTime: '00:00' });
    await launchSettings(app);

    await pressControl('Time, 12:00 AM');
    await pressControl('PM', 'radio');
    await pressControl('Done');

    expect((await app.services.settings.getSettings()).digestTime).toBe('12:00');
  });

  it('removes the banner when permission was granted in system settings', async () => {
    const app = createTestApp();
    app.notifier.setPermission('denied');
    await launchSettings(app);
    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();

    app.notifier.setPermission('granted');
    await runInApp(() => app.appLifecycle.setVisibility('foreground'));

    expect(screen.queryByText('Notifications are off')).not.toBeOnTheScreen();
  });

  it('applies a theme at once', async () => {
    await launchSettings();

    await pressControl('Dark', 'radio');

    expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: '#EDE6D8' });
  });
});
