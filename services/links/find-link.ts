import { LinkifyIt } from 'linkify-it';

import { type Link, parseLink } from './parse-link';

const BARE_ADDRESS_PATTERN = /^[^\s/:@.]+(\.[^\s/:@.]+)+(:\d+)?([/?#]\S*)?$/;

const linkify = new LinkifyIt({ fuzzyEmail: false, urlAuth: true });

/** Returns the first http(s) link in `text`. */
export function findLink(text: string): Link | null {
  // A URL on its own is taken whole: it may end in punctuation that prose would not.
  const wholeLink = /\s/.test(text.trim()) ? null : parseLink(text);
  if (wholeLink) return wholeLink;

  for (const match of linkify.match(text) ?? []) {
    const link = parseLink(match.raw);
    if (link) return link;
  }
  return null;
}

/** As `findLink`, but also accepts an address without a scheme, such as `example.net`. */
export function findTypedLink(text: string): Link | null {
  const address = text.trim();
  return BARE_ADDRESS_PATTERN.test(address) ? parseLink(`https://${address}`) : findLink(text);
}
