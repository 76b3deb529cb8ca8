import { Linking, Platform } from 'react-native';

import { nativeLinkOpener } from '@/lib/device/native-link-opener';

const MAIL_URL = 'mailto:dana@example.com';

// React Native's Jest preset replaces Linking with mock functions.
const { canOpenURL, openURL, openSettings } = jest.mocked(Linking);

beforeEach(() => {
  canOpenURL.mockReset().mockResolvedValue(true);
  openURL.mockReset().mockResolvedValue(true);
});

it('opens a URL that has a handler', async () => {
  expect(await nativeLinkOpener.openUrl(MAIL_URL)).toBe(true);
  expect(openURL).toHaveBeenCalledWith(MAIL_URL);
});

it('resolves to false without opening a URL that has no handler', async () => {
  canOpenURL.mockResolvedValue(false);

  expect(await nativeLinkOpener.openUrl(MAIL_URL)).toBe(false);
  expect(openURL).not.toHaveBeenCalled();
});

it('resolves to false when canOpenURL rejects', async () => {
  canOpenURL.mockRejectedValue(
    new Error('Add mailto to LSApplicationQueriesSchemes'),
  );

  expect(await nativeLinkOpener.openUrl(MAIL_URL)).toBe(false);
});

it('resolves to false when opening a mailto: URL rejects', async () => {
  openURL.mockRejectedValue(new Error('Unable to open URL'));

  expect(await nativeLinkOpener.openUrl(MAIL_URL)).toBe(false);
});

it('treats a rejected tel: URL as a cancelled call on iOS only', async () => {
  openURL.mockRejectedValue(new Error('Unable to open URL'));

  expect(await nativeLinkOpener.openUrl('tel:+14155550134')).toBe(
    Platform.OS === 'ios',
  );
});

it('opens the system settings', async () => {
  await nativeLinkOpener.openSettings();

  expect(openSettings).toHaveBeenCalledTimes(1);
});
