import { captureScene } from './scene';
import { moveClockTo, scrollTo } from './steps';

const EMPTY = { library: 'empty' } as const;
const DIGEST = /^Digest/;
const REVIEW = /^Weekly review/;

captureScene('digest', [DIGEST]);
captureScene('digest-handled', [DIGEST, /^Done: /, scrollTo('Handled')]);
captureScene('digest-all-handled', [DIGEST, /^Done: Three/, /^Done: Why/, /^Skip: The quiet/]);
captureScene('digest-back-now', [DIGEST, moveClockTo('2027-01-15T18:05')]);
captureScene('digest-empty', [DIGEST], EMPTY);
captureScene('digest-off', ['Settings', 'Daily digest', 'Back', DIGEST]);

captureScene('review', [DIGEST, REVIEW]);
captureScene('review-finished', [DIGEST, REVIEW, 'Keep', scrollTo('2 of 2'), 'Archive']);
captureScene('review-empty', [DIGEST, REVIEW], EMPTY);

captureScene('settings', ['Settings']);
captureScene('settings-denied', ['Settings'], { permission: 'denied' });
captureScene('settings-end', ['Settings', scrollTo('Licences')]);
captureScene('settings-time', ['Settings', /^Time/]);
captureScene('settings-maximum', ['Settings', /^Maximum items/]);
captureScene('settings-review', ['Settings', /^Day and time/]);
captureScene('settings-quiet-hours', ['Settings', /^Quiet hours/, /^Quiet hours, Notif/]);
captureScene('privacy', ['Settings', 'Privacy']);
captureScene('licences', ['Settings', 'Licences']);

captureScene('introduction-1', [], { library: 'none' });
captureScene('introduction-2', ['Next'], { library: 'none' });
captureScene('introduction-3', ['Next', 'Next'], { library: 'none' });
