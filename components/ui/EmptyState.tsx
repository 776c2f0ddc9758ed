import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/colors';
import { SPACING } from '@/constants/spacing';

import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { PaperArt } from './PaperArt';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  description?: string;
  /** Replaces the paper art. */
  icon?: IconName;
  tone?: Tone;
}

/** Art or an icon, one sentence, and the next action as `children`. */
export function EmptyState(props: PropsWithChildren<EmptyStateProps>) {
  const { title, description, icon, tone, children } = props;
  return (
    <View style={styles.container}>
      {icon ? <IconDisc icon={icon} tone={tone} size={72} /> : <PaperArt />}
      <View style={styles.texts}>
        <Text variant="lead" style={styles.text}>
          {title}
        </Text>
        {description !== undefined && (
          <Text variant="bodySmall" color="onSurfaceVariant" style={styles.text}>
            {description}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.screenEdge,
    paddingHorizontal: SPACING.screenEdge,
    paddingVertical: SPACING.xxl,
  },
  texts: { maxWidth: 290, gap: SPACING.sm },
  text: { textAlign: 'center' },
});
