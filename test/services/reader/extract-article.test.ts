import { articleBlocksSchema } from '@/services/reader/article-schema';
import { extractArticle } from '@/services/reader/extract-article';
import { buildPage, buildResponse, FILLER_HTML } from '@/test/support/build-page';

const extractPage = (html: string) => extractArticle(buildResponse(html));

/** Returns the blocks of `html`, placed between two paragraphs of an article. */
function getBlocks(html: string) {
  return extractPage(buildPage({ body: FILLER_HTML + html + FILLER_HTML }))?.blocks.slice(1, -1);
}

describe('blocks', () => {
  it('marks nested emphasis and resolves links', () => {
    expect(getBlocks('<p> We took <a href="../map">the <b>long</b>\n way</a> home. </p>')).toEqual([
      {
        type: 'paragraph',
        text: 'We took the long way home.',
        marks: [
          { type: 'link', url: 'https://example.com/map', start: 8, end: 20 },
          { type: 'bold', start: 12, end: 16 },
        ],
      },
    ]);
  });

  it('keeps only the text of a link that is not http(s)', () => {
    expect(getBlocks('<p>Please call <a href="tel:123">us</a> today.</p>')).toEqual([
      { type: 'paragraph', text: 'Please call us today.' },
    ]);
  });

  it('keeps escaped markup as text', () => {
    expect(getBlocks('<p>Use &lt;b&gt; sparingly.</p>')).toEqual([
      { type: 'paragraph', text: 'Use <b> sparingly.' },
    ]);
  });

  it('builds headings and quotes', () => {
    expect(getBlocks('<h2>Spring</h2><h4>March</h4><blockquote><p>Go.</p></blockquote>')).toEqual([
      { type: 'heading', level: 2, text: 'Spring' },
      { type: 'heading', level: 3, text: 'March' },
      { type: 'quote', text: 'Go.' },
    ]);
  });

  it('numbers and indents nested lists', () => {
    const html = '<ol start="3"><li><p>Mix</p><p>Well</p><ul><li>Salt</li></ul><li>Bake</ol>';

    expect(getBlocks(html)).toEqual([
      { type: 'listItem', marker: '3.', depth: 0, text: 'Mix' },
      { type: 'listItem', marker: '', depth: 0, text: 'Well' },
      { type: 'listItem', marker: '•', depth: 1, text: 'Salt' },
      { type: 'listItem', marker: '4.', depth: 0, text: 'Bake' },
    ]);
  });

  it('keeps the indentation and line breaks of code', () => {
    expect(getBlocks('<pre>\nif (a) {<br>  <span>run</span>();\n}\n</pre>')).toEqual([
      { type: 'code', text: 'if (a) {\n  run();\n}' },
    ]);
  });

  it('builds a table with a header and a spanning cell', () => {
    const html = '<table><tr><th>Day<th>Miles<tr><td>Mon<td>4<tr><td colspan="2">Rest</table>';

    expect(getBlocks(html)).toEqual([
      {
        type: 'table',
        hasHeader: true,
        rows: [
          ['Day', 'Miles'],
          ['Mon', '4'],
          ['Rest', ''],
        ],
      },
    ]);
  });

  it('keeps a blank line of code that is written as two line breaks', () => {
    expect(getBlocks('<pre><code>setUp();<br><br>run();</code></pre>')).toEqual([
      { type: 'code', text: 'setUp();\n\nrun();' },
    ]);
  });

  it('describes an icon in a table by its alternative text, or else keeps it', () => {
    const html = `<table><tr><th>Mon<th>Tue
      <tr><td><img src="/yes.png" alt="Yes"><td><img src="/no.png"></table>`;

    expect(getBlocks(html)).toMatchObject([
      {
        rows: [
          ['Mon', 'Tue'],
          ['Yes', { iconUrl: 'https://example.com/no.png' }],
        ],
      },
    ]);
  });

  it('keeps only the text of a link to a footnote', () => {
    expect(getBlocks('<p>It rained all week.<a href="#note-1">[1]</a></p>')).toEqual([
      { type: 'paragraph', text: 'It rained all week.[1]' },
    ]);
  });

  it('gives an image its caption, and drops a tracking pixel', () => {
    const html = `<figure><img src="/ridge.jpg" alt="A ridge"><figcaption>At dawn</figcaption></figure>
      <p><img src="/pixel.gif" width="1" height="1"></p>`;

    expect(getBlocks(html)).toEqual([
      {
        type: 'image',
        url: 'https://example.com/ridge.jpg',
        altText: 'A ridge',
        caption: 'At dawn',
      },
    ]);
  });

  it('satisfy the schema that an import checks', () => {
    const blocks = getBlocks('<h2>A</h2><ul><li><i>B</i></ul><pre>c</pre><img src="/d.png">');

    expect(articleBlocksSchema.parse(blocks)).toEqual(blocks);
  });

  it('are rejected by that schema if a URL is not http(s)', () => {
    const blocks = [{ type: 'image', url: 'file:///photo.jpg', altText: '', caption: '' }];

    expect(articleBlocksSchema.safeParse(blocks).success).toBe(false);
  });
});

describe('extractArticle', () => {
  it('reads the byline and the language', () => {
    const head = '<meta name="author" content="Ada Byrne">';

    const article = extractPage(buildPage({ head, htmlAttributes: 'lang="en-GB"' }));

    expect(article).toMatchObject({ byline: 'Ada Byrne', language: 'en-GB', direction: 'ltr' });
  });

  it('drops an opening heading that repeats the title', () => {
    const article = extractPage(buildPage({ body: `<h3>The same path</h3>${FILLER_HTML}` }));

    expect(article?.blocks).toMatchObject([{ type: 'paragraph' }]);
  });

  it('separates paragraphs in the plain text', () => {
    const article = extractPage(buildPage({ body: `<p>One</p><p>Two</p>${FILLER_HTML}` }));

    expect(article?.text).toMatch(/^One\n\nTwo\n\nThe path/);
  });

  it.each([
    ['html and body', `<!doctype html><title>T</title>${FILLER_HTML}`],
    ['body', `<html lang="en"><head><title>T</title></head>${FILLER_HTML}</html>`],
  ])('reads a page without %s elements', (_, html) => {
    expect(extractPage(html)?.wordCount).toBe(117);
  });

  it('detects right-to-left text that has no dir attribute', () => {
    const body = `<p>${'مشيت في الطريق نفسه كل صباح. '.repeat(20)}</p>`;

    expect(extractPage(buildPage({ body }))?.direction).toBe('rtl');
  });

  it('counts two Japanese characters as one word', () => {
    const body = `<p>${'毎朝同じ道を歩きます'.repeat(60)}</p>`;

    expect(extractPage(buildPage({ body }))?.wordCount).toBe(300);
  });

  it.each([
    ['an empty response', ''],
    ['the page of a song', buildPage({ head: '<meta property="og:type" content="music.song">' })],
    ['a page with a few words', buildPage({ body: '<p>Sign in to continue.</p>' })],
    ['a page with over 50,000 elements', buildPage({ body: '<i>word </i>'.repeat(50_001) })],
  ])('finds no article in %s', (_, html) => {
    expect(extractPage(html)).toBeNull();
  });
});
