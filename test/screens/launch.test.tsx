import { screen } from '@testing-library/react-native';

import { createTestApp, createTestDependencies } from '@/test/support/create-test-app';
import { pressControl, renderApp } from '@/test/support/render-app';

function mockRejectLoading(): never {
  throw new Error('Launch must not load a parser');
}

jest.mock('htmlparser2', () => mockRejectLoading());
jest.mock('linkedom', () => mockRejectLoading());
jest.mock('@mozilla/readability', () => mockRejectLoading());
jest.mock('papaparse', () => mockRejectLoading());

it('shows the first list without loading a parser', async () => {
  const app = createTestApp();
  await app.saveLink({ title: 'Lamp' });
  app.connectivity.setState({ isOnline: false });

  await renderApp(app);

  expect(screen.getByText('Lamp')).toBeOnTheScreen();
  expect(app.loggedErrors).toEqual([]);
});

it('applies the stored theme before it hides the splash screen', async () => {
  const app = createTestApp();
  await app.services.settings.updateSettings({ theme: 'dark' });
  const calls: unknown[] = [];
  app.systemAppearance.applyTheme = async (...values: unknown[]) => void calls.push(values);
  app.systemAppearance.hideSplashScreen = () => void calls.push('hideSplashScreen');

  await renderApp(app);

  expect(calls).toEqual([['dark', '#171614'], 'hideSplashScreen']);
});

it('offers Retry when the database fails to open', async () => {
  const dependencies = createTestDependencies();
  const openDatabase = jest.fn(dependencies.openDatabase).mockRejectedValue(new Error('Locked'));
  await renderApp(createTestApp({ ...dependencies, openDatabase }), { isFirstRun: true });
  expect(screen.getByText('Your library couldn’t be opened')).toBeOnTheScreen();

  openDatabase.mockImplementation(dependencies.openDatabase);
  await pressControl('Retry');

  expect(screen.getByText('Save from any app')).toBeOnTheScreen();
});

it('shows the list while the notifier does not answer', async () => {
  const app = createTestApp();
  await app.saveLink({ title: 'Lamp' });
  jest.spyOn(app.notifier, 'getPending').mockReturnValue(new Promise(() => undefined));

  await renderApp(app);

  expect(screen.getByText('Lamp')).toBeOnTheScreen();
});

it('asks for no permission during the introduction', async () => {
  const app = createTestApp();
  app.notifier.setPermission('unasked');
  await renderApp(app, { isFirstRun: true });

  await pressControl('Next');
  await pressControl('Next');
  await pressControl('Get started');

  expect(await app.services.permissions.getPermissionState()).toBe('unasked');
});

it('does not repeat a skipped introduction', async () => {
  const app = createTestApp();
  await renderApp(app, { isFirstRun: true });
  await pressControl('Skip');
  screen.unmount();

  await renderApp(createTestApp(app.dependencies), { isFirstRun: true });

  expect(screen.getByRole('button', { name: 'Add a link' })).toBeOnTheScreen();
});

it('recovers from a render error through Retry', async () => {
  const app = createTestApp();
  app.connectivity.setState({ isOnline: false });
  await app.saveLink({ title: 'Lamp' });
  const logError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const getPreferences = jest.spyOn(app.dependencies, 'getCalendarPreferences');
  getPreferences.mockImplementation(() => {
    throw new Error('Injected failure');
  });
  await renderApp(app);
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  [logError, getPreferences].forEach((spy) => spy.mockRestore());

  await pressControl('Retry');

  expect(screen.getByText('Lamp')).toBeOnTheScreen();
});
