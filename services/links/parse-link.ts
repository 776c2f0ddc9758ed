import { MAX_URL_LENGTH } from '@/constants/limits';
import type { Item } from '@/types/item';
import { sanitizeText } from '@/utils/text';

export type Link = Pick<Item, 'url' | 'canonicalUrl' | 'duplicateKey'>;

const HTTP_URL_PATTERN = /^https?:\/\/[^\s/]/i;

const TRACKING_PARAMETER_PATTERN =
  /^(utm_.*|fbclid|gclid|gclsrc|dclid|gbraid|wbraid|msclkid|twclid|ttclid|yclid|li_fat_id)$/i;

/** Parameters that identify the sharer on these domains but may select content elsewhere. */
const SHARE_PARAMETERS = [
  { domains: ['youtube.com', 'youtu.be'], names: ['si', 'is'] },
  { domains: ['spotify.com'], names: ['si'] },
  { domains: ['x.com', 'twitter.com'], names: ['s', 't'] },
  { domains: ['instagram.com'], names: ['igsh', 'igshid'] },
  { domains: ['reddit.com'], names: ['share_id'] },
  { domains: ['tiktok.com'], names: ['_t', '_r'] },
];

/** Returns null unless `text` is one http(s) URL of at most `MAX_URL_LENGTH` characters. */
export function parseLink(text: string): Link | null {
  const url = sanitizeText(text).trim();
  if (url.length > MAX_URL_LENGTH || !HTTP_URL_PATTERN.test(url)) return null;
  const parsedUrl = parseUrl(url);
  if (!parsedUrl) return null;

  const { protocol, pathname } = parsedUrl;
  const host = parsedUrl.host.toLowerCase();
  const query = removeTrackingParameters(parsedUrl.search, host);
  return {
    url,
    canonicalUrl: `${protocol}//${host}${pathname}${query}`,
    duplicateKey: `${host.replace(/^www\./, '')}${pathname.replace(/\/$/, '')}${query}`,
  };
}

function parseUrl(url: string): URL | null {
  try {
    return new URL(url);
  } catch {
    return null;
  }
}

// Filters the raw query, because URLSearchParams re-encodes it and corrupts non-UTF-8 escapes.
function removeTrackingParameters(search: string, host: string): string {
  const shareParameters = SHARE_PARAMETERS.find(({ domains }) =>
    domains.some((domain) => `.${host}`.endsWith(`.${domain}`)),
  );
  const pairs = search
    .slice(1)
    .split('&')
    .filter((pair) => {
      const [name = ''] = pair.split('=');
      return (
        pair && !TRACKING_PARAMETER_PATTERN.test(name) && !shareParameters?.names.includes(name)
      );
    });
  return pairs.length > 0 ? `?${pairs.join('&')}` : '';
}
