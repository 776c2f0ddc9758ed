import { type PropsWithChildren, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/spacing';

import { FieldFocusContext } from './TextField';

/** A sheet's body. When the keyboard shrinks it, it scrolls the focused field into view. */
export function SheetScrollView({ children }: PropsWithChildren) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedFieldRef = useRef<View>(null);
  const viewportHeightRef = useRef(0);

  function revealFocusedField(): void {
    if (!contentRef.current) return;
    focusedFieldRef.current?.measureLayout(contentRef.current, (_x, y, _width, height) => {
      const overflow = y + height + SPACING.lg - viewportHeightRef.current;
      if (overflow > 0) scrollViewRef.current?.scrollTo({ y: overflow });
    });
  }

  function handleFieldFocus(field: View | null): void {
    focusedFieldRef.current = field;
    revealFocusedField();
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      style={styles.scrollView}
      onContentSizeChange={revealFocusedField}
      onLayout={({ nativeEvent }) => {
        viewportHeightRef.current = nativeEvent.layout.height;
        revealFocusedField();
      }}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <FieldFocusContext value={handleFieldFocus}>{children}</FieldFocusContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.screenEdge },
});
