import { StyleSheet, View } from 'react-native';

import { TagRow } from '@/components/tags/TagRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { SPACING } from '@/constants/spacing';
import { useTags } from '@/hooks/use-tags';

export default function TagsRoute() {
  return (
    <PagedList
      query={useTags()}
      keyExtractor={(tag) => tag.id}
      renderRow={(tag) => <TagRow tag={tag} />}
      header={<View style={styles.topSpacing} />}
      emptyState={
        <EmptyState
          icon="hash"
          title="No tags yet"
          description="Add tags when you save a link, or from its page, and they gather here."
        />
      }
    />
  );
}

const styles = StyleSheet.create({ topSpacing: { height: SPACING.md } });
