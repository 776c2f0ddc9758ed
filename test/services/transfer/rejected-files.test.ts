import { strToU8, zipSync } from 'fflate';

import { createFakeFile } from '@/test/fakes/fake-file-transfer';
import {
  buildBackup,
  buildBackupItem,
  createTransferApp,
} from '@/test/support/create-transfer-app';

const CSV = 'url,title,tags\nhttps://example.com/a,A,x\n';
const ARCHIVE = zipSync({ 'links.csv': strToU8(CSV) });

function buildDamagedBackup(fields: Record<string, unknown>): string {
  return buildBackup({ items: [buildBackupItem(), buildBackupItem({ id: 'item-2', ...fields })] });
}

/** Returns a copy of a one-file archive whose directory declares `byteCount` unzipped bytes. */
function setDeclaredSize(archive: Uint8Array, byteCount: number): Uint8Array {
  const bytes = Buffer.from(archive);
  bytes.writeUInt32LE(byteCount, bytes.lastIndexOf('PK\x01\x02', undefined, 'latin1') + 24);
  return new Uint8Array(bytes);
}

describe('a rejected file', () => {
  it.each<[string, string | Uint8Array, string]>([
    ['is empty', '', 'is empty'],
    ['is blank', '\uFEFF \n', 'is empty'],
    ['has only a header', 'url,title\n', 'No web links'],
    ['is prose', 'Dear diary', 'No web links'],
    ['is a web page', '<html><ul><li><a href="https://example.com/">A</a></ul>', 'No web links'],
    ['is an image', new Uint8Array([137, 80, 78, 71, 13, 10, 26, 10, 0, 0, 0]), 'kind of file'],
    ['is Latin-1', new Uint8Array(Buffer.from(CSV.replace('A', 'é'), 'latin1')), 'UTF-8'],
    ['has no URL column', 'Lien,Titre,Date\nhttps://example.com/a,A,2020\n', 'named “URL”'],
    ['holds passwords', 'url,password\nhttps://example.com/a,x\n', 'passwords'],
    ['is a CSV cut inside a quote', `${CSV}https://example.com/b,"B`, 'Row 3 has a quotation'],
    ['is a CSV cut inside a row', `${CSV}https://example.com/b`, 'stops partway'],
    ['is cut HTML', '<DL><p><DT><A HREF="https://example.com/a">A</A>', 'stops partway'],
    ['is cut Pinboard JSON', '[{"href":"https://example.com/a"},', 'stops partway'],
    ['is a cut zip', ARCHIVE.slice(0, -30), 'zip file is incomplete'],
    ['is a zip without links', zipSync({ 'a.txt': strToU8('Hello') }), 'holds no CSV'],
    ['is a workbook', zipSync({ 'xl/workbook.xml': strToU8('<a/>') }), 'Excel workbook'],
    ['is a cut backup', buildBackup().slice(0, -5), 'stops partway'],
    ['is malformed JSON', buildBackup().replace('"items":', '"items"'), 'isn’t valid JSON'],
    ['has text before its JSON', '// Mine\n[{"href": "https://example.com/"}]', 'isn’t valid JSON'],
    ['has text after its JSON', `${buildBackup()}{}`, 'isn’t valid JSON'],
    ['is another app’s JSON', '{"roots":{}}', 'isn’t a Morrowmark backup'],
    ['is from a newer version', '{"schemaVersion":2,"links":[]}', 'newer Morrowmark'],
    ['has no items', buildBackup({ items: undefined }), '“items” is missing'],
    ['has an invalid setting', buildBackup({ settings: { digestMax: 0 } }), 'settings.digestMax'],
    ['has an invalid date', buildDamagedBackup({ updatedAt: 'May' }), '“updatedAt” of link 2'],
    ['has a path as an id', buildDamagedBackup({ id: '../../a' }), '“id” of link 2'],
  ])('changes nothing and says why if it %s', async (_problem, content, expectedMessage) => {
    const app = createTransferApp();
    await app.saveLink();
    const tablesBefore = await app.dumpTables();

    await expect(app.importContent(content)).rejects.toMatchObject({
      name: 'UserError',
      message: expect.stringContaining(expectedMessage),
    });

    expect(await app.dumpTables()).toEqual(tablesBefore);
  });

  it.each([
    [CSV, 100_000_001, 'larger than 100 MB'],
    [buildBackup(), 500_000_001, 'larger than 500 MB'],
  ])(
    'is not read past its start if it is over the limit (%#)',
    async (text, byteCount, message) => {
      const file = { ...createFakeFile(text), byteCount };
      const readBytes = jest.spyOn(file, 'readBytes');

      await expect(createTransferApp().services.transfer.importFile(file)).rejects.toThrow(message);

      expect(readBytes.mock.calls).toEqual([[0, 16_384]]);
    },
  );

  it.each([
    ['states', 100_000_001],
    ['understates', 10],
  ])('is refused if it unzips to over the limit and %s its size', async (_claim, byteCount) => {
    const archive = setDeclaredSize(createOversizedArchive(), byteCount);

    await expect(createTransferApp().importContent(archive)).rejects.toThrow(
      'Once unzipped, this file is larger than 100 MB',
    );
  });

  it('is closed', async () => {
    const file = createFakeFile('');
    const close = jest.spyOn(file, 'close');

    await expect(createTransferApp().services.transfer.importFile(file)).rejects.toThrow('empty');

    expect(close).toHaveBeenCalledTimes(1);
  });
});

let oversizedArchive: Uint8Array | undefined;

function createOversizedArchive(): Uint8Array {
  return (oversizedArchive ??= zipSync({ 'links.csv': new Uint8Array(100_000_001) }, { level: 1 }));
}
