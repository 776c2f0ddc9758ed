import { View } from 'react-native';

import type { ColorRole } from '@/constants/colors';
import { MIN_TOUCH_TARGET, SPACING } from '@/constants/spacing';
import { navigateToItem } from '@/hooks/navigation';
import { useSkipItem } from '@/hooks/use-digest';
import { useItemActions } from '@/hooks/use-item-actions';
import { createStylesHook } from '@/hooks/use-theme';
import type { ItemSummary } from '@/types/item';

import { ItemCard } from '../items/ItemCard';
import { memoizeRow } from '../items/list-row';
import { showSnoozeSheet } from '../reminders/SnoozeSheet';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface DigestAction {
  label: string;
  icon: IconName;
  color: ColorRole;
  onPress: () => unknown;
}

/** Only an item of a run, the one with `runId`, can be skipped. */
export const DigestCard = memoizeRow(function DigestCard(props: {
  item: ItemSummary;
  runId?: string;
}) {
  const { item, runId } = props;
  const styles = useStyles();
  const { openLink, archiveItems } = useItemActions();
  const skipItem = useSkipItem();

  const actions: DigestAction[] = [
    { label: 'Open', icon: 'external-link', color: 'primary', onPress: () => openLink(item) },
    { label: 'Done', icon: 'check', color: 'success', onPress: () => archiveItems([item.id]) },
    {
      label: 'Snooze',
      icon: 'moon',
      color: 'tertiary',
      onPress: () => showSnoozeSheet(item),
    },
  ];
  if (runId !== undefined) {
    actions.push({
      label: 'Skip',
      icon: 'skip-forward',
      color: 'onSurfaceVariant',
      onPress: () => skipItem(runId, item.id),
    });
  }

  return (
    <ItemCard item={item} isBrief onPress={() => navigateToItem(item.id)}>
      <View style={styles.actions}>
        {actions.map(({ label, icon, color, onPress }) => (
          <Touchable
            key={label}
            aria-label={`${label}: ${item.title}`}
            onPress={() => void onPress()}
            style={styles.action}
          >
            <Icon name={icon} size={15} color={color} />
            <Text variant="buttonSmall" color={color}>
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    </ItemCard>
  );
});

const useStyles = createStylesHook((colors) => ({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant,
  },
  action: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    paddingHorizontal: SPACING.xs,
  },
}));
