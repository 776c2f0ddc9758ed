import { Image } from 'expo-image';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { SPACING } from '@/constants/spacing';
import { FONTS, MAX_FONT_SCALE } from '@/constants/typography';
import { useServices } from '@/hooks/use-services';
import { createStylesHook } from '@/hooks/use-theme';
import { getCellText } from '@/services/reader/article-text';
import type { TableBlock, TableCell } from '@/types/article';
import type { ItemImage } from '@/types/preview';
import { clampNumber } from '@/utils/numbers';

import { Text } from '../ui/Text';
import { Icon } from '../ui/Icon';
import { Card } from '../ui/Card';
import { useArticleTypography } from './article-typography';

/** Column widths, in characters, are estimated: rows are separate views and cannot share a layout. */
const MIN_COLUMN_LENGTH = 3;
const MAX_COLUMN_LENGTH = 17;
const CHARACTER_WIDTH_RATIO = 0.45;
const CELL_PADDING = 10;
const ICON_SIZE = 20;

interface TableBlockViewProps {
  block: TableBlock;
  images: ItemImage[];
}

export function TableBlockView({ block: { rows, hasHeader }, images }: TableBlockViewProps) {
  const styles = useStyles();
  const { fontSize, secondary, row } = useArticleTypography();
  const { fileStorage } = useServices().device;
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const characterWidth = fontSize * fontScale * CHARACTER_WIDTH_RATIO;
  const columnWidths = getColumnLengths(rows).map(
    (length) => (length + 1) * characterWidth + 2 * CELL_PADDING,
  );

  function renderCell(cell: TableCell, isHeader: boolean) {
    if (typeof cell === 'string') {
      return (
        <Text
          role={isHeader ? 'columnheader' : 'cell'}
          style={[secondary, isHeader && styles.headerCell]}
        >
          {cell}
        </Text>
      );
    }
    const image = images.find(({ url }) => url === cell.iconUrl);
    if (!image) return <Icon name="image" size={ICON_SIZE} color="outline" />;
    const uri = fileStorage.getUri('images', image.fileName);
    return <Image source={{ uri }} contentFit="contain" cachePolicy="memory" style={styles.icon} />;
  }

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
                  <View key={columnIndex} style={[styles.cell, { width }]}>
                    {renderCell(cells[columnIndex] ?? '', isHeader)}
                  </View>
                ))}
              </View>
            );
          })}
        </View>
      </ScrollView>
    </Card>
  );
}

function getColumnLengths(rows: TableCell[][]): number[] {
  return (rows[0] ?? []).map((_, columnIndex) => {
    const lengths = rows.map((cells) => getCellText(cells[columnIndex] ?? '').length);
    return clampNumber(Math.max(...lengths), MIN_COLUMN_LENGTH, MAX_COLUMN_LENGTH);
  });
}

const useStyles = createStylesHook((colors) => ({
  card: { overflow: 'hidden' },
  table: { flexGrow: 1 },
  divider: { borderTopWidth: 1, borderTopColor: colors.outlineVariant },
  headerRow: { backgroundColor: colors.surfaceContainer },
  headerCell: { fontFamily: FONTS.sansSemiBold },
  icon: { width: ICON_SIZE, height: ICON_SIZE },
  cell: { flexGrow: 1, paddingHorizontal: CELL_PADDING, paddingVertical: SPACING.sm },
}));
