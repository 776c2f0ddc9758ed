import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/spacing';

import { useBottomClearance } from './AddButton';
import { ListCell } from './ListCell';
import { QueryView } from './QueryView';

/** A plain query serves a list that has one page. */
interface ListQuery<Row> {
  data: Row[] | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  fetchNextPage?: () => Promise<unknown>;
}

interface PagedListProps<Row> extends Pick<FlashListProps<Row>, 'keyExtractor'> {
  query: ListQuery<Row>;
  renderRow: (row: Row, previousRow: Row | undefined) => ReactElement;
  emptyState: ReactElement;
  header?: ReactElement;
  /** The list scrolls to the top when this value changes. */
  scrollResetKey?: unknown;
}

/** A virtualized list of cards with its loading, error and empty states. */
export function PagedList<Row>(props: PagedListProps<Row>) {
  const { query, renderRow, keyExtractor, emptyState, header, scrollResetKey } = props;
  const listRef = useRef<FlashListRef<Row>>(null);
  useEffect(
    () => listRef.current?.scrollToOffset({ offset: 0, animated: false }),
    [scrollResetKey],
  );
  const contentStyle = { ...styles.content, paddingBottom: useBottomClearance() };

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage?.();
  }

  return (
    <View style={styles.container}>
      <QueryView query={query}>
        {(rows) =>
          rows.length === 0 ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[contentStyle, styles.empty]}
            >
              {emptyState}
            </ScrollView>
          ) : (
            <FlashList
              ref={listRef}
              data={rows}
              keyExtractor={keyExtractor}
              renderItem={({ item, index }) => (
                <View style={styles.row}>{renderRow(item, rows[index - 1])}</View>
              )}
              CellRendererComponent={ListCell}
              ListHeaderComponent={header}
              onEndReached={loadNextPage}
              onEndReachedThreshold={1.5}
              // Anchoring would leave a newly saved first row above the viewport.
              maintainVisibleContentPosition={{ disabled: true }}
              keyboardShouldPersistTaps="handled"
              keyboardDismissMode="on-drag"
              contentContainerStyle={contentStyle}
            />
          )
        }
      </QueryView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingHorizontal: SPACING.screenEdge, paddingTop: SPACING.xs },
  empty: { flexGrow: 1 },
  row: { paddingBottom: SPACING.sm },
});
