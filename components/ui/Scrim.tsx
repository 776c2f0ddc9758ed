import { useEffect } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { TRANSITION_MS } from '@/constants/spacing';
import { useOverlay } from '@/hooks/stores/overlay-store';
import { useColors } from '@/hooks/use-theme';

/** Fades in when the containing overlay opens, and out when it closes. */
export function useOverlayFadeStyle() {
  const { isClosing } = useOverlay();
  const opacity = useSharedValue(0);
  useEffect(() => {
    opacity.set(withTiming(isClosing ? 0 : 1, { duration: TRANSITION_MS }));
  }, [isClosing, opacity]);
  return useAnimatedStyle(() => ({ opacity: opacity.get() }), [opacity]);
}

/** Dims the app behind an overlay. Screen readers use the overlay's own close button. */
export function Scrim({ onPress }: { onPress: () => void }) {
  const backgroundColor = useColors().scrim;
  const fadeStyle = useOverlayFadeStyle();
  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, { backgroundColor }, fadeStyle]}>
      <Pressable accessible={false} onPress={onPress} style={StyleSheet.absoluteFill} />
    </Animated.View>
  );
}
