import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_TARGET, SPACING } from '@/constants/spacing';
import { useOverlay } from '@/hooks/stores/overlay-store';
import { useHighlightActions } from '@/hooks/use-highlights';
import type { Highlight, TextRange } from '@/types/article';

import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Icon } from '../ui/Icon';
import { ListGroup } from '../ui/ListGroup';
import { Sheet } from '../ui/Sheet';
import { Touchable } from '../ui/Touchable';
import { Quotation } from './Quotation';

interface SentenceSheetProps {
  itemId: string;
  /** With more than one, the user chooses among them. */
  sentences: TextRange[];
  highlights: Highlight[];
}

export function SentenceSheet({ itemId, sentences, highlights }: SentenceSheetProps) {
  const { close } = useOverlay();
  const { addHighlight, removeHighlight, copyText } = useHighlightActions();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const selectedSentence = sentences[selectedIndex];
  if (!selectedSentence) return null;
  const highlight = findHighlight(highlights, selectedSentence);
  const hasChoice = sentences.length > 1;

  function closeAndRun(action: () => Promise<unknown>): void {
    close();
    void action();
  }

  const footer = (
    <ButtonRow>
      <Button
        label="Copy"
        icon="copy"
        variant="outlined"
        onPress={() => closeAndRun(() => copyText(selectedSentence.text))}
      />
      {highlight ? (
        <Button
          label="Remove highlight"
          variant="destructive"
          onPress={() => closeAndRun(() => removeHighlight(highlight))}
        />
      ) : (
        <Button
          label="Highlight"
          icon="edit-3"
          onPress={() => closeAndRun(() => addHighlight(itemId, selectedSentence))}
        />
      )}
    </ButtonRow>
  );

  return (
    <Sheet title={hasChoice ? 'Choose a sentence' : 'Selected sentence'} footer={footer}>
      <ListGroup>
        {sentences.map((sentence, index) => (
          <Touchable
            key={sentence.startOffset}
            role="radio"
            aria-label={sentence.text}
            aria-checked={index === selectedIndex}
            onPress={() => setSelectedIndex(index)}
            style={styles.row}
          >
            {hasChoice && (
              <Icon
                name={index === selectedIndex ? 'check-circle' : 'circle'}
                color={index === selectedIndex ? 'primary' : 'outline'}
              />
            )}
            <Quotation
              text={sentence.text}
              isHighlighted={findHighlight(highlights, sentence) !== undefined}
            />
          </Touchable>
        ))}
      </ListGroup>
    </Sheet>
  );
}

function findHighlight(highlights: Highlight[], sentence: TextRange): Highlight | undefined {
  return highlights.find(
    ({ blockIndex, startOffset, endOffset }) =>
      blockIndex === sentence.blockIndex &&
      startOffset < sentence.endOffset &&
      endOffset > sentence.startOffset,
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
});
