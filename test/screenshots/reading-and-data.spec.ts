import { chooseFile } from '../e2e/support/actions';
import { captureScene, fillField, type Step } from './scene';
import { blockDatabase, ESSAY, shareLink } from './steps';

const OPEN_UNREACHABLE_LINK = [shareLink('https://unreachable.example/a'), 'Open app', 'Read'];
const BOOKMARKS =
  'url,title\nhttps://a.example/,One\nhttps://b.example/,Two\nftp://c.example/,Three';

function importFile(content: string): Step {
  return (page) => chooseFile(page, Buffer.from(content));
}

captureScene('reader', [ESSAY, 'Read']);
captureScene('reader-table', [/^A weeknight/, 'Read']);
captureScene('reader-listen', [ESSAY, 'Read', 'Listen', 'Pause']);
captureScene('reader-text-size', [ESSAY, 'Read', 'Text size']);
captureScene('reader-sentence', [
  ESSAY,
  'Read',
  (page) => page.getByText('Repetition turned out').first().click({ delay: 800 }),
]);
captureScene('reader-offline', OPEN_UNREACHABLE_LINK, { isOnline: false });
captureScene('reader-failed', OPEN_UNREACHABLE_LINK);
captureScene('reader-not-article', [/^Linen and oak/, 'Read']);

captureScene('export', ['Settings', 'Export']);
captureScene('import', [], { route: '/import' });
captureScene('import-progress', [blockDatabase, 'Settings', 'Import', importFile(BOOKMARKS)]);
captureScene('import-result', [importFile(BOOKMARKS)], { route: '/import' });
captureScene('import-rejected', [importFile('{"schemaVersion": 1, "it')], { route: '/import' });
captureScene('delete-all', [
  'Settings',
  /^Delete all data/,
  fillField('Type DELETE to confirm', 'DELETE'),
]);
