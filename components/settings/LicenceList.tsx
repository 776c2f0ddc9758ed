import { FlashList } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import licences from '@/assets/licences.json';
import { SPACING } from '@/constants/spacing';
import { showOverlay } from '@/hooks/stores/overlay-store';

import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

export function LicenceList() {
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.xl;
  return (
    <FlashList
      data={licences}
      keyExtractor={({ name }) => name}
      contentContainerStyle={{ paddingHorizontal: SPACING.screenEdge, paddingBottom }}
      ListHeaderComponent={
        <Text variant="bodySmall" color="onSurfaceVariant" style={styles.note}>
          Morrowmark is built with these open-source libraries, icons and typefaces.
        </Text>
      }
      renderItem={({ item: { name, licence, text } }) => (
        <Card style={styles.card}>
          <ListRow
            label={name}
            description={licence}
            onPress={() =>
              void showOverlay(
                <Sheet title={name} subtitle={licence}>
                  <Text variant="caption">{text}</Text>
                </Sheet>,
              )
            }
          />
        </Card>
      )}
    />
  );
}

const styles = StyleSheet.create({
  note: { paddingBottom: SPACING.md },
  card: { marginBottom: SPACING.sm, paddingHorizontal: SPACING.lg },
});
