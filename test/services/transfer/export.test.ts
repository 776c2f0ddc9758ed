import { createTransferApp } from '@/test/support/create-transfer-app';

const URL = 'https://example.com/a';

describe('exportLibrary', () => {
  it('writes every entity to JSON, without device values', async () => {
    const app = createTransferApp();
    const bucket = await app.services.buckets.createBucket({ name: 'Work' });
    const id = await app.saveLink({ bucketId: bucket.id, tagNames: ['one'] });
    await app.saveContent(id, 'An article');
    await app.openAppAt('2027-03-02T10:00');

    expect(JSON.parse(await app.exportText())).toMatchObject({
      schemaVersion: 1,
      settings: { digestTime: '09:00' },
      buckets: [{ name: 'Work' }],
      tags: [{ name: 'one' }],
      items: [
        {
          id,
          notificationId: null,
          preview: { state: 'ready', imageUri: '' },
          readableText: { wordCount: 2, blocks: [{ type: 'paragraph', text: 'An article' }] },
          highlights: [{ text: 'An article' }],
        },
      ],
      digestRuns: [{ itemIds: [] }, { itemIds: [id] }],
    });
  });

  it.each(['json', 'csv', 'html'] as const)('leaves deleted items out of %s', async (format) => {
    const app = createTransferApp();
    await app.services.items.deleteItems([await app.saveLink({ url: URL })]);

    expect(await app.exportText(format)).not.toContain(URL);
  });

  it('writes RFC 4180 CSV with a BOM', async () => {
    const app = createTransferApp();
    await app.saveLink({ url: URL, title: 'Say "hi"', note: 'a\nb', tagNames: ['x', 'y'] });

    expect(await app.exportText('csv')).toBe(
      '\uFEFFurl,title,note,bucket,tags,status,createdAt,dueAt\r\n' +
        `${URL},"Say ""hi""","a\nb",,"x,y",active,2027-03-01T12:00:00.000Z,2027-03-02T09:00:00.000Z\r\n`,
    );
  });

  it.each(['=1+1', '+1', '-1', '@A1', '=1\n+2'])('escapes the formula %j in CSV', async (note) => {
    const app = createTransferApp();
    await app.saveLink({ note });

    expect(await app.exportText('csv')).toContain(`,"'${note}",`);
  });

  it('escapes all text in bookmark HTML', async () => {
    const app = createTransferApp();
    const text = '"><script>';
    const { id: bucketId } = await app.services.buckets.createBucket({ name: text });
    await app.saveLink({
      url: `${URL}${text}`,
      title: text,
      note: text,
      tagNames: [text],
      bucketId,
    });

    const html = await app.exportText('html');

    expect(html).not.toContain('<script>');
    expect(html.match(/&quot;&gt;&lt;script&gt;/g)).toHaveLength(5);
  });

  it('writes a snapshot that a save during the export does not enter', async () => {
    const app = createTransferApp();
    await app.saveLinks(60);
    let saving: Promise<string> | undefined;

    const { fileName } = await app.services.transfer.exportLibrary('json', {
      onProgress: () => void (saving ??= app.saveLink({ tagNames: ['late'] })),
    });
    await saving;

    const text = Buffer.from(await app.fileStorage.readFile('exports', fileName)).toString();
    expect(JSON.parse(text)).toMatchObject({ tags: [], items: { length: 60 } });
  });

  it('reports progress after each batch', async () => {
    const app = createTransferApp();
    await app.saveLinks(60);
    const onProgress = jest.fn();

    await app.services.transfer.exportLibrary('json', { onProgress });

    expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
  });

  it('keeps only the latest export', async () => {
    const app = createTransferApp();

    await app.exportText('json');
    await app.exportText('csv');

    expect(app.fileStorage.listFileNames('exports')).toEqual(['morrowmark-2027-03-01.csv']);
  });

  it('removes the partial file when the disk is full', async () => {
    const app = createTransferApp();
    await app.saveLink();
    const { appendText } = app.fileStorage;
    jest
      .spyOn(app.fileStorage, 'appendText')
      .mockImplementationOnce(appendText)
      .mockRejectedValue(new Error('ENOSPC'));

    await expect(app.exportText()).rejects.toThrow('ENOSPC');

    expect(app.fileStorage.listFileNames('exports')).toEqual([]);
  });
});

describe('getStorageByteCount', () => {
  it('adds the stored files to the database', async () => {
    const app = createTransferApp();
    await app.saveLink();
    await app.fileStorage.writeFile('images', 'a.jpg', new Uint8Array(1000));

    const byteCount = await app.services.transfer.getStorageByteCount();

    expect(byteCount).toBe(app.connection.exportBytes().length + 1000);
  });
});
