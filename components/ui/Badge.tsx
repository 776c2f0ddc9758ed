import { StyleSheet, View } from 'react-native';

import { type Tone, TONES } from '@/constants/colors';
import { RADII, SPACING } from '@/constants/spacing';
import { useColors } from '@/hooks/use-theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface BadgeProps {
  icon: IconName;
  label: string;
  tone: Tone;
}

export function Badge({ icon, label, tone }: BadgeProps) {
  const { background, text } = TONES[tone];
  const backgroundColor = useColors()[background];
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <Icon name={icon} size={12} color={text} />
      <Text variant="badge" color={text} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADII.pill,
  },
  label: { flexShrink: 1 },
});
