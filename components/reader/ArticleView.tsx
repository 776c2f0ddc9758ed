import { useMemo } from 'react';

import { navigateBack } from '@/hooks/navigation';
import { showOverlay } from '@/hooks/stores/overlay-store';
import { useArticleScroll } from '@/hooks/use-article-scroll';
import { useItemActions } from '@/hooks/use-item-actions';
import { useListening } from '@/hooks/use-listening';
import { locateHighlights } from '@/services/reader/locate-highlights';
import type { DisplayedArticle, Highlight } from '@/types/article';
import type { Item } from '@/types/item';
import type { ItemImage } from '@/types/preview';
import { getDisplayHost } from '@/utils/url';

import { TopBar } from '../ui/TopBar';
import { ProgressBar } from '../ui/ProgressBar';
import { IconButton } from '../ui/IconButton';
import { ArticleDirectionContext } from './article-typography';
import { ArticleFooter } from './ArticleFooter';
import { ArticleHeader } from './ArticleHeader';
import { ArticleList } from './ArticleList';
import { ListenBar } from './ListenBar';
import { TextSizeSheet } from './TextSizeSheet';

interface ArticleViewProps {
  item: Item;
  siteName: string;
  article: DisplayedArticle;
  images: ItemImage[];
  storedHighlights: Highlight[];
  /** Opens at this highlight instead of the reading position. */
  highlightId: string | undefined;
}

export function ArticleView(props: ArticleViewProps) {
  const { item, siteName, article, images, storedHighlights, highlightId } = props;
  const { blocks } = article;
  const { archiveItems, openLink } = useItemActions();
  const listening = useListening(article);
  const { listRef, progress, getCurrentBlockIndex, scrollHandlers } = useArticleScroll(
    article,
    listening.sentence,
  );
  const highlights = useMemo(
    () => locateHighlights(blocks, storedHighlights),
    [blocks, storedHighlights],
  );
  const initialBlockIndex =
    highlights.find(({ id }) => id === highlightId)?.blockIndex ??
    Math.min(article.readingBlockIndex, blocks.length - 1);

  async function completeItem(): Promise<void> {
    if (await archiveItems([item.id])) navigateBack();
  }
  const onDone = item.status === 'archived' ? undefined : () => void completeItem();

  return (
    <ArticleDirectionContext value={article.direction}>
      <TopBar>
        {listening.sentence ? (
          <IconButton
            icon="headphones"
            label="Stop listening"
            color="primary"
            background="primaryContainer"
            onPress={listening.stopListening}
          />
        ) : (
          <IconButton
            icon="headphones"
            label="Listen"
            onPress={() => listening.startListening(getCurrentBlockIndex())}
          />
        )}
        <IconButton
          icon="type"
          label="Text size"
          onPress={() => void showOverlay(<TextSizeSheet />)}
        />
        {onDone && <IconButton icon="check" label="Mark as done" onPress={onDone} />}
      </TopBar>
      <ProgressBar label="Reading progress" progress={progress} height={2} />
      <ArticleList
        ref={listRef}
        testID="article"
        itemId={item.id}
        blocks={blocks}
        images={images}
        highlights={highlights}
        spokenSentence={listening.sentence}
        // Index 0 would scroll the header out of view.
        initialScrollIndex={initialBlockIndex > 0 ? initialBlockIndex : undefined}
        ListHeaderComponent={
          <ArticleHeader
            title={item.title}
            source={siteName || getDisplayHost(item.url)}
            byline={article.byline}
            wordCount={article.wordCount}
          />
        }
        ListFooterComponent={
          <ArticleFooter onDone={onDone} onOpenLink={() => void openLink(item)} />
        }
        {...scrollHandlers}
      />
      {listening.sentence && <ListenBar listening={listening} />}
    </ArticleDirectionContext>
  );
}
