import { StyleSheet, View } from 'react-native';

import { SHORT_READ_MINUTES } from '@/constants/limits';
import { getHitSlop, SPACING } from '@/constants/spacing';
import { showOverlay } from '@/hooks/stores/overlay-store';
import { useSettingsStore } from '@/hooks/stores/settings-store';
import { useUpdateSettings } from '@/hooks/use-settings';
import type { InboxFilter, ItemSort } from '@/types/item-list';
import { formatNumber } from '@/utils/text';

import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { Icon } from '../ui/Icon';
import { OptionSheet } from '../ui/OptionSheet';
import type { Option } from '../ui/SegmentedControl';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const SORT_OPTIONS: Option<ItemSort>[] = [
  { value: 'newest', label: 'Newest', icon: 'arrow-down' },
  { value: 'oldest', label: 'Oldest', icon: 'arrow-up' },
  { value: 'dueSoonest', label: 'Due soonest', icon: 'sunrise' },
];

interface InboxFiltersProps {
  filter: InboxFilter;
  snoozedCount: number;
  onChange: (filter: InboxFilter) => void;
}

export function InboxFilters({ filter, snoozedCount, onChange }: InboxFiltersProps) {
  const options: Option<InboxFilter>[] = [
    { value: 'all', label: 'All' },
    { value: 'snoozed', label: snoozedCount ? `Snoozed ${formatNumber(snoozedCount)}` : 'Snoozed' },
    { value: 'shortRead', label: `Under ${SHORT_READ_MINUTES} min` },
  ];
  return (
    <View style={styles.container}>
      <ChipRow>
        {options.map(({ value, label }) => (
          <Chip
            key={value}
            role="radio"
            label={label}
            isSelected={value === filter}
            onPress={() => onChange(value)}
          />
        ))}
        {/* Snoozed items are always listed soonest first. */}
        {filter !== 'snoozed' && <SortButton />}
      </ChipRow>
    </View>
  );
}

function SortButton() {
  const sort = useSettingsStore((settings) => settings.itemSort);
  const updateSettings = useUpdateSettings();
  const label = SORT_OPTIONS.find(({ value }) => value === sort)?.label;

  function showSortSheet(): void {
    void showOverlay(
      <OptionSheet
        title="Sort by"
        options={SORT_OPTIONS}
        value={sort}
        onSelect={(itemSort) => void updateSettings({ itemSort })}
      />,
    );
  }

  return (
    <Touchable
      aria-label={`Sort by, ${label}`}
      hitSlop={getHitSlop(20)}
      onPress={showSortSheet}
      style={styles.sortButton}
    >
      <Text variant="bodySmall" color="onSurfaceVariant">
        {label}
      </Text>
      <Icon name="chevron-down" size={16} color="onSurfaceVariant" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.screenEdge, paddingTop: SPACING.xs },
  sortButton: { flexDirection: 'row', alignItems: 'center', gap: 2, marginStart: 'auto' },
});
