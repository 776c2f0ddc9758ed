import { speak, stop } from 'expo-speech';
import { Platform } from 'react-native';

import type { Speech } from '@/types/device';

export const speech: Speech = {
  speakText: (text, { rate, language }) =>
    new Promise((resolve, reject) => {
      speak(text, {
        rate,
        // Android passes the whole tag to `Locale(language)`, which accepts no region.
        language: Platform.OS === 'android' ? language?.split('-')[0] : (language ?? undefined),
        // iOS then manages the audio session itself, including ducking and interruptions.
        useApplicationAudioSession: false,
        onDone: () => resolve('finished'),
        onStopped: () => resolve('stopped'),
        onError: reject,
      });
    }),
  stopSpeaking: stop,
};
