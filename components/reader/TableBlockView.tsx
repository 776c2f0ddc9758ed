import { ScrollView, useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/spacing';
import { FONTS, MAX_FONT_SCALE } from '@/constants/typography';
import { createStylesHook } from '@/hooks/use-theme';
import type { TableBlock } from '@/types/article';

import { useArticleTypography } from './article-typography';

/** Column widths, in characters, are estimated: rows are separate views and cannot share a layout. */
const MIN_COLUMN_LENGTH = 3;
const MAX_COLUMN_LENGTH = 20;
const CHARACTER_WIDTH_RATIO = 0.5;
const CELL_PADDING = 10;

export function TableBlockView({ block: { rows, hasHeader } }: { block: TableBlock }) {
  const styles = useStyles();
  const { fontSize, secondary, row } = useArticleTypography();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const characterWidth = fontSize * fontScale * CHARACTER_WIDTH_RATIO;
  const columnWidths = getColumnLengths(rows).map(
    (length) => length * characterWidth + 2 * CELL_PADDING,
  );

  return (
    <Card style={[styles.card, { marginTop: fontSize }]}>
      <ScrollView horizontal contentContainerStyle={styles.table}>
        <View role="table" style={styles.table}>
          {rows.map((cells, rowIndex) => {
            const isHeader = hasHeader && rowIndex === 0;
            return (
              <View
                key={rowIndex}
                role="row"
                style={[row, rowIndex > 0 && styles.divider, isHeader && styles.headerRow]}
              >
                {columnWidths.map((width, columnIndex) => (
                  <Text
                    key={columnIndex}
                    role={isHeader ? 'columnheader' : 'cell'}
                    style={[secondary, styles.cell, { width }, isHeader && styles.headerCell]}
                  >
                    {cells[columnIndex]}
                  </Text>
                ))}
              </View>
            );
          })}
        </View>
      </ScrollView>
    </Card>
  );
}

function getColumnLengths(rows: string[][]): number[] {
  return (rows[0] ?? []).map((_, columnIndex) => {
    const lengths = rows.map((cells) => cells[columnIndex]?.length ?? 0);
    return Math.min(MAX_COLUMN_LENGTH, Math.max(MIN_COLUMN_LENGTH, ...lengths));
  });
}

const useStyles = createStylesHook((colors) => ({
  card: { overflow: 'hidden' },
  table: { flexGrow: 1 },
  divider: { borderTopWidth: 1, borderTopColor: colors.outlineVariant },
  headerRow: { backgroundColor: colors.surfaceContainer },
  headerCell: { fontFamily: FONTS.sansSemiBold },
  cell: { flexGrow: 1, paddingHorizontal: CELL_PADDING, paddingVertical: SPACING.sm },
}));
