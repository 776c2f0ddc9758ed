import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Filters, SearchFilters } from '@/components/search/SearchFilters';
import { SearchResults } from '@/components/search/SearchResults';
import { SelectionBar } from '@/components/selection/SelectionBar';
import { SelectionHeader } from '@/components/selection/SelectionHeader';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { TopBar } from '@/components/ui/TopBar';
import { SPACING } from '@/constants/spacing';
import { useSearchText } from '@/hooks/use-search';

export default function SearchRoute() {
  const [input, setInput] = useState('');
  const [filters, setFilters] = useState<Filters>({});
  const text = useSearchText(input);
  const query = useMemo(() => ({ text, ...filters }), [text, filters]);

  return (
    <Screen>
      <SelectionHeader>
        <TopBar>
          <View style={styles.field}>
            <SearchField
              label="Search everything"
              value={input}
              onChangeText={setInput}
              autoFocus={input === ''}
            />
          </View>
        </TopBar>
      </SelectionHeader>
      <SearchFilters filters={filters} onChange={setFilters} />
      {text === '' ? (
        <ScreenScrollView>
          <View style={styles.hint}>
            <EmptyState
              icon="search"
              title="Find anything you saved"
              description="Search titles, notes, tags, addresses and the full text of articles."
            />
          </View>
        </ScreenScrollView>
      ) : (
        <SearchResults query={query} />
      )}
      <SelectionBar list={filters.status === 'archived' ? 'archive' : 'inbox'} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, marginEnd: SPACING.sm },
  // Near the top, where the keyboard leaves it visible.
  hint: { paddingTop: SPACING.xl },
});
