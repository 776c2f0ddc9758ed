const { withMainActivity } = require('expo/config-plugins');

const DROP_OLD_SHARE = `// A restored task carries the share that first started it, which is already handled.
    val isRestored = savedInstanceState != null ||
      (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (isRestored && intent.action == android.content.Intent.ACTION_SEND) {
      intent = android.content.Intent(android.content.Intent.ACTION_MAIN)
    }
    `;

const KEEP_NEW_SHARE = `// React drops an intent that arrives while it is starting, so a share waits where JavaScript reads it.
  override fun onNewIntent(intent: android.content.Intent) {
    if (intent.action == android.content.Intent.ACTION_SEND) {
      expo.modules.shareintent.ExpoShareIntentSingleton.intent = intent
    }
    super.onNewIntent(intent)
  }

  `;

function insertBefore(source, anchor, code) {
  if (!source.includes(anchor)) throw new Error(`MainActivity must contain "${anchor}"`);
  return source.includes(code) ? source : source.replace(anchor, code + anchor);
}

/**
 * When Android has ended the app's process, a share restores the task with its old intent and then
 * delivers the new one. Left alone, expo-share-intent would report the old share and lose the new.
 */
module.exports = function withRestoredTaskShares(config) {
  return withMainActivity(config, (modConfig) => {
    const { modResults } = modConfig;
    modResults.contents = insertBefore(modResults.contents, 'super.onCreate(null)', DROP_OLD_SHARE);
    modResults.contents = insertBefore(
      modResults.contents,
      'override fun onCreate',
      KEEP_NEW_SHARE,
    );
    return modConfig;
  });
};
