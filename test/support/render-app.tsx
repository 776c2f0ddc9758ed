import { act, cleanup, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { PropsWithChildren } from 'react';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { AppProviders } from '@/components/root/AppProviders';
import { useCaptureStore } from '@/hooks/stores/capture-store';
import { useOverlayStore } from '@/hooks/stores/overlay-store';
import { clearSelection } from '@/hooks/stores/selection-store';
import { hideSnackbar } from '@/hooks/stores/snackbar-store';

import type { TestApp } from './create-test-app';

const SETTLE_MS = 400;
const SWIPE_DISTANCE = 160;

type Role = 'button' | 'tab' | 'radio' | 'checkbox' | 'switch';

interface RenderOptions {
  route?: string;
  /** Leaves the database untouched before launch, so the introduction shows. */
  isFirstRun?: boolean;
}

afterEach(() => {
  cleanup();
  jest.clearAllTimers();
  jest.useRealTimers();
});

/** Launches the real screens on `app`. Timers are fake from here until the test ends. */
export async function renderApp(app: TestApp, { route = '/', isFirstRun }: RenderOptions = {}) {
  useCaptureStore.setState({ drafts: [] });
  useOverlayStore.setState({ overlays: [] });
  clearSelection();
  hideSnackbar();
  if (!isFirstRun) await app.services.settings.markIntroductionSeen();

  function Providers({ children }: PropsWithChildren) {
    return <AppProviders services={app.services}>{children}</AppProviders>;
  }
  const view = renderRouter('./app', { initialUrl: route, wrapper: Providers });
  await waitFor(() => expect(screen.toJSON()).not.toBeNull());
  await advanceTimers();
  return view;
}

/** Lets writes, queries and transitions finish. */
export async function advanceTimers(durationMs = SETTLE_MS): Promise<void> {
  // React flushes at the end of each act, and each flush can start more work.
  const stepCount = 4;
  for (let step = 0; step < stepCount; step += 1) {
    await act(() => jest.advanceTimersByTimeAsync(durationMs / stepCount));
  }
}

/** Runs something that the device or a service does while the app is on screen. */
export async function runInApp(task: () => unknown): Promise<void> {
  await act(async () => void (await task()));
  await advanceTimers();
}

export async function pressControl(name: string | RegExp, role: Role = 'button'): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTimers();
}

export async function longPressControl(name: string | RegExp): Promise<void> {
  fireEvent(await screen.findByRole('button', { name }), 'longPress');
  await advanceTimers();
}

export async function typeText(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTimers();
}

export async function swipeCard(itemId: string, direction: 'left' | 'right'): Promise<void> {
  const translationX = direction === 'right' ? SWIPE_DISTANCE : -SWIPE_DISTANCE;
  await runInApp(() =>
    fireGestureHandler(getByGestureTestId(`swipe-${itemId}`), [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX: translationX / 2 },
      { translationX },
      { state: State.END, translationX },
    ]),
  );
}
