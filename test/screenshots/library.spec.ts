import { test } from '../e2e/support/preview-test';
import { captureScene, fillField } from './scene';
import {
  blockDatabase,
  breakDatabase,
  ESSAY,
  LAMP,
  longPress,
  saveLongContent,
  shareLink,
} from './steps';

const EMPTY = { library: 'empty' } as const;
const OFFLINE = { isOnline: false };
const SHARE_LISBON = shareLink('https://wayfare.example/lisbon-three-days');

captureScene('active', []);
captureScene('active-empty', [], EMPTY);
captureScene('active-snoozed', [/^Snoozed/]);
captureScene('active-sort', [/^Sort by/]);
captureScene('active-long-content', [saveLongContent]);
captureScene('active-selection', [longPress(ESSAY), LAMP]);
captureScene('selection-remind', [longPress(ESSAY), LAMP, 'Remind']);
captureScene('list-loading', [blockDatabase, 'Archive']);

captureScene('capture', [SHARE_LISBON, '📚 Reading', '#essay']);
captureScene('capture-first-link', [SHARE_LISBON], { ...EMPTY, ...OFFLINE });
captureScene('capture-over-limit', [SHARE_LISBON, fillField('Title', 'Too long '.repeat(35))]);
captureScene('capture-new-tag', [SHARE_LISBON, 'New tag', fillField('Tag name', 'tr')]);
captureScene('capture-date-time', [SHARE_LISBON, 'Date & time']);
captureScene('capture-discard', [SHARE_LISBON, fillField('Note', 'For May'), 'Close']);
captureScene('capture-duplicate', [SHARE_LISBON, 'Save']);
captureScene('capture-no-link', [shareLink('hello')]);
captureScene('capture-add', ['Add a link', fillField('Link', 'hello'), 'Continue']);
captureScene('capture-saved', [SHARE_LISBON, 'Save'], EMPTY);
captureScene('capture-permission', [SHARE_LISBON, 'Save'], { ...EMPTY, permission: 'unasked' });

captureScene('item', [ESSAY]);
captureScene('item-denied', [LAMP], { permission: 'denied' });
captureScene('item-long-content', [saveLongContent, /^A very long title/], OFFLINE);
captureScene('item-reminder', [LAMP, /^Reminder/]);
captureScene('item-snooze', [LAMP, 'Snooze']);
captureScene('item-bucket', [LAMP, /^Bucket/]);
captureScene('item-tags', [ESSAY, /^Tags,/]);
captureScene('item-delete', [LAMP, 'Delete']);
captureScene('item-undo', [LAMP, 'Complete']);
captureScene('item-missing', [], { route: '/item/missing' });

captureScene('buckets', ['Buckets']);
captureScene('buckets-empty', ['Buckets'], EMPTY);
captureScene('bucket-list', ['Buckets', /^Lisbon/]);
captureScene('bucket-edit', ['Buckets', 'Edit Gifts']);
captureScene('bucket-delete', ['Buckets', 'Edit Gifts', 'Delete']);
captureScene('tags', ['Tags']);
captureScene('tags-empty', ['Tags'], EMPTY);
captureScene('tag-edit', ['Tags', 'Edit travel']);
captureScene('archive', ['Archive']);
captureScene('archive-empty', ['Archive'], EMPTY);
captureScene('deleted', ['Archive', /^Recently deleted/]);

captureScene('search-start', ['Search']);
captureScene('search', ['Search', fillField('Search everything', 'slow')]);
captureScene('search-no-matches', ['Search', fillField('Search everything', 'zebra')]);

test.describe(() => {
  test.use({ expectedConsolePattern: /Injected failure/ });
  captureScene('list-error', [breakDatabase, 'Archive']);
});

// Any file that is not a database fails to open.
captureScene('library-failed', [], { isInstalled: true, databaseUrl: '/bundle.js' });
