import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/spacing';

import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { TOP_BAR_HEIGHT } from '../ui/TopBar';

const BUTTON_COLORS = { color: 'onSurfaceVariant', background: 'surfaceVariant' } as const;

export function HomeHeader() {
  return (
    <View style={styles.header}>
      <Text
        role="heading"
        variant="appTitle"
        allowFontScaling={false}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.title}
      >
        Morrowmark
      </Text>
      <IconButton
        icon="search"
        label="Search"
        onPress={() => router.push('/search')}
        {...BUTTON_COLORS}
      />
      <IconButton
        icon="settings"
        label="Settings"
        onPress={() => router.push('/settings')}
        {...BUTTON_COLORS}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: TOP_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.screenEdge,
  },
  title: { flex: 1 },
});
