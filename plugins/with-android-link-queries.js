const { withAndroidManifest } = require('expo/config-plugins');

function createViewIntent(scheme) {
  return {
    action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
    data: [{ $: { 'android:scheme': scheme } }],
  };
}

/**
 * Declares the schemes of ios.infoPlist.LSApplicationQueriesSchemes on Android.
 * From Android 11, Linking.canOpenURL can return false for an undeclared scheme
 * although a handler is installed. The template's https query is replaced,
 * because the app opens no web links.
 */
module.exports = function withAndroidLinkQueries(config) {
  const schemes = config.ios.infoPlist.LSApplicationQueriesSchemes;
  return withAndroidManifest(config, (manifestConfig) => {
    manifestConfig.modResults.manifest.queries = [
      { intent: schemes.map(createViewIntent) },
    ];
    return manifestConfig;
  });
};
