const { withMainActivity } = require('expo/config-plugins');

const ANCHOR = 'super.onCreate(null)';

const GUARD = `// A restored task carries the share that first started it, which is already handled.
    val isRestored = savedInstanceState != null ||
      (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (isRestored && intent.action == android.content.Intent.ACTION_SEND) {
      intent = android.content.Intent(android.content.Intent.ACTION_MAIN)
    }
    `;

/** Stops Android from delivering a cold-start share again when it restores the app's task. */
module.exports = function withShareReplayGuard(config) {
  return withMainActivity(config, (modConfig) => {
    const { contents } = modConfig.modResults;
    if (!contents.includes(ANCHOR)) throw new Error(`MainActivity must contain "${ANCHOR}"`);
    if (!contents.includes(GUARD)) {
      modConfig.modResults.contents = contents.replace(ANCHOR, GUARD + ANCHOR);
    }
    return modConfig;
  });
};
