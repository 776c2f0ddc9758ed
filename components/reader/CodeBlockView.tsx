import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '@/constants/spacing';
import type { CodeBlock } from '@/types/article';

import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { MONOSPACE_FONT, useArticleTypography } from './article-typography';

/** Lines scroll sideways, because wrapping would break their indentation. */
export function CodeBlockView({ block }: { block: CodeBlock }) {
  const { fontSize, secondary } = useArticleTypography();
  return (
    <Card style={{ marginTop: fontSize }}>
      <ScrollView horizontal contentContainerStyle={styles.content}>
        <Text selectable style={[secondary, styles.code]}>
          {block.text}
        </Text>
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.md },
  code: { fontFamily: MONOSPACE_FONT, writingDirection: 'ltr', textAlign: 'auto' },
});
