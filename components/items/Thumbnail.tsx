import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Tone, TONES } from '@/constants/colors';
import { RADII } from '@/constants/spacing';
import { useServices } from '@/hooks/use-services';
import { useColors } from '@/hooks/use-theme';
import type { ItemSummary } from '@/types/item';
import { getDisplayHost } from '@/utils/url';

import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const LETTER_TONES: Tone[] = ['primary', 'success', 'tertiary', 'error'];

export const THUMBNAIL_SIZE = 60;

interface ThumbnailProps {
  url: string;
  imageUri: string | null;
  isPending: boolean;
  /** Separates a draft from its saved item, as both are mounted while the capture sheet closes. */
  testIdPrefix: 'preview' | 'draft-preview';
  /** The height, and the width too unless `isWide`. */
  size?: number;
  isWide?: boolean;
}

/** The preview image, a quiet tile while it is pending, or the host's initial. */
export function Thumbnail(props: ThumbnailProps) {
  const { url, imageUri, isPending, testIdPrefix, size = THUMBNAIL_SIZE, isWide } = props;
  const colors = useColors();
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const shape = isWide ? { height: size } : [styles.square, { width: size, height: size }];

  if (imageUri !== null && imageUri !== failedUri) {
    return (
      <Image
        testID={`${testIdPrefix}-image`}
        accessibilityLabel=""
        source={{ uri: imageUri }}
        recyclingKey={imageUri}
        cachePolicy="memory"
        onError={() => setFailedUri(imageUri)}
        style={shape}
      />
    );
  }

  const host = getDisplayHost(url);
  const tone = TONES[isPending ? 'neutral' : getHostTone(host)];
  const letterSize = Math.min(size * 0.4, 56);
  return (
    <View
      aria-hidden
      testID={`${testIdPrefix}-${isPending ? 'pending' : 'letter'}`}
      style={[styles.tile, shape, { backgroundColor: colors[tone.background] }]}
    >
      {isPending ? (
        <Icon name="link" size={letterSize * 0.8} color="outline" />
      ) : (
        <Text
          variant="title"
          color={tone.text}
          allowFontScaling={false}
          style={{ fontSize: letterSize, lineHeight: letterSize * 1.4 }}
        >
          {[...host][0]?.toUpperCase()}
        </Text>
      )}
    </View>
  );
}

export function ItemThumbnail(
  props: Pick<ThumbnailProps, 'size' | 'isWide'> & { item: ItemSummary },
) {
  const { item, ...shapeProps } = props;
  const { fileStorage } = useServices().device;
  return (
    <Thumbnail
      url={item.url}
      imageUri={item.imageFileName && fileStorage.getUri('images', item.imageFileName)}
      isPending={item.previewState === 'pending'}
      testIdPrefix="preview"
      {...shapeProps}
    />
  );
}

function getHostTone(host: string): Tone {
  const checksum = [...host].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return LETTER_TONES[checksum % LETTER_TONES.length] ?? 'primary';
}

const styles = StyleSheet.create({
  square: { borderRadius: RADII.thumbnail },
  tile: { alignItems: 'center', justifyContent: 'center' },
});
