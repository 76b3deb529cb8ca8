import fs from 'node:fs';
import plist from '@expo/plist';
import { version } from '@/package.json';
import { setUpNativeProject } from './native-project';

const ICON_SET = 'Pinfolk/Images.xcassets/AppIcon.appiconset';
const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_COLOR_TYPE_RGB = 2;

const { resolvePath, readText } = setUpNativeProject('ios');

function readPlist(fileName) {
  return plist.parse(readText(`Pinfolk/${fileName}`));
}

function readAppearances(assetSet, collectionKey) {
  const contents = JSON.parse(readText(`${assetSet}/Contents.json`));
  return contents[collectionKey].map(
    (entry) => entry.appearances?.[0].value ?? 'light',
  );
}

describe('Info.plist', () => {
  test('has the package version', () => {
    expect(readPlist('Info.plist').CFBundleShortVersionString).toBe(version);
  });

  test('lets canOpenURL query tel, sms and mailto', () => {
    expect(readPlist('Info.plist').LSApplicationQueriesSchemes).toEqual([
      'tel',
      'sms',
      'mailto',
    ]);
  });

  test('explains that contacts access is for importing', () => {
    expect(readPlist('Info.plist').NSContactsUsageDescription).toMatch(
      /^Pinfolk .* import/,
    );
  });

  test('describes only the contacts and local network permissions', () => {
    const usageKeys = Object.keys(readPlist('Info.plist')).filter((key) =>
      key.endsWith('UsageDescription'),
    );

    expect(usageKeys).toEqual([
      'NSContactsUsageDescription',
      'NSLocalNetworkUsageDescription',
    ]);
  });

  // The release build phase deletes the description only if it has this text.
  test("keeps the development launcher's own local network description", () => {
    expect(readPlist('Info.plist').NSLocalNetworkUsageDescription).toContain(
      'Expo Dev Launcher',
    );
  });

  test('registers no development client scheme', () => {
    expect(readPlist('Info.plist').CFBundleURLTypes).toEqual([
      { CFBundleURLSchemes: ['pinfolk', 'app.pinfolk.mobile'] },
    ]);
  });

  test('excludes stored data from iCloud backup', () => {
    expect(readPlist('Info.plist').RCTAsyncStorageExcludeFromBackup).toBe(true);
  });

  test('declares no non-exempt encryption', () => {
    expect(readPlist('Info.plist').ITSAppUsesNonExemptEncryption).toBe(false);
  });
});

describe('the privacy manifest', () => {
  test('declares no tracking and no collected data', () => {
    expect(readPlist('PrivacyInfo.xcprivacy')).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
    });
  });

  test.each([
    ['DiskSpace', 'E174.1'],
    ['FileTimestamp', 'C617.1'],
    ['SystemBootTime', '35F9.1'],
    ['UserDefaults', 'CA92.1'],
  ])('declares the %s API with reason %s', (category, reason) => {
    expect(
      readPlist('PrivacyInfo.xcprivacy').NSPrivacyAccessedAPITypes,
    ).toContainEqual({
      NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
      NSPrivacyAccessedAPITypeReasons: [reason],
    });
  });
});

describe('the Xcode project', () => {
  test('has the bundle identifier app.pinfolk.mobile', () => {
    expect(readText('Pinfolk.xcodeproj/project.pbxproj')).toMatch(
      /PRODUCT_BUNDLE_IDENTIFIER = "?app\.pinfolk\.mobile"?;/,
    );
  });

  test('strips the local network keys from release builds', () => {
    expect(readText('Pinfolk.xcodeproj/project.pbxproj')).toContain(
      'Strip Local Network Keys for Release',
    );
  });

  test('requests no entitlement', () => {
    expect(readPlist('Pinfolk.entitlements')).toEqual({});
  });

  test('has light, dark and tinted icons', () => {
    expect(readAppearances(ICON_SET, 'images')).toEqual([
      'light',
      'dark',
      'tinted',
    ]);
  });

  test('has a store icon without an alpha channel', () => {
    const png = fs.readFileSync(
      resolvePath(`${ICON_SET}/App-Icon-1024x1024@1x.png`),
    );

    expect(png[PNG_COLOR_TYPE_OFFSET]).toBe(PNG_COLOR_TYPE_RGB);
  });

  test('has light and dark splash backgrounds', () => {
    expect(
      readAppearances(
        'Pinfolk/Images.xcassets/SplashScreenBackground.colorset',
        'colors',
      ),
    ).toEqual(['light', 'dark']);
  });
});
