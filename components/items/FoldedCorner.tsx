import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useColors } from '@/hooks/use-theme';

const SIZE = 19;

/** Marks a card that is in today's digest. The first path hides the card's own corner. */
export function FoldedCorner() {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.corner}>
      <Svg width={SIZE} height={SIZE} viewBox="0 0 19 19">
        <Path d="M0 0h19v19z" fill={colors.background} />
        <Path d="M0 0l19 19H4a4 4 0 0 1-4-4z" fill={colors.primary} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', top: -1, right: -1, pointerEvents: 'none' },
});
