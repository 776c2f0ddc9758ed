import { Children, type PropsWithChildren } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '@/constants/spacing';
import { createStylesHook } from '@/hooks/use-theme';

import { Card } from './Card';
import { SectionLabel } from './SectionLabel';

/** Rows in one bordered card, with an optional label above it. */
export function ListGroup({ label, children }: PropsWithChildren<{ label?: string }>) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      {label !== undefined && <SectionLabel>{label}</SectionLabel>}
      <Card style={styles.group}>
        {Children.map(Children.toArray(children), (row, index) => (
          <View style={index > 0 && styles.divider}>{row}</View>
        ))}
      </Card>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  section: { gap: SPACING.sm },
  group: { borderRadius: RADII.group, paddingHorizontal: 14 },
  divider: { borderTopWidth: 1, borderTopColor: colors.outlineVariant },
}));
