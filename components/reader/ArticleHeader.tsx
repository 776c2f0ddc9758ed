import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/spacing';
import { getReadingMinutes } from '@/services/items/reading-time';

import { Text } from '../ui/Text';
import { useArticleTypography } from './article-typography';

interface ArticleHeaderProps {
  title: string;
  source: string;
  byline: string;
  wordCount: number;
}

export function ArticleHeader({ title, source, byline, wordCount }: ArticleHeaderProps) {
  const typography = useArticleTypography();
  return (
    <View style={styles.header}>
      <Text variant="overline" color="primary" style={typography.alignment}>
        {source} · {getReadingMinutes(wordCount)} min read
      </Text>
      <Text role="heading" style={typography.title}>
        {title}
      </Text>
      {byline !== '' && (
        <Text color="onSurfaceVariant" numberOfLines={2} style={typography.secondary}>
          {byline}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingTop: SPACING.screenEdge },
});
