import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/spacing';
import { useServices } from '@/hooks/use-services';

import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { PaperArt } from '../ui/PaperArt';
import { Text } from '../ui/Text';

export function AboutSettings() {
  const { appVersion } = useServices().device;
  return (
    <ListGroup label="About">
      <View style={styles.card}>
        <PaperArt size={64} />
        <View style={styles.texts}>
          <Text variant="cardTitle">Morrowmark</Text>
          <Text variant="caption" color="onSurfaceVariant">{`Version ${appVersion}`}</Text>
          <Text variant="bodySmall" color="onSurfaceVariant">
            Morrowmark collects no data. It has no account, no ads and no tracking.
          </Text>
        </View>
      </View>
      <ListRow icon="shield" label="Privacy" onPress={() => router.push('/settings/privacy')} />
      <ListRow
        icon="file-text"
        label="Licences"
        onPress={() => router.push('/settings/licences')}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.lg,
  },
  texts: { flex: 1, gap: 2 },
});
