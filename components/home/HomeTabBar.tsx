import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { MIN_TOUCH_TARGET, SPACING, TRANSITION_MS } from '@/constants/spacing';
import { useDigest } from '@/hooks/use-digest';
import { useInboxCount } from '@/hooks/use-items';
import { createStylesHook } from '@/hooks/use-theme';
import { formatCount } from '@/utils/text';

import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const TAB_PADDING = 6;
const MAX_DISPLAYED_COUNT = 99;
const TIMING = { duration: TRANSITION_MS };

export function HomeTabBar({ state, descriptors, navigation }: BottomTabBarProps) {
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  const [tabWidths, setTabWidths] = useState<Record<string, number>>({});
  const digest = useDigest().data;
  const counts: Record<string, number> = {
    index: useInboxCount({ type: 'all' }, 'all'),
    digest: digest ? digest.pendingItems.length + digest.elapsedCount : 0,
  };

  const selectedName = state.routes[state.index]?.name ?? '';
  const widths = state.routes.map(({ name }) => tabWidths[name] ?? 0);
  const x = widths.slice(0, state.index).reduce((sum, tabWidth) => sum + tabWidth, 0);
  const width = widths[state.index] ?? 0;
  const indicatorStyle = useAnimatedStyle(
    () => ({
      left: withTiming(x + TAB_PADDING, TIMING),
      width: withTiming(Math.max(0, width - 2 * TAB_PADDING), TIMING),
    }),
    [x, width],
  );
  useEffect(() => scrollViewRef.current?.scrollTo({ x: Math.max(0, x - 2 * width) }), [x, width]);

  return (
    <View style={styles.bar}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
      >
        <View role="tablist" style={styles.tabs}>
          {state.routes.map(({ key, name }) => {
            const title = descriptors[key]?.options.title;
            const count = counts[name] ?? 0;
            const color = name === selectedName ? 'primary' : 'onSurfaceVariant';
            return (
              <Touchable
                key={key}
                role="tab"
                aria-label={count > 0 ? `${title}, ${formatCount(count, 'item')}` : title}
                aria-selected={name === selectedName}
                onPress={() => navigation.navigate(name)}
                style={styles.tab}
                onLayout={({ nativeEvent: { layout } }) =>
                  setTabWidths((current) => ({ ...current, [name]: layout.width }))
                }
              >
                <Text variant="overline" color={color}>
                  {title}
                </Text>
                {count > 0 && (
                  <Text variant="badge" color={color} style={styles.count}>
                    {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
                  </Text>
                )}
              </Touchable>
            );
          })}
          <Animated.View style={[styles.indicator, indicatorStyle]} />
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: { borderBottomWidth: 1, borderBottomColor: colors.outlineVariant },
  content: { flexGrow: 1, paddingHorizontal: SPACING.screenEdge - TAB_PADDING },
  tabs: { flexGrow: 1, flexDirection: 'row' },
  tab: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: TAB_PADDING,
  },
  count: { fontSize: 10, marginTop: -SPACING.sm },
  indicator: {
    position: 'absolute',
    bottom: 0,
    height: 3,
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
    backgroundColor: colors.primary,
  },
}));
