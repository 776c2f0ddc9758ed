import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/spacing';

const MIN_WIDTH_SUM_PERCENT = 88;

/** Buttons that share one row, and wrap when large text no longer fits. */
export function ButtonRow({ children }: PropsWithChildren) {
  const buttons = Children.toArray(children);
  // A common minimum gives short labels equal widths.
  const minWidth = `${MIN_WIDTH_SUM_PERCENT / buttons.length}%` as const;
  return (
    <View style={styles.row}>
      {Children.map(buttons, (button) => (
        <View style={[styles.cell, { minWidth }]}>{button}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  cell: { flexGrow: 1, maxWidth: '100%' },
});
