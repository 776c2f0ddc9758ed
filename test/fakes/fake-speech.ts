import type { Speech } from '@/types/device';

export function createFakeSpeech() {
  const speech: Speech = { speakText: async () => 'finished', stopSpeaking: async () => undefined };
  return speech;
}
