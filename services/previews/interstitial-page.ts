const CONSENT_HOST_PATTERN = /^https?:\/\/(consent|guce|myprivacy)\./i;

// Whole titles only: an article may well be called "Access denied: a history of paywalls".
const INTERSTITIAL_TITLES = [
  'just a moment',
  'one moment,? please',
  'attention required',
  'access denied',
  'access to this page has been denied',
  'pardon our interruption',
  'checking your browser.*',
  'please wait for verification',
  '(vercel )?security check(point)?',
  '(robot|bot) (check|verification)',
  'robot or human',
  'are you a (robot|human)',
  'verify(ing)? (that )?you are (a )?human',
  'human verification',
  'client challenge',
  'captcha',
  'ddos-guard',
  'cookie consent',
  'before you continue( to \\S+( \\S+)?)?',
];
const INTERSTITIAL_TITLE_PATTERN = new RegExp(`^(${INTERSTITIAL_TITLES.join('|')})[.…!?]*$`, 'i');

/** Recognizes a consent or bot-check page that was served instead of the saved one. */
export function isInterstitialPage(finalUrl: string, title: string): boolean {
  // One word beside it is the name of the site or of its firewall.
  const titleWithoutSite = title.replace(/^\S+ [|–-] | [|–-] \S+$/, '');
  return (
    CONSENT_HOST_PATTERN.test(finalUrl) ||
    [title, titleWithoutSite].some((text) => INTERSTITIAL_TITLE_PATTERN.test(text))
  );
}
