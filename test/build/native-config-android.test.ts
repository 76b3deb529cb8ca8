import fs from 'node:fs';
import path from 'node:path';
import { AndroidConfig } from 'expo/config-plugins';
import { DARK_COLOURS, LIGHT_COLOURS } from '@/lib/theme/colours';
import { version } from '@/package.json';
import { setUpNativeProject } from './native-project';
import { PROJECT_ROOT } from './run-expo';

const { Colors, Manifest, Resources, Scheme, Styles } = AndroidConfig;
const { resolvePath, readText } = setUpNativeProject('android');

function readMainManifest() {
  return Manifest.readAndroidManifestAsync(
    resolvePath('app/src/main/AndroidManifest.xml'),
  );
}

function readResources(relativePath) {
  return Resources.readResourcesXMLAsync({
    path: resolvePath(`app/src/main/res/${relativePath}`),
  });
}

function findManifests(directory, sourceSet) {
  const pattern = new RegExp(`src.${sourceSet}.AndroidManifest\\w*\\.xml$`);
  return fs
    .readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((file) => pattern.test(file))
    .map((file) => path.join(directory, file));
}

/**
 * Applies Gradle's documented merge order, lowest priority first: libraries,
 * main, build type. Libraries that Gradle downloads from Maven are not covered.
 */
async function mergePermissions(buildType) {
  const manifestPaths = [
    ...findManifests(
      path.join(PROJECT_ROOT, 'node_modules'),
      `(main|${buildType})`,
    ),
    ...findManifests(resolvePath('app'), 'main'),
    ...findManifests(resolvePath('app'), buildType),
  ];
  const permissions = new Set();
  for (const manifestPath of manifestPaths) {
    const { manifest } = await Manifest.readAndroidManifestAsync(manifestPath);
    for (const { $: attributes } of manifest['uses-permission'] ?? []) {
      if (attributes['tools:node'] === 'remove') {
        permissions.delete(attributes['android:name']);
      } else {
        permissions.add(attributes['android:name']);
      }
    }
  }
  return [...permissions].sort();
}

test('the release build has only READ_CONTACTS and VIBRATE', async () => {
  expect(await mergePermissions('release')).toEqual([
    'android.permission.READ_CONTACTS',
    'android.permission.VIBRATE',
  ]);
});

test('the debug build keeps INTERNET to reach Metro', async () => {
  expect(await mergePermissions('debug')).toContain(
    'android.permission.INTERNET',
  );
});

test('cloud backup is disabled', async () => {
  const application = Manifest.getMainApplicationOrThrow(
    await readMainManifest(),
  );

  expect(application.$['android:allowBackup']).toBe('false');
});

test.each(['tel', 'sms', 'mailto'])(
  'canOpenURL may query the %s scheme',
  async (scheme) => {
    const { manifest } = await readMainManifest();

    expect(manifest.queries.flatMap((query) => query.intent)).toContainEqual({
      action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
      data: [{ $: { 'android:scheme': scheme } }],
    });
  },
);

test('the app registers no development client scheme', async () => {
  expect(Scheme.getSchemesFromManifest(await readMainManifest())).toEqual([
    'pinfolk',
  ]);
});

test('the AsyncStorage database may grow to 256 MB', () => {
  expect(readText('gradle.properties')).toMatch(
    /^AsyncStorage_db_size_in_MB=256$/m,
  );
});

test('the application id is app.pinfolk.mobile', () => {
  expect(readText('app/build.gradle')).toContain(
    "applicationId 'app.pinfolk.mobile'",
  );
});

test('the version name equals the package version', () => {
  expect(readText('app/build.gradle')).toContain(`versionName "${version}"`);
});

test('a right-to-left locale does not mirror the layout', async () => {
  const { resources } = await readResources('values/strings.xml');

  expect(Resources.getResourceItemsAsObject(resources.string!)).toMatchObject({
    ExpoLocalization_supportsRTL: 'false',
  });
});

test.each(['background', 'foreground', 'monochrome'])(
  'the adaptive icon has a %s layer',
  (layer) => {
    expect(
      readText('app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml'),
    ).toContain(`<${layer} android:drawable="@mipmap/ic_launcher_${layer}"/>`);
  },
);

test('the app theme uses the accent color resource', async () => {
  const styles = await readResources('values/styles.xml');

  expect(
    Styles.getStylesGroupAsObject(styles, Styles.getAppThemeGroup()),
  ).toMatchObject({ colorAccent: '@color/colorAccent' });
});

test.each([
  ['values', LIGHT_COLOURS],
  ['values-night', DARK_COLOURS],
])('%s has the theme colors', async (directory, { background, primary }) => {
  const colors = await readResources(`${directory}/colors.xml`);

  expect(Colors.getColorsAsObject(colors)).toMatchObject({
    splashscreen_background: background,
    colorAccent: primary,
  });
});
