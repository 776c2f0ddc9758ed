import { StyleSheet, View } from 'react-native';

import type { TransferState } from '@/hooks/use-transfer';
import type { ImportResult } from '@/types/transfer';
import { formatCount } from '@/utils/text';

import { Banner } from '../ui/Banner';
import { EmptyState } from '../ui/EmptyState';
import { Text } from '../ui/Text';
import { ImportSources } from './ImportSources';
import { ImportSummary } from './ImportSummary';
import { TransferProgress } from './TransferProgress';

const UNCHANGED_MESSAGE = 'Your library has not been changed.';

interface ImportContentProps {
  state: TransferState<ImportResult>;
  fileName: string;
}

export function ImportContent({ state, fileName }: ImportContentProps) {
  switch (state.status) {
    case 'running':
      return (
        <EmptyState title="Bringing your links in" description={fileName}>
          <TransferProgress label="Importing" progress={state.progress} />
        </EmptyState>
      );
    case 'failed':
      return (
        <View role="alert" aria-live="polite" style={styles.fill}>
          <EmptyState
            icon="alert-circle"
            tone="error"
            title="Nothing was imported"
            description={`${state.message}\n\n${UNCHANGED_MESSAGE}`}
          />
        </View>
      );
    case 'succeeded':
      return (
        <>
          <View aria-live="polite">
            <EmptyState
              icon="check"
              tone="success"
              title={getResultTitle(state.result)}
              description={fileName}
            />
          </View>
          <ImportSummary result={state.result} />
        </>
      );
    case 'idle':
    case 'cancelled':
      return (
        <>
          {state.status === 'cancelled' && (
            <Banner icon="info" title="Import cancelled" description={UNCHANGED_MESSAGE} />
          )}
          <Text variant="lead">Bring your links with their notes, tags and folders.</Text>
          <ImportSources />
        </>
      );
  }
}

function getResultTitle({ addedCount, updatedCount }: ImportResult): string {
  if (addedCount > 0) return `${formatCount(addedCount, 'link')} added`;
  return updatedCount > 0 ? `${formatCount(updatedCount, 'link')} updated` : 'Nothing new to add';
}

const styles = StyleSheet.create({ fill: { flexGrow: 1 } });
