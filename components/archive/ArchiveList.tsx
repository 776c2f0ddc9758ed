import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/spacing';
import { useDateLabels } from '@/hooks/use-date-labels';
import { useArchivedCount, useItemList } from '@/hooks/use-items';
import { useSelectionSource } from '@/hooks/use-selection';
import { useServices } from '@/hooks/use-services';
import type { ItemSummary } from '@/types/item';
import type { ItemListQuery } from '@/types/item-list';
import { formatNumber } from '@/utils/text';

import { CompactItemRow } from '../items/CompactItemRow';
import { EmptyState } from '../ui/EmptyState';
import { PagedList } from '../ui/PagedList';
import { SectionLabel } from '../ui/SectionLabel';
import { type ArchivePeriod, getArchivePeriod } from './archive-periods';

const ARCHIVE_QUERY: ItemListQuery = { list: 'archive' };

export function ArchiveList() {
  const items = useItemList(ARCHIVE_QUERY);
  const { today } = useDateLabels();
  const { firstWeekday } = useServices().device.getCalendarPreferences();
  useSelectionSource(ARCHIVE_QUERY);

  function getPeriod(item: ItemSummary): ArchivePeriod {
    return getArchivePeriod(new Date(item.archivedAt ?? item.updatedAt), today, firstWeekday);
  }

  return (
    <PagedList
      query={items}
      keyExtractor={(item) => item.id}
      renderRow={(item, previousItem) => {
        const period = getPeriod(item);
        const startsPeriod = !previousItem || getPeriod(previousItem).label !== period.label;
        return (
          <>
            {startsPeriod && <PeriodLabel period={period} />}
            <CompactItemRow item={item} />
          </>
        );
      }}
      emptyState={
        <EmptyState
          icon="archive"
          tone="success"
          title="Nothing finished yet"
          description="Swipe a card to the right when you are done with it, and it is kept here."
        />
      }
    />
  );
}

function PeriodLabel({ period }: { period: ArchivePeriod }) {
  const itemCount = useArchivedCount(period.startAt, period.endAt).data;
  return (
    <SectionLabel style={styles.label}>
      {itemCount ? `${period.label} · ${formatNumber(itemCount)} finished` : period.label}
    </SectionLabel>
  );
}

const styles = StyleSheet.create({ label: { paddingVertical: SPACING.sm } });
