import { useEffect, useState } from 'react';

import { findNextSentence, findPreviousParagraph } from '@/services/reader/sentences';
import type { ArticleContent, TextRange } from '@/types/article';

import { useSettingsStore } from './stores/settings-store';
import { showSnackbar } from './stores/snackbar-store';
import { useServices } from './use-services';

const SPEECH_FAILED_MESSAGE = 'This couldn’t be read aloud. Check your phone’s speech settings.';

export type Listening = ReturnType<typeof useListening>;

/** Speaks one sentence at a time. Android cannot pause, so resuming repeats the current one. */
export function useListening({ blocks, language }: Pick<ArticleContent, 'blocks' | 'language'>) {
  const { speech, logError } = useServices().device;
  const rate = useSettingsStore((settings) => settings.speechRate);
  const [sentence, setSentence] = useState<TextRange | null>(null);
  const [isPaused, setIsPaused] = useState(false);

  useEffect(() => {
    if (!sentence || isPaused) return;
    let isSpeaking = true;

    async function speakSentence({ text, blockIndex, endOffset }: TextRange): Promise<void> {
      const outcome = await speech.speakText(text, { rate, language });
      if (!isSpeaking) return;
      isSpeaking = false;
      // The system stopped it, as for a phone call.
      if (outcome === 'stopped') setIsPaused(true);
      else setSentence(findNextSentence(blocks, blockIndex, endOffset));
    }

    speakSentence(sentence).catch((error: unknown) => {
      logError(error);
      if (!isSpeaking) return;
      setIsPaused(true);
      showSnackbar({ message: SPEECH_FAILED_MESSAGE });
    });
    return () => {
      if (isSpeaking) speech.stopSpeaking().catch(logError);
      isSpeaking = false;
    };
  }, [speech, logError, blocks, language, rate, sentence, isPaused]);

  function startListening(blockIndex: number): void {
    const firstSentence =
      findNextSentence(blocks, blockIndex) ?? findPreviousParagraph(blocks, blockIndex);
    if (!firstSentence) showSnackbar({ message: 'There is no text here to read aloud.' });
    setSentence(firstSentence);
    setIsPaused(false);
  }

  const blockIndex = sentence?.blockIndex ?? 0;
  return {
    /** Null unless the user is listening, or has paused. */
    sentence,
    isPaused,
    startListening,
    stopListening: () => setSentence(null),
    togglePause: () => setIsPaused(!isPaused),
    skipForward: () => setSentence(findNextSentence(blocks, blockIndex + 1)),
    skipBack: () =>
      setSentence(findPreviousParagraph(blocks, blockIndex) ?? findNextSentence(blocks, 0)),
  };
}
