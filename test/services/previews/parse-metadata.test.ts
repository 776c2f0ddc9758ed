import { isInterstitialPage } from '@/services/previews/interstitial-page';
import { parseMetadata } from '@/services/previews/parse-metadata';
import { buildMetaTag, buildPage, buildResponse } from '@/test/support/build-page';

const parsePage = (html: string) => parseMetadata(buildResponse(html));

describe('parseMetadata', () => {
  it('prefers Open Graph, wherever it stands in the head', async () => {
    const head = [
      '<meta name="twitter:title" content="Twitter">',
      buildMetaTag('og:title', 'Fish &amp; chips'),
      buildMetaTag('og:site_name', 'Crumb'),
      buildMetaTag('og:description', ' Crisp\n batter '),
      buildMetaTag('og:image', '//cdn.example.com/fish.jpg'),
    ].join('');

    expect(await parsePage(buildPage({ head }))).toEqual({
      title: 'Fish & chips',
      siteName: 'Crumb',
      description: 'Crisp batter',
      imageUrl: 'https://cdn.example.com/fish.jpg',
    });
  });

  it('prefers a Twitter card to the title element', async () => {
    const head = '<meta name="twitter:title" content="Twitter">';

    expect((await parsePage(buildPage({ head }))).title).toBe('Twitter');
  });

  it('finds tags far into the body', async () => {
    const body = `<script>${'x'.repeat(700_000)}</script>${buildMetaTag('og:title', 'Late')}`;

    expect((await parsePage(buildPage({ body }))).title).toBe('Late');
  });

  it('does not take the title of an SVG icon', async () => {
    expect((await parsePage('<body><svg><title>Menu</title></svg></body>')).title).toBe('');
  });

  it('shortens a title to 300 characters', async () => {
    expect((await parsePage(buildPage({ title: 'a'.repeat(400) }))).title).toHaveLength(300);
  });

  it.each(['file:///etc/hosts', 'data:image/png;base64,AA', 'javascript:void(0)', 'http://'])(
    'rejects the image URL %s',
    async (url) => {
      const head = buildMetaTag('og:image', url);

      expect((await parsePage(buildPage({ head }))).imageUrl).toBeNull();
    },
  );

  it('decodes the charset of the Content-Type header', async () => {
    const bytes = Buffer.from('<title>Crème</title>', 'latin1');

    const metadata = await parseMetadata(buildResponse(bytes, 'text/html; charset="ISO-8859-1"'));

    expect(metadata.title).toBe('Crème');
  });

  it('decodes the charset of a meta tag', async () => {
    const html = '<meta charset="shift_jis"><title>\x93\xFA\x96\x7B</title>';

    expect((await parseMetadata(buildResponse(Buffer.from(html, 'latin1')))).title).toBe('日本');
  });

  it('decodes a character that straddles two chunks', async () => {
    expect((await parsePage(`${' '.repeat(4088)}<title>日本</title>`)).title).toBe('日本');
  });
});

describe('isInterstitialPage', () => {
  it.each([
    ['https://example.com/', 'Attention Required! | Cloudflare', true],
    ['https://example.com/', 'Before you continue to YouTube', true],
    ['https://consent.example.com/', 'Bevor Sie fortfahren', true],
    ['https://example.com/', 'Access denied: a history of paywalls', false],
    ['https://example.com/', 'Just a moment in the life of a bee', false],
  ])('for %s titled "%s" is %s', (url, title, expected) => {
    expect(isInterstitialPage(url, title)).toBe(expected);
  });
});
