import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { isTextBlock } from '@/services/reader/sentences';
import type { ArticleBlock, DisplayedArticle, TextRange } from '@/types/article';
import { clampNumber } from '@/utils/numbers';

import { useReadingPosition } from './use-reading-position';
import { useServices } from './use-services';

/** Where the spoken sentence is held, as a fraction of the list's height. */
const SPOKEN_SENTENCE_POSITION = 0.25;
/** After a drag, the list stays where the user put it for this long. */
const FOLLOW_DELAY_MS = 5000;
/** A block that shows less than about one line no longer counts as the current one. */
const MIN_VISIBLE_HEIGHT = 32;

/** Tracks progress and the reading position, and keeps `spokenSentence` in view. */
export function useArticleScroll(article: DisplayedArticle, spokenSentence: TextRange | null) {
  const { previews, device } = useServices();
  const listRef = useRef<FlashListRef<ArticleBlock>>(null);
  const lastDragTimeRef = useRef(0);
  const [percentage, setPercentage] = useState(0);
  const setReadingPosition = useReadingPosition(article.itemId);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    const list = listRef.current;
    const timeSinceDragMs = device.clock.getNow().getTime() - lastDragTimeRef.current;
    if (!list || !spokenSentence || timeSinceDragMs < FOLLOW_DELAY_MS) return;
    const offset = getSentenceOffset(list, article.blocks, spokenSentence);
    list.scrollToOffset({ offset, animated: !isMotionReduced });
  }, [device, article.blocks, spokenSentence, isMotionReduced]);

  function getCurrentBlockIndex(): number {
    const list = listRef.current;
    if (!list) return 0;
    const index = Math.max(0, list.getFirstVisibleIndex());
    const { y = 0, height = Infinity } = list.getLayout(index) ?? {};
    const visibleHeight =
      list.getFirstItemOffset() + y + height - list.getAbsoluteLastScrollOffset();
    return visibleHeight < MIN_VISIBLE_HEIGHT ? index + 1 : index;
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const maxOffset = Math.max(1, contentSize.height - layoutMeasurement.height);
    setPercentage(Math.round(clampNumber(contentOffset.y / maxOffset, 0, 1) * 100));
    setReadingPosition(getCurrentBlockIndex());
    previews.reportUserActivity();
  }

  function handleDrag(): void {
    lastDragTimeRef.current = device.clock.getNow().getTime();
  }

  return {
    listRef,
    progress: percentage / 100,
    getCurrentBlockIndex,
    scrollHandlers: {
      onScroll: handleScroll,
      onScrollBeginDrag: handleDrag,
      onScrollEndDrag: handleDrag,
    },
  };
}

/** Estimates the sentence's line from its share of the block, which may be taller than the screen. */
function getSentenceOffset(
  list: FlashListRef<ArticleBlock>,
  blocks: ArticleBlock[],
  { blockIndex, startOffset }: TextRange,
): number {
  const block = blocks[blockIndex];
  const fraction = block && isTextBlock(block) ? startOffset / block.text.length : 0;
  const { y = 0, height = 0 } = list.getLayout(blockIndex) ?? {};
  const sentenceTop = list.getFirstItemOffset() + y + height * fraction;
  return Math.max(0, sentenceTop - list.getWindowSize().height * SPOKEN_SENTENCE_POSITION);
}
