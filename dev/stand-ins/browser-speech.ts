import type { Speech } from '@/types/device';

const CHARACTER_DURATION_MS = 60;

/** Takes as long as speech would, silently: a browser's voices may be missing or remote. */
export function createBrowserSpeech(): Speech {
  let stopUtterance: (() => void) | null = null;
  return {
    speakText: (text, { rate }) =>
      new Promise((resolve) => {
        setTimeout(() => resolve('finished'), (text.length * CHARACTER_DURATION_MS) / rate);
        stopUtterance = () => resolve('stopped');
      }),
    stopSpeaking: async () => stopUtterance?.(),
  };
}
