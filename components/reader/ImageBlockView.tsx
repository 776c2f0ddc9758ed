import { Image } from 'expo-image';
import { useState } from 'react';
import { View } from 'react-native';

import { COLORS } from '@/constants/colors';
import { MIN_TOUCH_TARGET, RADII, SPACING } from '@/constants/spacing';
import { useReaderActions } from '@/hooks/use-reader';
import { useServices } from '@/hooks/use-services';
import { createStylesHook } from '@/hooks/use-theme';
import type { ImageBlock } from '@/types/article';
import type { ItemImage } from '@/types/preview';

import { Touchable } from '../ui/Touchable';
import { Text } from '../ui/Text';
import { Icon } from '../ui/Icon';
import { useArticleTypography } from './article-typography';

interface ImageBlockViewProps {
  block: ImageBlock;
  /** Undefined while no copy is stored. */
  image: ItemImage | undefined;
}

export function ImageBlockView({ block, image }: ImageBlockViewProps) {
  const styles = useStyles();
  const { fontSize, secondary } = useArticleTypography();
  const { fileStorage } = useServices().device;
  // Holds the name, not a flag, because the list recycles this row for other images.
  const [unreadableFileName, setUnreadableFileName] = useState<string | null>(null);

  return (
    <View style={[styles.figure, { paddingTop: fontSize }]}>
      {image && image.fileName !== unreadableFileName ? (
        <Image
          accessible
          role="img"
          accessibilityLabel={block.altText || 'Image'}
          source={{ uri: fileStorage.getUri('images', image.fileName) }}
          recyclingKey={image.fileName}
          cachePolicy="memory"
          onError={() => setUnreadableFileName(image.fileName)}
          style={[styles.image, { maxWidth: image.width, aspectRatio: image.width / image.height }]}
        />
      ) : (
        <MissingImage block={block} />
      )}
      {block.caption !== '' && (
        <Text color="onSurfaceVariant" style={secondary}>
          {block.caption}
        </Text>
      )}
    </View>
  );
}

function MissingImage({ block }: { block: ImageBlock }) {
  const styles = useStyles();
  const { openUrl } = useReaderActions();
  const label = block.altText ? `Image not saved: ${block.altText}` : 'Image not saved';
  return (
    <Touchable
      role="link"
      aria-label={label}
      onPress={() => openUrl(block.url)}
      style={styles.missing}
    >
      <Icon name="image" size={18} color="onSurfaceVariant" />
      <Text variant="caption" color="onSurfaceVariant" numberOfLines={2} style={styles.label}>
        {label}
      </Text>
      <Icon name="external-link" size={14} color="onSurfaceVariant" />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  figure: { gap: SPACING.sm },
  image: {
    width: '100%',
    alignSelf: 'center',
    borderRadius: RADII.thumbnail,
    // Transparent diagrams are drawn for a light page, in either theme.
    backgroundColor: COLORS.light.surfaceContainerLow,
  },
  missing: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADII.thumbnail,
    backgroundColor: colors.surfaceContainer,
  },
  label: { flex: 1 },
}));
