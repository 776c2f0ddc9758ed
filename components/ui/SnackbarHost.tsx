import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MIN_TOUCH_TARGET, RADII, SPACING, TRANSITION_MS } from '@/constants/spacing';
import { useHasOpenOverlay } from '@/hooks/stores/overlay-store';
import { hideSnackbar, useSnackbarStore } from '@/hooks/stores/snackbar-store';
import { useIsForeground } from '@/hooks/use-app-visibility';
import { createStylesHook } from '@/hooks/use-theme';

import { useBottomClearance } from './AddButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

const SNACKBAR_DURATION_MS = 5000;

export function SnackbarHost() {
  const styles = useStyles();
  const snackbar = useSnackbarStore((state) => state.snackbar);
  const isForeground = useIsForeground();
  const top = useSafeAreaInsets().top + SPACING.sm;
  const bottom = useBottomClearance();
  const hasOpenOverlay = useHasOpenOverlay();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

  // The time runs only while the app is visible, so an offer waits for a return from the browser.
  useEffect(() => {
    if (!snackbar || !isForeground) return;
    AccessibilityInfo.announceForAccessibility(snackbar.message);
    const timer = setTimeout(hideSnackbar, SNACKBAR_DURATION_MS);
    return () => clearTimeout(timer);
  }, [snackbar, isForeground]);

  if (!snackbar) return null;
  const { message, action } = snackbar;
  return (
    <View style={[styles.anchor, hasOpenOverlay || isKeyboardVisible ? { top } : { bottom }]}>
      <Animated.View entering={FadeIn.duration(TRANSITION_MS)} style={styles.snackbar}>
        <Text role="alert" variant="bodySmall" color="inverseOnSurface" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable
            style={styles.action}
            onPress={() => {
              hideSnackbar();
              action.onPress();
            }}
          >
            <Text variant="button" color="inversePrimary">
              {action.label}
            </Text>
          </Touchable>
        )}
      </Animated.View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  anchor: { position: 'absolute', start: SPACING.screenEdge, end: SPACING.screenEdge },
  snackbar: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.card,
    backgroundColor: colors.inverseSurface,
  },
  message: { flex: 1, paddingHorizontal: SPACING.lg, paddingVertical: 14 },
  action: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: SPACING.lg },
}));
