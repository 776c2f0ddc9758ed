import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/spacing';
import { useSearchResults } from '@/hooks/use-search';
import { useSelectionSource } from '@/hooks/use-selection';
import type { SearchQuery } from '@/types/search';

import { CompactItemRow } from '../items/CompactItemRow';
import { ItemListCard } from '../items/ItemListCard';
import { EmptyState } from '../ui/EmptyState';
import { PagedList } from '../ui/PagedList';
import { SectionLabel } from '../ui/SectionLabel';

interface SearchResultsProps {
  /** Must keep its identity while its values are unchanged. */
  query: SearchQuery;
  isCompact?: boolean;
}

export function SearchResults({ query, isCompact }: SearchResultsProps) {
  const results = useSearchResults(query);
  useSelectionSource(query);
  const Row = isCompact ? CompactItemRow : ItemListCard;
  return (
    <PagedList
      query={results}
      scrollResetKey={query}
      keyExtractor={({ item }) => item.id}
      renderRow={({ item, isArticleMatch, ...match }, previousResult) => (
        <>
          {isArticleMatch && !previousResult?.isArticleMatch && (
            <SectionLabel style={styles.label}>In the article</SectionLabel>
          )}
          <Row item={item} match={match} />
        </>
      )}
      emptyState={
        <EmptyState
          icon="search"
          tone="neutral"
          title="No matches"
          description="Try fewer words, or just the start of one."
        />
      }
    />
  );
}

const styles = StyleSheet.create({ label: { paddingVertical: SPACING.sm } });
