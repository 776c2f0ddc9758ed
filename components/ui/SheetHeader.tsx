import { createContext, use } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '@/constants/spacing';
import { createStylesHook } from '@/hooks/use-theme';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface SheetHeaderContent {
  title: string;
  subtitle?: string;
  onClose?: () => void;
  onHeightChange?: (height: number) => void;
}

/** The library instantiates its drag handle itself, so the content arrives by context. */
export const SheetHeaderContext = createContext<SheetHeaderContent>({ title: '' });

export function SheetHeader() {
  const styles = useStyles();
  const { title, subtitle, onClose, onHeightChange } = use(SheetHeaderContext);
  return (
    <View
      style={styles.header}
      onLayout={({ nativeEvent }) => onHeightChange?.(nativeEvent.layout.height)}
    >
      <View style={styles.grabber} />
      <View style={styles.row}>
        <View style={styles.texts}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="caption" color="onSurfaceVariant" numberOfLines={1}>
              {subtitle}
            </Text>
          )}
        </View>
        {onClose && <IconButton icon="x" label="Close" onPress={onClose} />}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  header: { gap: SPACING.md, paddingTop: 10, paddingBottom: SPACING.md },
  grabber: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.outlineVariant,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: SPACING.screenEdge,
    paddingEnd: SPACING.md,
  },
  texts: { flex: 1, gap: 2 },
}));
