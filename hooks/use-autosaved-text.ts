import { useEffect, useEffectEvent, useState } from 'react';

import { getUserMessage } from '@/utils/user-error';

import { SAVE_FAILED_MESSAGE } from './run-action';
import { showSnackbar } from './stores/snackbar-store';
import { useBackgroundEffect } from './use-app-visibility';

const AUTOSAVE_DELAY_MS = 600;

/**
 * Returns the props of a text field that saves after a pause, on blur, on backgrounding and on
 * unmount. From the first focus the field shows the user's text, whatever is stored meanwhile.
 */
export function useAutosavedText(storedText: string, saveText: (text: string) => Promise<unknown>) {
  const [draft, setDraft] = useState<{ text: string; isSaved: boolean } | null>(null);
  const [isFocused, setIsFocused] = useState(false);

  async function saveWithRetry(text: string): Promise<void> {
    try {
      await saveText(text);
      setDraft((current) => (current?.text === text ? { text, isSaved: true } : current));
    } catch (error) {
      // The retry holds the text, so it works after the screen has gone.
      showSnackbar({
        message: getUserMessage(error, SAVE_FAILED_MESSAGE),
        action: { label: 'Retry', onPress: () => void saveWithRetry(text) },
      });
    }
  }

  function flushDraft(): void {
    if (draft && !draft.isSaved) void saveWithRetry(draft.text);
  }
  const flushLatestDraft = useEffectEvent(flushDraft);

  useBackgroundEffect(flushDraft);
  useEffect(() => () => flushLatestDraft(), []);
  useEffect(() => {
    const timer = setTimeout(() => flushLatestDraft(), AUTOSAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [draft]);

  const text = draft && (isFocused || !draft.isSaved) ? draft.text : storedText;
  return {
    value: text,
    onChangeText: (nextText: string) => setDraft({ text: nextText, isSaved: false }),
    onFocus: () => {
      setIsFocused(true);
      setDraft({ text, isSaved: draft?.isSaved ?? true });
    },
    onBlur: () => {
      setIsFocused(false);
      flushDraft();
    },
  };
}
