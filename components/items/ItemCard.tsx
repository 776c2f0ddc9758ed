import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '@/constants/spacing';
import { useSettingsStore } from '@/hooks/stores/settings-store';
import { useDateLabels } from '@/hooks/use-date-labels';
import { createStylesHook } from '@/hooks/use-theme';
import { isAwaitingAction } from '@/services/reminders/digest-rules';
import type { ItemSummary } from '@/types/item';
import type { SearchResult } from '@/types/search';
import { getDisplayHost } from '@/utils/url';

import { Card, ColorBar } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { MarkedText } from '../ui/MarkedText';
import { Text } from '../ui/Text';
import { Touchable, type TouchableProps } from '../ui/Touchable';
import { FoldedCorner } from './FoldedCorner';
import { appendReadingTime, formatBucket, formatTag, getStatusBadge } from './item-labels';
import { ItemDetails } from './ItemDetails';
import { ItemThumbnail, THUMBNAIL_SIZE } from './Thumbnail';

export type SearchMatch = Pick<SearchResult, 'titleRanges' | 'snippet'>;

interface ItemCardProps extends Omit<TouchableProps, 'children' | 'style'> {
  item: ItemSummary;
  match?: SearchMatch;
  /** Leaves out the reminder, bucket and tags. */
  isBrief?: boolean;
  isSelected?: boolean;
  /** Recedes into the page while its text keeps enough contrast. */
  isDimmed?: boolean;
}

/** `children` appear inside the card, below the pressable summary. */
export function ItemCard(props: PropsWithChildren<ItemCardProps>) {
  const { item, match, isBrief, isSelected, isDimmed, children, ...touchableProps } = props;
  const styles = useStyles();
  const labels = useDateLabels();
  const isDigestEnabled = useSettingsStore((settings) => settings.digestEnabled);
  const source = appendReadingTime(getDisplayHost(item.url), item);
  const badge = getStatusBadge(item, labels);
  const details = [badge?.label, formatBucket(item.bucket), ...item.tagNames.map(formatTag)];

  return (
    <Card style={[isSelected && styles.selected, isDimmed && styles.dimmed]}>
      <Touchable
        aria-label={[item.title, source, ...(isBrief ? [] : details)].filter(Boolean).join(', ')}
        style={styles.summary}
        {...touchableProps}
      >
        <ColorBar color={item.bucket?.color} />
        <View style={styles.content}>
          <View style={styles.heading}>
            <View style={styles.texts}>
              <Text variant="caption" color="onSurfaceVariant" numberOfLines={1}>
                {source}
              </Text>
              <MarkedText
                variant="cardTitle"
                color={isDimmed ? 'onSurfaceVariant' : 'onSurface'}
                numberOfLines={2}
                text={item.title}
                ranges={match?.titleRanges}
              />
              {item.note !== '' && !match?.snippet && (
                <Text variant="note" color="onSurfaceVariant" numberOfLines={1}>
                  {item.note}
                </Text>
              )}
              {match?.snippet && (
                <MarkedText
                  variant="bodySmall"
                  color="onSurfaceVariant"
                  numberOfLines={2}
                  {...match.snippet}
                />
              )}
            </View>
            {isSelected ? (
              <View style={styles.checkTile}>
                <Icon name="check" size={24} color="onPrimary" />
              </View>
            ) : (
              <View style={isDimmed && styles.dimmedThumbnail}>
                <ItemThumbnail item={item} />
              </View>
            )}
          </View>
          {!isBrief && <ItemDetails item={item} badge={badge} />}
        </View>
      </Touchable>
      {children}
      {!isBrief && !isSelected && isDigestEnabled && isAwaitingAction(item) && <FoldedCorner />}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  selected: { borderColor: colors.primary, boxShadow: `inset 0 0 0 1px ${colors.primary}` },
  dimmed: { backgroundColor: colors.background },
  dimmedThumbnail: { opacity: 0.5 },
  summary: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.md },
  content: { flex: 1, gap: 6 },
  heading: { flexDirection: 'row', gap: SPACING.md },
  texts: { flex: 1, gap: 3 },
  checkTile: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.thumbnail,
    backgroundColor: colors.primary,
  },
}));
