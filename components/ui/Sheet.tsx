import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { type PropsWithChildren, type ReactNode, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SPACING, TRANSITION_MS } from '@/constants/spacing';
import { useOverlay } from '@/hooks/stores/overlay-store';
import { useBackHandler } from '@/hooks/use-back-handler';
import { createStylesHook } from '@/hooks/use-theme';

import { requestConfirmation } from './ConfirmDialog';
import { Scrim } from './Scrim';
import { SheetHeader, SheetHeaderContext } from './SheetHeader';
import { SheetScrollView } from './SheetScrollView';

const OPEN_SPRING = { damping: 34, stiffness: 340, mass: 1, overshootClamping: true };

const DISCARD_CONFIRMATION = {
  title: 'Discard your changes?',
  description: 'What you entered here has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
};

interface SheetProps {
  title: string;
  subtitle?: string;
  /** Stays visible below the scrolling body and above the keyboard. */
  footer?: ReactNode;
  /** Makes dismissal ask first. */
  hasUnsavedInput?: boolean;
}

/** The root of an element passed to `showOverlay`. Close it with `useOverlay().close`. */
export function Sheet(props: PropsWithChildren<SheetProps>) {
  const { title, subtitle, footer, hasUnsavedInput = false, children } = props;
  const styles = useStyles();
  const sheetRef = useRef<BottomSheet>(null);
  const { close, isClosing } = useOverlay();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => state.height);
  const [containerHeight, setContainerHeight] = useState(0);
  const [headerHeight, setHeaderHeight] = useState(0);

  async function requestClose(): Promise<void> {
    if (!hasUnsavedInput || (await requestConfirmation(DISCARD_CONFIRMATION))) close();
  }
  function handleClose(): void {
    void requestClose();
  }
  useBackHandler(!isClosing, handleClose);

  useEffect(() => {
    if (isClosing) sheetRef.current?.forceClose({ duration: TRANSITION_MS });
  }, [isClosing]);

  const bodyStyle = {
    maxHeight: containerHeight
      ? containerHeight - insets.top - headerHeight - SPACING.sm
      : undefined,
    paddingBottom: Math.max(keyboardHeight, insets.bottom) + SPACING.lg,
  };

  return (
    <View
      role="dialog"
      aria-label={title}
      aria-modal={!isClosing}
      onAccessibilityEscape={handleClose}
      onLayout={({ nativeEvent }) => setContainerHeight(nativeEvent.layout.height)}
      style={styles.container}
    >
      <Scrim onPress={handleClose} />
      <SheetHeaderContext
        value={{ title, subtitle, onClose: handleClose, onHeightChange: setHeaderHeight }}
      >
        <BottomSheet
          ref={sheetRef}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animationConfigs={OPEN_SPRING}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHeader}
          enableContentPanningGesture={false}
          enablePanDownToClose={!hasUnsavedInput}
          onClose={close}
        >
          <BottomSheetView>
            <View style={bodyStyle}>
              <SheetScrollView>{children}</SheetScrollView>
              {footer && <View style={styles.footer}>{footer}</View>}
            </View>
          </BottomSheetView>
        </BottomSheet>
      </SheetHeaderContext>
    </View>
  );
}

// The library's own background announces itself to screen readers as an adjustable control.
function SheetBackground() {
  return <View style={useStyles().background} />;
}

const useStyles = createStylesHook((colors) => ({
  container: { flex: 1 },
  background: {
    position: 'absolute',
    inset: 0,
    pointerEvents: 'none',
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.background,
    boxShadow: `0 -2px 16px ${colors.shadow}`,
  },
  footer: { gap: SPACING.sm, paddingTop: SPACING.lg, paddingHorizontal: SPACING.screenEdge },
}));
