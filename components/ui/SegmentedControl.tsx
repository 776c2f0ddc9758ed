import { View } from 'react-native';

import { getHitSlop, RADII, SPACING } from '@/constants/spacing';
import { createStylesHook } from '@/hooks/use-theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const SEGMENT_HEIGHT = 40;

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>(props: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={props.label} style={styles.track}>
      {props.options.map(({ value, label, icon }) => {
        const isSelected = value === props.value;
        const color = isSelected ? 'primary' : 'onSurfaceVariant';
        return (
          <Touchable
            key={label}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => props.onChange(value)}
            hitSlop={{ top: getHitSlop(SEGMENT_HEIGHT), bottom: getHitSlop(SEGMENT_HEIGHT) }}
            style={[styles.segment, isSelected && styles.selected]}
          >
            {icon && <Icon name={icon} size={15} color={color} />}
            <Text variant={isSelected ? 'buttonSmall' : 'labelSmall'} color={color}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: RADII.card,
    backgroundColor: colors.surfaceVariant,
  },
  segment: {
    flexGrow: 1,
    minHeight: SEGMENT_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.card - 3,
  },
  selected: { backgroundColor: colors.surfaceContainerLow },
}));
