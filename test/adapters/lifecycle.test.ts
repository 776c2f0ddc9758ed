import { registerTaskAsync } from 'expo-background-task';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { defineTask } from 'expo-task-manager';
import { Appearance, AppState } from 'react-native';

import { appLifecycle } from '@/adapters/app-lifecycle';
import { registerBackgroundTask } from '@/adapters/background-task';
import { connectivity } from '@/adapters/connectivity';
import { createSystemAppearance } from '@/adapters/system-appearance';

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => undefined),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-network', () => ({
  NetworkStateType: { CELLULAR: 'CELLULAR' },
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));
jest.mock('expo-splash-screen', () => ({
  hide: jest.fn(),
  preventAutoHideAsync: jest.fn(async () => true),
}));
jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }));

it('does not report the inactive state as leaving the foreground', () => {
  const addListener = jest.spyOn(AppState, 'addEventListener');
  const listener = jest.fn();
  appLifecycle.subscribe(listener);

  for (const state of ['inactive', 'background', 'active'] as const) {
    addListener.mock.lastCall?.[1](state);
  }

  expect(listener.mock.calls).toEqual([['background'], ['foreground']]);
});

describe('registerBackgroundTask', () => {
  it('registers an hourly task', () => {
    registerBackgroundTask(jest.fn(), jest.fn());

    expect(registerTaskAsync).toHaveBeenCalledWith('refresh-library', { minimumInterval: 60 });
  });

  it.each([
    [() => Promise.resolve(), 1],
    [() => Promise.reject(new Error('Injected failure')), 2],
  ])('reports the outcome of the task, case %#', async (runTask, expectedResult) => {
    registerBackgroundTask(runTask, jest.fn());

    const [, executeTask] = (defineTask as jest.Mock).mock.lastCall;

    expect(await executeTask()).toBe(expectedResult);
  });
});

describe('connectivity', () => {
  it('reports a cellular connection', async () => {
    (getNetworkStateAsync as jest.Mock).mockResolvedValue({ isConnected: true, type: 'CELLULAR' });

    expect(await connectivity.getState()).toEqual({ isOnline: true, isCellular: true });
  });

  it('reports a lost connection to its listener', () => {
    const listener = jest.fn();
    connectivity.subscribe(listener);

    jest.mocked(addNetworkStateListener).mock.lastCall?.[0]({ isConnected: false });

    expect(listener).toHaveBeenCalledWith({ isOnline: false, isCellular: false });
  });
});

describe('createSystemAppearance', () => {
  it('holds the splash screen until it is told to hide it', () => {
    const appearance = createSystemAppearance(jest.fn());
    expect(preventAutoHideAsync).toHaveBeenCalledTimes(1);

    appearance.hideSplashScreen();

    expect(hide).toHaveBeenCalledTimes(1);
  });

  it('returns to the system colour scheme and paints the root view', async () => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

    await createSystemAppearance(jest.fn()).applyTheme(null, '#F6F1E7');

    expect(setColorScheme).toHaveBeenCalledWith('unspecified');
    expect(setBackgroundColorAsync).toHaveBeenCalledWith('#F6F1E7');
  });
});
