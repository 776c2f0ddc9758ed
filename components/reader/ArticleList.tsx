import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type Ref, useCallback } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/spacing';
import { showOverlay } from '@/hooks/stores/overlay-store';
import { useHapticTick } from '@/hooks/use-haptic-tick';
import type { ArticleBlock, Highlight, TextRange } from '@/types/article';
import type { ItemImage } from '@/types/preview';

import { CodeBlockView } from './CodeBlockView';
import { ImageBlockView } from './ImageBlockView';
import { SentenceSheet } from './SentenceSheet';
import { TableBlockView } from './TableBlockView';
import { TextBlockView } from './TextBlockView';

interface ArticleListProps extends Omit<FlashListProps<ArticleBlock>, 'data' | 'renderItem'> {
  ref: Ref<FlashListRef<ArticleBlock>>;
  itemId: string;
  blocks: ArticleBlock[];
  images: ItemImage[];
  highlights: Highlight[];
  spokenSentence: TextRange | null;
}

export function ArticleList(props: ArticleListProps) {
  const { itemId, blocks, images, highlights, spokenSentence, ...listProps } = props;
  const playTick = useHapticTick();

  const renderBlock = useCallback(
    ({ item: block, index }: { item: ArticleBlock; index: number }) => {
      function selectSentences(sentences: TextRange[]): void {
        playTick();
        void showOverlay(
          <SentenceSheet itemId={itemId} sentences={sentences} highlights={highlights} />,
        );
      }

      // The keys keep a recycled row from inheriting another block's sideways scroll.
      switch (block.type) {
        case 'code':
          return <CodeBlockView key={index} block={block} />;
        case 'table':
          return <TableBlockView key={index} block={block} images={images} />;
        case 'image':
          return (
            <ImageBlockView block={block} image={images.find(({ url }) => url === block.url)} />
          );
        default:
          return (
            <TextBlockView
              block={block}
              blockIndex={index}
              highlights={highlights}
              spokenSentence={spokenSentence}
              onSelect={selectSentences}
            />
          );
      }
    },
    [playTick, itemId, images, highlights, spokenSentence],
  );

  return (
    <FlashList
      data={blocks}
      renderItem={renderBlock}
      getItemType={getBlockType}
      keyExtractor={getBlockKey}
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const getBlockType = (block: ArticleBlock) => block.type;
const getBlockKey = (_: ArticleBlock, index: number) => String(index);

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.xl },
});
