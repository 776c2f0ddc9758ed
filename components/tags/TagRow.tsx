import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/spacing';
import { showOverlay } from '@/hooks/stores/overlay-store';
import type { TagSummary } from '@/types/tag';
import { formatNumber } from '@/utils/text';

import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { TagEditorSheet } from './TagEditorSheet';

export function TagRow({ tag }: { tag: TagSummary }) {
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <ListRow
          icon="hash"
          label={tag.name}
          value={`${formatNumber(tag.activeCount)} active`}
          accessory={null}
          onPress={() => router.push({ pathname: '/tag/[id]', params: { id: tag.id } })}
        />
      </View>
      <IconButton
        icon="edit-2"
        label={`Edit ${tag.name}`}
        color="onSurfaceVariant"
        size={36}
        onPress={() => void showOverlay(<TagEditorSheet tag={tag} />)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingStart: SPACING.md,
    paddingEnd: SPACING.sm,
  },
  summary: { flex: 1 },
});
