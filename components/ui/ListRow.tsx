import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/colors';
import { SPACING } from '@/constants/spacing';

import { Icon, type IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Pick<TouchableProps, 'role' | 'aria-checked'> {
  label: string;
  icon?: IconName;
  tone?: Tone;
  description?: string;
  value?: string;
  /** Replaces the chevron of a pressable row. Null shows nothing. */
  accessory?: ReactNode;
  onPress?: () => void;
}

export function ListRow(props: ListRowProps) {
  const { label, icon, tone, description, value, accessory, onPress, ...accessibility } = props;
  const chevron = onPress && (
    <View style={styles.chevron}>
      <Icon name="chevron-right" size={16} color="onSurfaceVariant" />
    </View>
  );
  const content = (
    <>
      {icon && <IconDisc icon={icon} tone={tone} />}
      <View style={styles.texts}>
        <View style={styles.labels}>
          <Text variant="label" color={tone === 'error' ? 'error' : 'onSurface'}>
            {label}
          </Text>
          {description !== undefined && (
            <Text variant="caption" color="onSurfaceVariant">
              {description}
            </Text>
          )}
        </View>
        {value !== undefined && (
          <Text variant="bodySmall" color="onSurfaceVariant" numberOfLines={2} style={styles.value}>
            {value}
          </Text>
        )}
      </View>
      {accessory === undefined ? chevron : accessory}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      aria-label={[label, value, description].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      style={styles.row}
      {...accessibility}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 10,
  },
  // A value that does not fit beside the label moves below it.
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  labels: { maxWidth: '100%', gap: 2 },
  chevron: { marginStart: -SPACING.sm },
  value: { maxWidth: '100%' },
});
