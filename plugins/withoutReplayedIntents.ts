import { CodeGenerator, withMainActivity, type ConfigPlugin } from 'expo/config-plugins';

const FORGET_OLD_INTENT = `\
    val fromHistory = android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY
    if (savedInstanceState != null || (intent.flags and fromHistory) != 0) {
      setIntent(android.content.Intent(android.content.Intent.ACTION_MAIN))
    }`;

/**
 * Android hands a restored activity the intent that first started it. That attachment would open
 * again, come back after being deleted, or fail because its grant has lapsed.
 */
const withoutReplayedIntents: ConfigPlugin = (config) =>
  withMainActivity(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: FORGET_OLD_INTENT,
      anchor: /super\.onCreate\(/,
      offset: 0,
      comment: '    //',
      tag: 'no-replayed-intents',
    }).contents;
    return mod;
  });

export default withoutReplayedIntents;
