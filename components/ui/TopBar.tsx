import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/spacing';
import { navigateBack } from '@/hooks/navigation';

import { IconButton } from './IconButton';
import { Text } from './Text';

export const TOP_BAR_HEIGHT = 60;

interface TopBarProps {
  title?: string;
  /** Shows a close button instead of the back arrow. */
  closeLabel?: string;
  onLeave?: () => void;
}

/** `children` are the trailing actions, or the whole content if there is no `title`. */
export function TopBar(props: PropsWithChildren<TopBarProps>) {
  const { title, closeLabel, onLeave = navigateBack, children } = props;
  return (
    <View style={styles.bar}>
      <IconButton
        icon={closeLabel ? 'x' : 'arrow-left'}
        label={closeLabel ?? 'Back'}
        onPress={onLeave}
      />
      {title === undefined ? (
        <View style={styles.content}>{children}</View>
      ) : (
        <>
          <Text role="heading" variant="title" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          {children}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: TOP_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
  title: { flex: 1, minWidth: 0 },
  content: { flex: 1, flexDirection: 'row', justifyContent: 'flex-end', gap: SPACING.sm },
});
