import { speak, type SpeechOptions, stop } from 'expo-speech';
import { Platform } from 'react-native';

import { speech } from '@/adapters/speech';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));

const OPTIONS = { rate: 1.5, language: 'pt-BR' };

function speakText(endUtterance: (options: SpeechOptions) => void) {
  jest.mocked(speak).mockImplementation((_, options = {}) => endUtterance(options));
  return speech.speakText('Olá', OPTIONS);
}

afterEach(() => jest.restoreAllMocks());

describe('speech', () => {
  it.each([
    ['ios', 'pt-BR'],
    ['android', 'pt'],
  ] as const)('on %s speaks in the language %s', async (platform, language) => {
    jest.replaceProperty(Platform, 'OS', platform);

    await speakText((options) => options.onDone?.());

    expect(speak).toHaveBeenCalledWith(
      'Olá',
      expect.objectContaining({ rate: 1.5, language, useApplicationAudioSession: false }),
    );
  });

  it.each([
    ['onDone', 'finished'],
    ['onStopped', 'stopped'],
  ] as const)('resolves after %s with "%s"', async (callbackName, outcome) => {
    expect(await speakText((options) => options[callbackName]?.())).toBe(outcome);
  });

  it('rejects if the engine reports an error', async () => {
    const utterance = speakText((options) => options.onError?.(new Error('No engine')));

    await expect(utterance).rejects.toThrow('No engine');
  });

  it('stops speaking', async () => {
    await speech.stopSpeaking();

    expect(stop).toHaveBeenCalledTimes(1);
  });
});
