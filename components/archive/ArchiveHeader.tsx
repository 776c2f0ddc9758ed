import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/spacing';
import { useItemCount } from '@/hooks/use-items';
import { formatNumber } from '@/utils/text';

import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { SearchField } from '../ui/SearchField';

interface ArchiveHeaderProps {
  input: string;
  onInputChange: (input: string) => void;
}

/** Recently deleted sits above the list, whose end a long archive would put out of reach. */
export function ArchiveHeader({ input, onInputChange }: ArchiveHeaderProps) {
  const deletedCount = useItemCount({ list: 'deleted' });
  return (
    <View style={styles.header}>
      <SearchField label="Search the archive" value={input} onChangeText={onInputChange} />
      {deletedCount > 0 && input === '' && (
        <ListGroup>
          <ListRow
            icon="trash-2"
            label="Recently deleted"
            value={formatNumber(deletedCount)}
            onPress={() => router.push('/deleted')}
          />
        </ListGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.screenEdge,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.xs,
  },
});
