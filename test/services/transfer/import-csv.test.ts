import { createTransferApp, importItems } from '@/test/support/create-transfer-app';

const POCKET_CSV = `title,url,time_added,tags,status
Crème,https://example.com/a,1600000000,food|french,unread
Second,https://example.com/b,1600000100,,archive
`;

describe('CSV import', () => {
  it('reads Pocket’s columns', async () => {
    expect(await importItems(POCKET_CSV)).toMatchObject([
      { title: 'Crème', tagNames: ['food', 'french'], createdAt: '2020-09-13T12:26:40.000Z' },
      { url: 'https://example.com/b', status: 'archived' },
    ]);
  });

  it('reads Instapaper’s folders as buckets or statuses', async () => {
    const items = await importItems(`URL,Title,Selection,Folder,Timestamp,Tags
https://example.com/a,A,A quote,AI/ML,1600000000,"[""one"",""two""]"
https://example.com/b,B,,Archive,1600000001,[]
https://example.com/c,C,,Starred,1600000002,[]
`);

    expect(items).toMatchObject([
      { bucket: { name: 'AI/ML' }, note: 'A quote', tagNames: ['one', 'two'] },
      { bucket: null, status: 'archived', tagNames: [] },
      { bucket: null, status: 'active' },
    ]);
  });

  it('takes the innermost folder of a Raindrop path', async () => {
    const items = await importItems(`title,note,excerpt,url,folder,tags,created
A,"two\r\nlines",Page text,https://example.com/a,Home / Kitchen,"x, y",2023-09-01T12:00:00.000Z
`);

    expect(items).toMatchObject([
      { bucket: { name: 'Kitchen' }, note: 'two\nlines', tagNames: ['x', 'y'] },
    ]);
  });

  it('reads Readwise’s Python list of tags', async () => {
    const items = await importItems(`Title,URL,Document tags,Location
A,https://example.com/a,"[""it's"", 'salt, pepper']",archive
`);

    expect(items).toMatchObject([{ tagNames: ["it's", 'salt, pepper'], status: 'archived' }]);
  });

  it('reads a list of tags whose quotes a word processor has curled', async () => {
    const items = await importItems('url,tags\nhttps://example.com/a,"[‘it’s’, “a, b”]"\n');

    expect(items).toMatchObject([{ tagNames: ['it’s', 'a, b'] }]);
  });

  it.each<[string, string | Uint8Array]>([
    ['an upper-case header', POCKET_CSV.replace(/^.*/, 'TITLE, URL ,Time Added,Tags,Status')],
    ['reversed columns', POCKET_CSV.replace(/.+/g, (row) => row.split(',').reverse().join(','))],
    ['semicolons', POCKET_CSV.replaceAll(',', ';')],
    ['tabs', POCKET_CSV.replaceAll(',', '\t')],
    ['a BOM', `\uFEFF${POCKET_CSV}`],
    ['CRLF line endings', POCKET_CSV.replaceAll('\n', '\r\n')],
    ['CR line endings', POCKET_CSV.replaceAll('\n', '\r')],
    ['mixed line endings', POCKET_CSV.replace('\n', '\r\n')],
    ['no final line ending', POCKET_CSV.trimEnd()],
    ['blank rows', POCKET_CSV.replaceAll('\n', '\n\n,,,,\n')],
    ['a title above the header', `My "best" links, 2020\n\n${POCKET_CSV}`],
    ['a link above the header', `Source,https://pocket.example/\n${POCKET_CSV}`],
    ['a code fence', `\`\`\`csv\n${POCKET_CSV}\`\`\``],
    ['a repeated header', POCKET_CSV.replace('Second', 'title,url,time_added,tags,status\nSecond')],
    ['UTF-16', new Uint8Array(Buffer.from(`\uFEFF${POCKET_CSV}`, 'utf16le'))],
  ])('gives the same items for a file with %s', async (_change, content) => {
    expect(await importItems(content)).toEqual(await importItems(POCKET_CSV));
  });

  it('keeps the commas of URLs in a file with one column', async () => {
    const items = await importItems('URL\nhttps://example.com/@1,2,3\n');

    expect(items).toMatchObject([{ url: 'https://example.com/@1,2,3' }]);
  });

  it('reads quoted cells and multi-byte text across chunk boundaries', async () => {
    const note = `${'é🍞'.repeat(300)}\n"quoted"`;
    const cell = `"${note.replaceAll('"', '""')}"`;
    const rows = Array.from({ length: 900 }, (_, index) => `https://example.com/${index},${cell}`);

    const items = await importItems(['url,note', ...rows].join('\r\n'));

    expect(items.map((item) => item.note)).toEqual(rows.map(() => note));
  });

  it('skips a row whose unquoted separator shifts its cells, and names it', async () => {
    const content = 'url,title,tags\nhttps://example.com/a,A,x\nhttps://example.com/b,B, too,x\n';

    const { skipped } = await createTransferApp().importContent(content);

    expect(skipped).toEqual([
      { reason: 'extraCells', count: 1, examples: ['Row 3: https://example.com/b, B, too, x'] },
    ]);
  });
});
