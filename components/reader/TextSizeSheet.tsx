import { StyleSheet, View } from 'react-native';

import { MAX_READER_FONT_SIZE, MIN_READER_FONT_SIZE } from '@/constants/limits';
import { MIN_TOUCH_TARGET, SPACING } from '@/constants/spacing';
import { useUpdateSettings } from '@/hooks/use-settings';
import { clampNumber } from '@/utils/numbers';

import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { useArticleTypography } from './article-typography';

const FONT_SIZE_STEP = 2;

export function TextSizeSheet() {
  const { fontSize, body } = useArticleTypography();
  const updateSettings = useUpdateSettings();

  function changeFontSize(change: number): void {
    const size = clampNumber(fontSize + change, MIN_READER_FONT_SIZE, MAX_READER_FONT_SIZE);
    void updateSettings({ readerFontSize: size });
  }

  return (
    <Sheet title="Text size">
      <Card style={styles.row}>
        <IconButton
          icon="minus"
          label="Smaller text"
          size={MIN_TOUCH_TARGET}
          color="primary"
          background="primaryContainer"
          isDisabled={fontSize <= MIN_READER_FONT_SIZE}
          onPress={() => changeFontSize(-FONT_SIZE_STEP)}
        />
        <View
          accessible
          aria-label={`Text size ${fontSize}`}
          aria-live="polite"
          style={styles.sample}
        >
          <Text style={body}>Aa</Text>
          <Text variant="label" color="onSurfaceVariant">
            {fontSize}
          </Text>
        </View>
        <IconButton
          icon="plus"
          label="Larger text"
          size={MIN_TOUCH_TARGET}
          color="primary"
          background="primaryContainer"
          isDisabled={fontSize >= MAX_READER_FONT_SIZE}
          onPress={() => changeFontSize(FONT_SIZE_STEP)}
        />
      </Card>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: SPACING.md,
  },
  sample: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
});
