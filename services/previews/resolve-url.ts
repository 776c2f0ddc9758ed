import { MAX_URL_LENGTH } from '@/constants/limits';

/** Resolves a page's `reference` against `baseUrl`. Returns null unless the result is http(s). */
export function resolveHttpUrl(reference: string | null | undefined, baseUrl: string) {
  if (!reference?.trim() || reference.length > MAX_URL_LENGTH) return null;
  try {
    const { href } = new URL(reference, baseUrl);
    return /^https?:/.test(href) && href.length <= MAX_URL_LENGTH ? href : null;
  } catch {
    return null;
  }
}
