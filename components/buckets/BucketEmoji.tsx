import { StyleSheet, View } from 'react-native';

import { RADII } from '@/constants/spacing';

import { Text } from '../ui/Text';

const TINT_ALPHA_HEX = '30';

/** An emoji on a tile tinted with `color`, a `#rrggbb` value. */
export function BucketEmoji({ emoji, color }: { emoji: string; color?: string }) {
  return (
    <View style={[styles.tile, color !== undefined && { backgroundColor: color + TINT_ALPHA_HEX }]}>
      <Text allowFontScaling={false} style={styles.emoji}>
        {emoji}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.card,
  },
  emoji: { fontSize: 22, lineHeight: 28 },
});
