import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { RADII, SPACING } from '@/constants/spacing';
import { useColors } from '@/hooks/use-theme';

import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const ACTIONS = {
  complete: { label: 'Complete', icon: 'check-circle', background: 'success', color: 'onSuccess' },
  snooze: { label: 'Snooze', icon: 'moon', background: 'tertiary', color: 'onTertiary' },
} as const;

interface SwipeActionProps {
  action: keyof typeof ACTIONS;
  offset: SharedValue<number>;
}

/** The panel that a swipe reveals behind a card. */
export function SwipeAction({ action, offset }: SwipeActionProps) {
  const { label, icon, background, color } = ACTIONS[action];
  const backgroundColor = useColors()[background];
  const direction = action === 'complete' ? 1 : -1;
  const visibilityStyle = useAnimatedStyle(
    () => ({ opacity: offset.get() * direction > 0 ? 1 : 0 }),
    [offset, direction],
  );
  return (
    <Animated.View aria-hidden style={[styles.panel, { backgroundColor }, visibilityStyle]}>
      <View style={[styles.content, action === 'complete' ? styles.left : styles.right]}>
        <Icon name={icon} size={22} color={color} />
        <Text variant="buttonSmall" color={color} allowFontScaling={false}>
          {label}
        </Text>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: { position: 'absolute', inset: 0, justifyContent: 'center', borderRadius: RADII.card },
  content: { position: 'absolute', width: 96, alignItems: 'center', gap: SPACING.xs },
  left: { left: 0 },
  right: { right: 0 },
});
