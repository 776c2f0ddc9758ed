import { WORDS_PER_MINUTE } from '@/constants/limits';

export function getReadingMinutes(wordCount: number): number {
  return Math.max(1, Math.ceil(wordCount / WORDS_PER_MINUTE));
}
