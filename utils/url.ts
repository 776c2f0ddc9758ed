const SCHEME_PATTERN = /^https?:\/\/(www\.)?/i;

/** Returns the host as people read it, without `www.`. */
export function getDisplayHost(url: string): string {
  return new URL(url).hostname.replace(/^www\./, '');
}

/** Returns `url` without its scheme, `www.` and trailing slash. */
export function getDisplayUrl(url: string): string {
  return decodeEscapes(url).replace(SCHEME_PATTERN, '').replace(/\/$/, '');
}

/** Keeps both spellings of escaped text, so that a word and a pasted URL each find the link. */
export function getSearchableUrl(url: string): string {
  return url.includes('%') ? `${url} ${decodeEscapes(url)}` : url;
}

function decodeEscapes(url: string): string {
  try {
    return decodeURI(url);
  } catch {
    // Escapes in a legacy charset are valid in a URL but are not UTF-8.
    return url;
  }
}
