import type { Speech, SpeechOptions } from '@/types/device';

/** An utterance lasts until the test finishes it or the app stops it. */
export function createFakeSpeech() {
  const utterances: ({ text: string } & SpeechOptions)[] = [];
  let endUtterance: ((outcome: 'finished' | 'stopped') => void) | null = null;

  function endSpeech(outcome: 'finished' | 'stopped'): void {
    endUtterance?.(outcome);
    endUtterance = null;
  }

  const speech: Speech = {
    speakText: (text, options) =>
      new Promise((resolve) => {
        utterances.push({ text, ...options });
        endUtterance = resolve;
      }),
    stopSpeaking: async () => endSpeech('stopped'),
  };

  return Object.assign(speech, {
    utterances,
    isSpeaking: () => endUtterance !== null,
    finishUtterance: () => endSpeech('finished'),
  });
}
