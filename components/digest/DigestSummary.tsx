import { format } from 'date-fns/format';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/spacing';
import { useDateLabels } from '@/hooks/use-date-labels';
import { useActionContext } from '@/hooks/use-digest';
import { useUpdateSettings } from '@/hooks/use-settings';
import type { Digest } from '@/services/digest/digest-service';
import { getNextDigestTime } from '@/services/reminders/digest-times';
import { getLocalNoon } from '@/utils/local-time';
import { formatCount } from '@/utils/text';

import { Banner } from '../ui/Banner';
import { EmptyState } from '../ui/EmptyState';
import { ProgressBar } from '../ui/ProgressBar';
import { SectionLabel } from '../ui/SectionLabel';
import { Text } from '../ui/Text';

/** The state of today's digest: off, nothing due, in progress, or all handled. */
export function DigestSummary({ digest }: { digest: Digest }) {
  const { run, pendingItems, handledItems, elapsedCount } = digest;
  const context = useActionContext();
  const { formatMoment } = useDateLabels();
  const updateSettings = useUpdateSettings();
  const nextDigest = `Your next digest is ${formatMoment(getNextDigestTime(context.now, context))}.`;

  if (!context.settings.digestEnabled) {
    const dueNote = pendingItems.length > 0 ? 'What is due is listed here.' : 'Nothing is due.';
    return (
      <Banner
        icon="bell-off"
        title="Your daily digest is off"
        description={dueNote}
        action={{
          label: 'Turn it on',
          onPress: () => void updateSettings({ digestEnabled: true }),
        }}
      />
    );
  }

  const itemCount = pendingItems.length + handledItems.length;
  if (!run || itemCount === 0) {
    const title = elapsedCount > 0 ? 'Nothing else is due' : 'Nothing to revisit right now';
    return <EmptyState icon="sunrise" title={title} description={nextDigest} />;
  }
  if (pendingItems.length === 0) {
    return <EmptyState icon="check" tone="success" title="All handled" description={nextDigest} />;
  }
  return (
    <View style={styles.summary}>
      <SectionLabel>{format(getLocalNoon(run.localDate), 'EEEE d MMMM')}</SectionLabel>
      <View style={styles.heading}>
        <Text role="heading" variant="headline">
          {`${formatCount(pendingItems.length, 'item')} to revisit`}
        </Text>
        <Text variant="caption" color="onSurfaceVariant">
          {`${handledItems.length} of ${itemCount} handled`}
        </Text>
      </View>
      <ProgressBar label="Digest progress" progress={handledItems.length / itemCount} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.xs },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    marginBottom: SPACING.xs,
  },
});
