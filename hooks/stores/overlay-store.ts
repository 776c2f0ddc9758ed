import { createContext, type ReactElement, use } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';

import { TRANSITION_MS } from '@/constants/spacing';

export interface Overlay {
  id: number;
  element: ReactElement;
  /** True during the exit transition. */
  isClosing: boolean;
  close: () => void;
}

/** The open sheets and dialogs, topmost last. They outlive the row or screen that opened them. */
export const useOverlayStore = create<{ overlays: Overlay[] }>(() => ({ overlays: [] }));

export const OverlayContext = createContext<Overlay | null>(null);

let lastOverlayId = 0;

/** Shows a sheet or dialog above the app. Resolves as soon as it starts to close. */
export function showOverlay(element: ReactElement): Promise<void> {
  const id = ++lastOverlayId;
  Keyboard.dismiss();
  return new Promise((resolve) => {
    function closeOverlay(): void {
      if (!isOpen(id)) return;
      Keyboard.dismiss();
      updateOverlays((overlays) =>
        overlays.map((overlay) => (overlay.id === id ? { ...overlay, isClosing: true } : overlay)),
      );
      setTimeout(() => {
        updateOverlays((overlays) => overlays.filter((overlay) => overlay.id !== id));
      }, TRANSITION_MS);
      resolve();
    }
    updateOverlays((overlays) => [
      ...overlays,
      { id, element, isClosing: false, close: closeOverlay },
    ]);
  });
}

/** Returns the overlay that contains the calling component. */
export function useOverlay(): Overlay {
  const overlay = use(OverlayContext);
  if (!overlay) throw new Error('useOverlay must be called in an element passed to showOverlay');
  return overlay;
}

export function useHasOpenOverlay(): boolean {
  return useOverlayStore(({ overlays }) => overlays.some((overlay) => !overlay.isClosing));
}

function isOpen(overlayId: number): boolean {
  return useOverlayStore
    .getState()
    .overlays.some(({ id, isClosing }) => id === overlayId && !isClosing);
}

function updateOverlays(update: (overlays: Overlay[]) => Overlay[]): void {
  useOverlayStore.setState(({ overlays }) => ({ overlays: update(overlays) }));
}
