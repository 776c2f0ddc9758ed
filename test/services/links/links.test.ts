import { URL as PhoneUrl } from 'whatwg-url-minimum';

import { findLink, findTypedLink } from '@/services/links/find-link';
import { parseLink } from '@/services/links/parse-link';

// The phone's URL class differs from Node's.
beforeAll(() => Object.assign(globalThis, { URL: PhoneUrl }));

describe('findLink', () => {
  it.each([
    ['Read this (https://a.example/x/y).', 'https://a.example/x/y'],
    ['see https://a.example/Venus_(planet) today', 'https://a.example/Venus_(planet)'],
    ['https://a.example/@1.5,-2.5/x=!3m1!', 'https://a.example/@1.5,-2.5/x=!3m1!'],
    ['First https://a.example/1 then https://a.example/2', 'https://a.example/1'],
    ['ftp://a.example/f or https://a.example/g', 'https://a.example/g'],
    ['記事 https://a.example/東京 です', 'https://a.example/東京'],
  ])('finds the link in %j', (text, expectedUrl) => {
    expect(findLink(text)?.url).toBe(expectedUrl);
  });

  it.each([
    '',
    'file:///etc/hosts',
    'javascript:alert(1)',
    'me@a.example',
    'report.pdf',
    'https://',
  ])('finds no link in %j', (text) => {
    expect(findLink(text)).toBeNull();
  });
});

describe('findTypedLink', () => {
  it('adds https to an address without a scheme', () => {
    expect(findTypedLink(' example.net/a?b=1 ')?.url).toBe('https://example.net/a?b=1');
  });

  it('does not treat an email address as a link', () => {
    expect(findTypedLink('me@example.net')).toBeNull();
  });
});

describe('parseLink', () => {
  it.each([
    ['https://A.Example/Path?utm_id=1&x=2&fbclid=3#part', 'https://a.example/Path?x=2'],
    ['https://a.example/?q=%E9+x&gclid=1', 'https://a.example/?q=%E9+x'],
    ['https://m.youtube.com/watch?v=1&si=2', 'https://m.youtube.com/watch?v=1'],
    ['https://www.tiktok.com/v/1?_t=2&_r=1', 'https://www.tiktok.com/v/1'],
    ['https://box.com/?s=term', 'https://box.com/?s=term'],
  ])('canonicalizes %s', (url, expectedUrl) => {
    expect(parseLink(url)?.canonicalUrl).toBe(expectedUrl);
  });

  it('keeps the URL as it was shared', () => {
    expect(parseLink('https://A.example/?utm_id=1#b')?.url).toBe('https://A.example/?utm_id=1#b');
  });

  it('leaves the scheme, www and a trailing slash out of duplicateKey', () => {
    expect(parseLink('http://www.a.example/page/?x=1')?.duplicateKey).toBe('a.example/page?x=1');
  });

  it('rejects a URL over the length limit', () => {
    expect(parseLink(`https://a.example/${'x'.repeat(8192)}`)).toBeNull();
  });
});
