import { I18nManager, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { RADII, TRANSITION_MS } from '@/constants/spacing';
import { createStylesHook } from '@/hooks/use-theme';

import { ListRow, type ListRowProps } from './ListRow';

const THUMB_TRAVEL = I18nManager.isRTL ? -20 : 20;

interface SwitchRowProps extends Pick<ListRowProps, 'label' | 'icon' | 'description'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(
    () => ({
      transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: TRANSITION_MS }) }],
    }),
    [isOn],
  );
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      accessory={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <Animated.View style={[styles.thumb, isOn && styles.thumbOn, thumbStyle]} />
        </View>
      }
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    width: 48,
    padding: 2,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceVariant,
  },
  trackOn: { borderColor: colors.primary, backgroundColor: colors.primary },
  thumb: { width: 22, height: 22, borderRadius: RADII.pill, backgroundColor: colors.outline },
  thumbOn: { backgroundColor: colors.onPrimary },
}));
