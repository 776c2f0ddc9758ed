import { strToU8, zipSync } from 'fflate';

import { createTransferApp, importItems } from '@/test/support/create-transfer-app';

function buildBookmarks(entries: string): string {
  return `<!DOCTYPE NETSCAPE-Bookmark-file-1>\n<H1>Bookmarks</H1>\n<DL><p>${entries}</DL><p>`;
}

function buildFolder(name: string, entries: string, attributes = ''): string {
  return `<DT><H3 ${attributes}>${name}</H3>\n<DL><p>${entries}</DL><p>\n`;
}

const LINK = '<DT><A HREF="https://example.com/a">A</A>\n';

describe('bookmark HTML import', () => {
  it('reads the title, note, tags and date', async () => {
    const items = await importItems(
      buildBookmarks(`<DT><A HREF="https://example.com/?a=1&copy=2&amp;b=3" ADD_DATE="1600000000"
        TAGS="One,two">Fish &amp; chips</A>\n<DD>First line\r\nsecond line\n`),
    );

    expect(items).toMatchObject([
      {
        url: 'https://example.com/?a=1&copy=2&b=3',
        title: 'Fish & chips',
        note: 'First line\nsecond line',
        tagNames: ['one', 'two'],
        createdAt: '2020-09-13T12:26:40.000Z',
      },
    ]);
  });

  it('makes the innermost folder the bucket, also after a subfolder ends', async () => {
    const inner = buildFolder('Inner', LINK);
    const outer = buildFolder('Outer', `${inner}<DT><A HREF="https://example.com/b">B</A>`);

    const items = await importItems(buildBookmarks(outer));

    expect(items.map((item) => item.bucket?.name)).toEqual(['Inner', 'Outer']);
  });

  it.each([
    ['Bookmarks bar', ''],
    ['Other bookmarks', ''],
    ['Favorites bar', ''],
    ['Unsorted', ''],
    ['Lesezeichenleiste', 'PERSONAL_TOOLBAR_FOLDER="true"'],
  ])('makes no bucket of the folder “%s”', async (name, attributes) => {
    const items = await importItems(buildBookmarks(buildFolder(name, LINK, attributes)));

    expect(items).toMatchObject([{ bucket: null }]);
  });

  it('does not attach a folder’s description to a link', async () => {
    const folder = '<DT><H3>Work</H3>\n<DD>About the folder\n<DL><p></DL><p>';

    expect(await importItems(buildBookmarks(`${LINK}${folder}`))).toMatchObject([{ note: '' }]);
  });

  it('is recognized below a line of other text', async () => {
    expect(await importItems(`My links\n${buildBookmarks(LINK)}`)).toMatchObject([{ title: 'A' }]);
  });

  it('treats a link inside a note as text', async () => {
    const note = '<DD>See <a href="https://example.com/b">this</a> too';

    const items = await importItems(buildBookmarks(`${LINK}${note}`));

    expect(items).toMatchObject([{ note: 'See this too' }]);
  });

  it('archives the links under Pocket’s “Read Archive” heading', async () => {
    const items = await importItems(`<!DOCTYPE html><html><body>
      <h1>Unread</h1><ul><li><a href="https://example.com/a" time_added="1600000000">A</a></li></ul>
      <h1>Read Archive</h1>
      <ul><li><a href="https://example.com/b" time_added="1600000001">B</a></li></ul>
      </body></html>`);

    expect(items.map((item) => item.status)).toEqual(['active', 'archived']);
  });
});

describe('Pinboard JSON import', () => {
  it('reads the title, note, tags and date', async () => {
    const post = {
      href: 'https://example.com/a',
      description: 'A title',
      extended: 'A note',
      time: '2020-01-02T03:04:05Z',
      tags: 'one two',
    };

    expect(await importItems(JSON.stringify([post]))).toMatchObject([
      {
        title: 'A title',
        note: 'A note',
        tagNames: ['one', 'two'],
        createdAt: '2020-01-02T03:04:05.000Z',
      },
    ]);
  });

  it('uses the host for a post whose title is false', async () => {
    const items = await importItems('[{"href":"https://example.com/a","description":false}]');

    expect(items).toMatchObject([{ title: 'example.com' }]);
  });
});

describe('link list import', () => {
  it('finds every link of every line', async () => {
    const items = await importItems(
      'https://example.com/a\n\n- Read (https://example.com/b).\nhttps://example.com/c, https://example.com/d',
    );

    expect(items.map((item) => item.url.at(-1))).toEqual(['a', 'b', 'c', 'd']);
  });

  it('does not mistake URLs with commas for a table', async () => {
    const items = await importItems('https://example.com/@1,2,3\nhttps://example.com/@4,5,6');

    expect(items.map((item) => item.url.slice(-6))).toEqual(['@1,2,3', '@4,5,6']);
  });
});

describe('zip import', () => {
  it('reads every CSV part and ignores the other files', async () => {
    const archive = zipSync({
      'part_000000.csv': strToU8('title,url\nA,https://example.com/a\n'),
      'part_000001.csv': strToU8('title,url\nB,https://example.com/b\n'),
      'annotations/part_000000.json': strToU8('[{"url":"https://example.com/c"}]'),
      '__MACOSX/._part_000000.csv': new Uint8Array([0, 5, 22, 7, 0, 0]),
    });

    expect((await importItems(archive)).map((item) => item.title)).toEqual(['A', 'B']);
  });

  it('leaves out the passwords that Safari zips with its bookmarks', async () => {
    const archive = zipSync({
      'Bookmarks.html': strToU8(buildBookmarks(LINK)),
      'Passwords.csv': strToU8('Title,URL,Username,Password\nBank,https://bank.example/,me,x\n'),
    });

    expect((await importItems(archive)).map((item) => item.title)).toEqual(['A']);
  });

  it('writes no file for an entry, whatever its name', async () => {
    const app = createTransferApp();
    const writeFile = jest.spyOn(app.fileStorage, 'writeFile');

    await app.importContent(zipSync({ '../../a.csv': strToU8('url\nhttps://example.com/a\n') }));

    expect(writeFile).not.toHaveBeenCalled();
  });
});
