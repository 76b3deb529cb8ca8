const path = require('node:path');
const { AndroidConfig, withDangerousMod } = require('expo/config-plugins');

const DEBUG_ONLY_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.SYSTEM_ALERT_WINDOW',
];

const RELEASE_MANIFEST = {
  manifest: {
    $: {
      'xmlns:android': 'http://schemas.android.com/apk/res/android',
      'xmlns:tools': 'http://schemas.android.com/tools',
    },
    'uses-permission': DEBUG_ONLY_PERMISSIONS.map((permission) => ({
      $: { 'android:name': permission, 'tools:node': 'remove' },
    })),
  },
};

/**
 * Removes DEBUG_ONLY_PERMISSIONS from the release build type, whose manifest
 * outranks the main and library manifests. android.blockedPermissions applies
 * to every build type, so it would disconnect debug builds from Metro.
 */
module.exports = function withAndroidReleaseManifest(config) {
  return withDangerousMod(config, [
    'android',
    async (androidConfig) => {
      await AndroidConfig.Manifest.writeAndroidManifestAsync(
        path.join(
          androidConfig.modRequest.platformProjectRoot,
          'app/src/release/AndroidManifest.xml',
        ),
        RELEASE_MANIFEST,
      );
      return androidConfig;
    },
  ]);
};
