import { StyleSheet, View } from 'react-native';

import {
  MAX_BUCKET_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_TAG_NAME_LENGTH,
  MAX_TAGS_PER_ITEM,
  MAX_TITLE_LENGTH,
} from '@/constants/limits';
import { SPACING } from '@/constants/spacing';
import type { AdjustmentReason, ImportIssue, ImportResult, SkipReason } from '@/types/transfer';
import { formatNumber } from '@/utils/text';

import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

const REASON_LABELS: Record<SkipReason | AdjustmentReason, string> = {
  notWebLink: 'Not a web link',
  missingUrl: 'No link in the entry',
  urlTooLong: 'The link is too long',
  extraCells: 'More cells than the header has columns',
  titleShortened: `Title shortened to ${MAX_TITLE_LENGTH} characters`,
  noteShortened: `Note shortened to ${formatNumber(MAX_NOTE_LENGTH)} characters`,
  tagShortened: `Tag shortened to ${MAX_TAG_NAME_LENGTH} characters`,
  bucketShortened: `Bucket name shortened to ${MAX_BUCKET_NAME_LENGTH} characters`,
  tooManyTags: `Only the first ${MAX_TAGS_PER_ITEM} tags kept`,
  unreadableDate: 'Date unreadable, so saved as today',
  ambiguousDate: 'Day and month unclear, so saved as today',
};

export function ImportSummary({ result }: { result: ImportResult }) {
  return (
    <>
      <ListGroup>
        <ListRow icon="plus" tone="success" label="Added" value={formatNumber(result.addedCount)} />
        <ListRow icon="refresh-cw" label="Updated" value={formatNumber(result.updatedCount)} />
        <ListRow icon="copy" label="Already saved" value={formatNumber(result.duplicateCount)} />
        <ListRow
          icon="slash"
          tone="tertiary"
          label="Skipped"
          value={formatNumber(result.skippedCount)}
        />
      </ListGroup>
      <IssueGroup label="Why some were skipped" issues={result.skipped} />
      <IssueGroup label="Kept, with changes" issues={result.adjusted} />
    </>
  );
}

interface IssueGroupProps {
  label: string;
  issues: ImportIssue<SkipReason | AdjustmentReason>[];
}

function IssueGroup({ label, issues }: IssueGroupProps) {
  if (issues.length === 0) return null;
  return (
    <ListGroup label={label}>
      {issues.map(({ reason, count, examples }) => (
        <View key={reason} accessible style={styles.issue}>
          <View style={styles.heading}>
            <Text variant="label" style={styles.reason}>
              {REASON_LABELS[reason]}
            </Text>
            <Text variant="bodySmall" color="onSurfaceVariant">
              {formatNumber(count)}
            </Text>
          </View>
          {examples.map((example) => (
            <Text key={example} variant="caption" color="onSurfaceVariant" numberOfLines={1}>
              {example}
            </Text>
          ))}
        </View>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  issue: { gap: SPACING.xs, paddingVertical: SPACING.md },
  heading: { flexDirection: 'row', gap: SPACING.md },
  reason: { flex: 1 },
});
