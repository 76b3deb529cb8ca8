import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView, View } from 'react-native';

import {
  advanceTime,
  getButton,
  press,
  typeText,
} from '@/test/support/render-app';
import {
  AUTOSAVE_DELAY_MS,
  renderContactSheet,
} from '@/test/support/render-contact-sheet';

const EMAIL_WARNING = "This doesn't look like an email address";

describe('the text fields', () => {
  it('keep the last valid name when Name is emptied', async () => {
    const { getStoredContact } = await renderContactSheet();
    await typeText('Name', '');
    await press('button', 'Close');
    expect(getStoredContact()?.name).toBe('Dana Ruiz');
  });

  it('show the stored name in a hint when Name is emptied', async () => {
    await renderContactSheet();
    await typeText('Name', '');
    expect(screen.getByText(/stays “Dana Ruiz”/)).toBeVisible();
  });

  it('keep the whole name when it is deleted one character at a time', async () => {
    const { getStoredContact } = await renderContactSheet();
    await typeText('Name', 'D');
    await advanceTime(AUTOSAVE_DELAY_MS);
    await typeText('Name', '');
    await press('button', 'Close');
    expect(getStoredContact()?.name).toBe('Dana Ruiz');
  });

  it.each([
    ['Phone', 'tel'],
    ['Email', 'email'],
  ])('give %s the %s keyboard', async (label, inputMode) => {
    await renderContactSheet();
    expect(screen.getByLabelText(label)).toHaveProp('inputMode', inputMode);
  });

  it.each([
    ['Name', 81, '80/80'],
    ['Role', 180, '180/200'],
    ['Notes', 5001, '5,000/5,000'],
  ])('count %s near its limit', async (label, length, expectedCount) => {
    await renderContactSheet();
    await typeText(label, 'a'.repeat(length));
    expect(screen.getByText(expectedCount)).toBeVisible();
  });
});

it('the focused field scrolls to the top when the keyboard opens', async () => {
  await renderContactSheet();
  const notes = screen.getByLabelText('Notes');
  const field = screen.UNSAFE_getByProps({ field: 'notes' }).findByType(View);
  fireEvent(field, 'layout', { nativeEvent: { layout: { y: 400 } } });
  fireEvent(notes, 'focus');
  act(() =>
    DeviceEventEmitter.emit('keyboardDidShow', {
      endCoordinates: { height: 260, screenY: 308 },
    }),
  );
  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 400 });
});

describe('a malformed email', () => {
  async function renderFocusedEmail() {
    const sheet = await renderContactSheet();
    fireEvent(screen.getByLabelText('Email'), 'focus');
    await typeText('Email', 'dana@example');
    return sheet;
  }

  it('has no warning until the field loses focus', async () => {
    await renderFocusedEmail();
    expect(screen.queryByText(EMAIL_WARNING)).toBeNull();
    fireEvent(screen.getByLabelText('Email'), 'blur');
    expect(screen.getByText(EMAIL_WARNING)).toBeVisible();
  });

  it('keeps its warning when the field takes focus', async () => {
    await renderContactSheet({ email: 'dana@example' });
    fireEvent(screen.getByLabelText('Email'), 'focus');
    expect(screen.getByText(EMAIL_WARNING)).toBeVisible();
  });

  it('has no warning once it is corrected', async () => {
    await renderContactSheet({ email: 'dana@example' });
    fireEvent(screen.getByLabelText('Email'), 'focus');
    await typeText('Email', 'dana@example.com');
    expect(screen.queryByText(EMAIL_WARNING)).toBeNull();
  });

  it('is stored', async () => {
    const { getStoredContact } = await renderFocusedEmail();
    await press('button', 'Close');
    expect(getStoredContact()?.email).toBe('dana@example');
  });
});

describe('Call, Text and Email', () => {
  it.each([
    ['Call', 'Phone', '+44 (0)20 7946 0958', 'tel:+442079460958'],
    ['Call', 'Phone', '+1 202 555 0143 ext. 212', 'tel:+12025550143'],
    ['Call', 'Phone', '٠٢٠ ٧٩٤٦ ٠٩٥٨', 'tel:02079460958'],
    ['Text', 'Phone', '+1 202 555 0143', 'sms:+12025550143'],
    ['Email', 'Email', 'dana@example.com', 'mailto:dana@example.com'],
  ])('%s with %s "%s" opens %s', async (title, label, text, expectedUrl) => {
    const { services } = await renderContactSheet();
    await typeText(label, text);
    await press('button', title);
    expect(services.linkOpener.openUrl).toHaveBeenCalledWith(expectedUrl);
  });

  it('store the number as typed before the link opens', async () => {
    const { services, getStoredContact } = await renderContactSheet();
    let phoneAtOpen;
    jest.mocked(services.linkOpener.openUrl).mockImplementation(async () => {
      phoneAtOpen = getStoredContact()?.phone;
      return true;
    });
    await typeText('Phone', '+44 (0)20 7946 0958');
    await press('button', 'Call');
    expect(phoneAtOpen).toBe('+44 (0)20 7946 0958');
  });

  it('are disabled without digits or an address', async () => {
    await renderContactSheet({ phone: 'ask Omar' });
    for (const title of ['Call', 'Text', 'Email'])
      expect(getButton(title)).toBeDisabled();
  });

  it.each([
    ['Call', "Can't make calls on this device"],
    ['Text', "Can't open messages on this device"],
    ['Email', "Can't open mail on this device"],
  ])('%s without a handler shows "%s"', async (title, expectedMessage) => {
    const { services } = await renderContactSheet({
      phone: '020 7946 0958',
      email: 'dana@example.com',
    });
    jest.mocked(services.linkOpener.openUrl).mockResolvedValue(false);
    await press('button', title);
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });
});
