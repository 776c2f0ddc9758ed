import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/spacing';

/** One line of chips that scrolls to the screen's edges. Place it inside the screen padding. */
export function ChipRow({ children }: PropsWithChildren) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.row}
    >
      {children}
    </ScrollView>
  );
}

/** Chips that wrap onto further lines. */
export function ChipGroup({ children }: PropsWithChildren) {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.screenEdge },
  // The vertical padding holds the chips' hitSlop, which a scroll view would clip.
  row: {
    minWidth: '100%',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.screenEdge,
    paddingVertical: SPACING.sm,
  },
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, paddingVertical: SPACING.sm },
});
