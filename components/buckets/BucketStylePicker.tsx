import { View } from 'react-native';

import { BUCKET_COLORS, BUCKET_EMOJIS } from '@/constants/bucket-styles';
import { MIN_TOUCH_TARGET, RADII, SPACING } from '@/constants/spacing';
import { createStylesHook } from '@/hooks/use-theme';
import type { Bucket } from '@/types/bucket';

import { SectionLabel } from '../ui/SectionLabel';
import { Touchable } from '../ui/Touchable';
import { BucketEmoji } from './BucketEmoji';

type BucketStyle = Pick<Bucket, 'color' | 'emoji'>;

export function BucketStylePicker(
  props: BucketStyle & { onChange: (patch: Partial<BucketStyle>) => void },
) {
  const { color, emoji, onChange } = props;
  const styles = useStyles();
  return (
    <>
      <View style={styles.section}>
        <SectionLabel>Colour</SectionLabel>
        <View role="radiogroup" aria-label="Colour" style={styles.grid}>
          {BUCKET_COLORS.map(({ name, hex }) => (
            <Touchable
              key={hex}
              role="radio"
              aria-label={name}
              aria-checked={hex === color}
              onPress={() => onChange({ color: hex })}
              style={styles.colorCell}
            >
              <View style={[styles.ring, hex === color && styles.selectedRing]}>
                <View style={[styles.swatch, { backgroundColor: hex }]} />
              </View>
            </Touchable>
          ))}
        </View>
      </View>
      <View style={styles.section}>
        <SectionLabel>Emoji</SectionLabel>
        <View role="radiogroup" aria-label="Emoji" style={styles.grid}>
          {BUCKET_EMOJIS.map((option) => (
            <Touchable
              key={option}
              role="radio"
              aria-label={option}
              aria-checked={option === emoji}
              onPress={() => onChange({ emoji: option })}
              style={styles.emojiCell}
            >
              <BucketEmoji emoji={option} color={option === emoji ? color : undefined} />
            </Touchable>
          ))}
        </View>
      </View>
    </>
  );
}

const useStyles = createStylesHook((colors) => {
  const cell = {
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  } as const;
  return {
    section: { gap: SPACING.xs },
    grid: { flexDirection: 'row', flexWrap: 'wrap' },
    colorCell: { ...cell, width: '12.5%' },
    emojiCell: { ...cell, width: '16.66%' },
    ring: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: RADII.pill },
    selectedRing: { borderColor: colors.onSurface },
    swatch: { width: 26, height: 26, borderRadius: RADII.pill },
  };
});
