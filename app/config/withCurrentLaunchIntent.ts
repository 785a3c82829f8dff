import { CodeGenerator, withMainActivity, type ConfigPlugin } from 'expo/config-plugins'

/** Android restores an activity with its first intent, which would repeat a share or a link. */
const DISCARD_RESTORED_INTENT = {
  tag: 'discard-restored-intent',
  anchor: /override fun onCreate\(savedInstanceState/,
  newSrc: `\
    val isFromHistory = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || isFromHistory) {
      setIntent(android.content.Intent.makeMainActivity(componentName))
    }`,
}

/** React Native drops an intent that arrives before it has loaded, and reads only the activity's. */
const STORE_NEW_INTENT = {
  tag: 'store-new-intent',
  anchor: /class MainActivity/,
  newSrc: `\
  override fun onNewIntent(intent: android.content.Intent) {
    setIntent(intent)
    super.onNewIntent(intent)
  }`,
}

/** After Android has ended the app's process, opens what the user tapped now instead of earlier. */
export const withCurrentLaunchIntent: ConfigPlugin = (config) =>
  withMainActivity(config, (modConfig) => {
    const { modResults } = modConfig
    for (const insertion of [DISCARD_RESTORED_INTENT, STORE_NEW_INTENT]) {
      const options = { ...insertion, src: modResults.contents, offset: 1, comment: '//' }
      modResults.contents = CodeGenerator.mergeContents(options).contents
    }
    return modConfig
  })
