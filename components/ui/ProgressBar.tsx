import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { TRANSITION_MS } from '@/constants/spacing';
import { createStylesHook } from '@/hooks/use-theme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
  height?: number;
}

export function ProgressBar({ label, progress, height = 4 }: ProgressBarProps) {
  const styles = useStyles();
  const percentage = Math.round(progress * 100);
  const fillStyle = useAnimatedStyle(
    () => ({ width: withTiming(`${percentage}%` as const, { duration: TRANSITION_MS }) }),
    [percentage],
  );
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.track, { height }]}
    >
      <Animated.View style={[styles.fill, fillStyle]} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { borderRadius: 2, backgroundColor: colors.outlineVariant },
  fill: { height: '100%', borderRadius: 2, backgroundColor: colors.primary },
}));
