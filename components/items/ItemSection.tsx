import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/spacing';
import type { ItemSummary } from '@/types/item';

import { SectionLabel } from '../ui/SectionLabel';

interface ItemSectionProps {
  label?: string;
  items: ItemSummary[];
  children: (item: ItemSummary) => ReactNode;
}

/** A short, labelled list of cards. Renders nothing without items. */
export function ItemSection({ label, items, children }: ItemSectionProps) {
  if (items.length === 0) return null;
  return (
    <View style={styles.section}>
      {label !== undefined && <SectionLabel>{label}</SectionLabel>}
      {items.map((item) => (
        <Fragment key={item.id}>{children(item)}</Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.sm } });
