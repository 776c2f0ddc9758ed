import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { OverlayContext, useOverlayStore } from '@/hooks/stores/overlay-store';

/**
 * Renders sheets and dialogs above `children`. Only the topmost layer is reachable. No layer is
 * collapsable, because hiding a flattened view would move its children and drop their focus.
 */
export function OverlayHost({ children }: PropsWithChildren) {
  const overlays = useOverlayStore((state) => state.overlays);
  const topOverlay = overlays.filter((overlay) => !overlay.isClosing).at(-1);
  return (
    <>
      <View collapsable={false} aria-hidden={topOverlay !== undefined} style={styles.content}>
        {children}
      </View>
      {overlays.map((overlay) => (
        <View
          key={overlay.id}
          collapsable={false}
          aria-hidden={overlay !== topOverlay}
          style={[StyleSheet.absoluteFill, overlay.isClosing && styles.closing]}
        >
          <OverlayContext value={overlay}>{overlay.element}</OverlayContext>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  closing: { pointerEvents: 'none' },
});
