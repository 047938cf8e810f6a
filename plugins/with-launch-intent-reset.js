const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

const RESET_SOURCE = `    if (savedInstanceState != null) {
      intent = android.content.Intent(android.content.Intent.ACTION_MAIN)
    }`;

/**
 * Android restores a killed activity with the intent that launched it, which would import that share again.
 * expo-sharing cannot detect this, because the activity passes no `savedInstanceState` on.
 */
module.exports = function withLaunchIntentReset(config) {
  return withMainActivity(config, (activityConfig) => {
    activityConfig.modResults.contents = CodeGenerator.mergeContents({
      src: activityConfig.modResults.contents,
      newSrc: RESET_SOURCE,
      tag: 'launch-intent-reset',
      anchor: /super\.onCreate\(null\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return activityConfig;
  });
};
