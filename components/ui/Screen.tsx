import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/spacing';
import { createStylesHook } from '@/hooks/use-theme';

/** The paper background, clear of the status bar. */
export function Screen({ children }: PropsWithChildren) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return <View style={[styles.screen, { paddingTop: top }]}>{children}</View>;
}

/** A screen's padded, scrolling content, clear of the keyboard and the home bar. */
export function ScreenScrollView({ children }: PropsWithChildren) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      bottomOffset={SPACING.xxl}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={[styles.content, { paddingBottom: bottom + SPACING.xl }]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

/** Actions pinned to the bottom of a screen. */
export function BottomBar({ children }: PropsWithChildren) {
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACING.md);
  return <View style={[styles.bottomBar, { paddingBottom }]}>{children}</View>;
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  scrollView: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.lg, paddingHorizontal: SPACING.screenEdge },
  bottomBar: {
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.screenEdge,
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant,
    backgroundColor: colors.background,
  },
}));
