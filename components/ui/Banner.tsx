import { View } from 'react-native';

import { getHitSlop, RADII, SPACING } from '@/constants/spacing';
import { createStylesHook } from '@/hooks/use-theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface BannerProps {
  icon: IconName;
  title: string;
  description: string;
  action?: { label: string; onPress: () => void };
}

export function Banner({ icon, title, description, action }: BannerProps) {
  const styles = useStyles();
  return (
    <View style={styles.banner}>
      <Icon name={icon} color="onTertiaryContainer" />
      <View style={styles.texts}>
        <Text variant="buttonSmall" color="onTertiaryContainer">
          {title}
        </Text>
        <Text variant="bodySmall" color="onTertiaryContainer">
          {description}
        </Text>
        {action && (
          <Touchable onPress={action.onPress} hitSlop={getHitSlop(22)} style={styles.action}>
            <Text variant="buttonSmall" color="onTertiaryContainer" style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  banner: {
    flexDirection: 'row',
    gap: SPACING.md,
    padding: 14,
    borderRadius: RADII.card,
    backgroundColor: colors.tertiaryContainer,
  },
  texts: { flex: 1, gap: 2 },
  action: { alignSelf: 'flex-start', paddingTop: SPACING.xs },
  actionLabel: { textDecorationLine: 'underline' },
}));
