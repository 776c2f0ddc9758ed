import { type PropsWithChildren, useLayoutEffect } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { SPACING } from '@/constants/spacing';
import { useHapticTick } from '@/hooks/use-haptic-tick';
import type { ItemSummary } from '@/types/item';

import { SwipeAction } from './SwipeAction';

const ACTIVATION_DISTANCE = 14;
const THRESHOLD_DISTANCE = 96;
const TIMING = { duration: 150 };

interface SwipeableRowProps {
  item: ItemSummary;
  /** The card's horizontal offset. While it is not 0, a press belongs to the swipe. */
  offset: SharedValue<number>;
  isEnabled: boolean;
  /** Resolves with whether the item was completed; if not, the row returns. */
  onComplete: () => Promise<boolean>;
  onSnooze: () => void;
}

/** Swipe right to complete, left to snooze. */
export function SwipeableRow(props: PropsWithChildren<SwipeableRowProps>) {
  const { item, offset, isEnabled, onComplete, onSnooze, children } = props;
  const playTick = useHapticTick();
  const heightFraction = useSharedValue(1);
  const size = useSharedValue({ width: 0, height: 0 });

  // The list recycles this view for another item, or for the same one after an undo.
  useLayoutEffect(() => {
    offset.set(0);
    heightFraction.set(1);
  }, [item.id, item.updatedAt, offset, heightFraction]);

  function completeItem(): void {
    void onComplete().then((isCompleted) => {
      if (isCompleted) return;
      offset.set(withTiming(0, TIMING));
      heightFraction.set(withTiming(1, TIMING));
    });
  }

  const panGesture = Gesture.Pan()
    .withTestId(`swipe-${item.id}`)
    .enabled(isEnabled)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => {
      const wasPastThreshold = Math.abs(offset.get()) >= THRESHOLD_DISTANCE;
      if (!wasPastThreshold && Math.abs(translationX) >= THRESHOLD_DISTANCE) scheduleOnRN(playTick);
      offset.set(translationX);
    })
    .onEnd(({ translationX }, isReleased) => {
      if (isReleased && translationX >= THRESHOLD_DISTANCE) {
        offset.set(withTiming(size.get().width + SPACING.screenEdge, TIMING));
        heightFraction.set(withTiming(0, TIMING, () => scheduleOnRN(completeItem)));
        return;
      }
      offset.set(withTiming(0, TIMING));
      if (isReleased && translationX <= -THRESHOLD_DISTANCE) scheduleOnRN(onSnooze);
    });

  // A negative margin collapses the row without resizing the card in it.
  const rowStyle = useAnimatedStyle(
    () => ({
      opacity: heightFraction.get(),
      marginBottom: (heightFraction.get() - 1) * size.get().height,
    }),
    [heightFraction, size],
  );
  const cardStyle = useAnimatedStyle(
    () => ({ transform: [{ translateX: offset.get() }] }),
    [offset],
  );

  return (
    <Animated.View style={rowStyle}>
      <GestureDetector gesture={panGesture} touchAction="pan-y">
        <View
          collapsable={false}
          onLayout={({ nativeEvent: { layout } }) =>
            size.set({ width: layout.width, height: layout.height })
          }
        >
          <SwipeAction action="complete" offset={offset} />
          <SwipeAction action="snooze" offset={offset} />
          <Animated.View style={cardStyle}>{children}</Animated.View>
        </View>
      </GestureDetector>
    </Animated.View>
  );
}
