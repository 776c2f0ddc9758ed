import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/spacing';

import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

interface TransferProgressProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
}

export function TransferProgress({ label, progress }: TransferProgressProps) {
  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.labels}>
        <Text variant="labelSmall" style={styles.label}>
          {label}
        </Text>
        <Text variant="labelSmall" color="onSurfaceVariant">
          {`${Math.round(progress * 100)}%`}
        </Text>
      </View>
      <ProgressBar label={label} progress={progress} height={6} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch', gap: SPACING.sm, paddingVertical: SPACING.sm },
  labels: { flexDirection: 'row', gap: SPACING.md },
  label: { flex: 1 },
});
