import { act, screen } from '@testing-library/react-native';

import type { Contact } from '@/lib/contacts/contact-schema';
import type { DatePickerProps } from '@/lib/device/date-picker';
import { advanceTime, getButton, press } from '@/test/support/render-app';
import {
  AUTOSAVE_DELAY_MS,
  renderContactSheet,
  SHEET_URL,
} from '@/test/support/render-contact-sheet';

const LEAP_DAY = { birthdayMonth: 2, birthdayDay: 29 };
const JULY_4_1948 = { birthdayMonth: 7, birthdayDay: 4, birthdayYear: 1948 };

function DatePicker(_props: DatePickerProps) {
  return null;
}

function getPickerProps() {
  return screen.UNSAFE_getByType(DatePicker).props as DatePickerProps;
}

async function renderOpenPicker(fields: Partial<Contact> = {}) {
  const sheet = await renderContactSheet(fields, {
    services: { DatePicker, locale: 'en-GB' },
  });
  await press('button', /^Birthday/);
  return sheet;
}

async function pickDate(year: number, month: number, day: number) {
  act(() => getPickerProps().onChange(new Date(year, month - 1, day, 12)));
  await advanceTime(AUTOSAVE_DELAY_MS);
}

describe('the birthday', () => {
  it('keeps a year before 1970', async () => {
    const { getStoredContact } = await renderOpenPicker();
    await pickDate(1948, 7, 4);
    expect(getStoredContact()).toMatchObject(JULY_4_1948);
  });

  it('shows no year once Include year is off', async () => {
    await renderOpenPicker(JULY_4_1948);
    await press('switch', 'Include year');
    expect(getButton('Birthday, 4 July')).toBeVisible();
  });

  it('restores its year when Include year is on again', async () => {
    await renderOpenPicker(JULY_4_1948);
    await press('switch', 'Include year');
    await press('switch', 'Include year');
    expect(getButton('Birthday, 4 July 1948')).toBeVisible();
  });

  it('shows no year when Include year is on but none was picked', async () => {
    await renderOpenPicker({ birthdayMonth: 7, birthdayDay: 4 });
    await press('switch', 'Include year');
    expect(getButton('Birthday, 4 July')).toBeVisible();
  });

  it('reopens on 29 February without a year', async () => {
    const { restart } = await renderOpenPicker();
    await press('switch', 'Include year');
    await pickDate(2000, 2, 29);
    await restart(SHEET_URL);
    await press('button', 'Birthday, 29 February');
    expect(getPickerProps().value).toEqual(new Date(2000, 1, 29, 12));
  });

  it('rejects a change of 29 February to 2023', async () => {
    const { store } = await renderOpenPicker({
      ...LEAP_DAY,
      birthdayYear: 2000,
    });
    await pickDate(2023, 2, 28);
    expect(screen.getByText('2023 has no 29 February')).toBeVisible();
    expect(store.writeLog).toEqual([]);
  });

  it('leaves Include year off for 29 February with 2023 in the picker', async () => {
    await renderOpenPicker(LEAP_DAY);
    await pickDate(2023, 2, 28);
    await press('switch', 'Include year');
    expect(
      screen.getByRole('switch', { name: 'Include year' }),
    ).not.toBeChecked();
  });

  it('can be the date that the picker opens on', async () => {
    await renderOpenPicker();
    await press('button', 'Use 11 January 2000');
    expect(getButton('Birthday, 11 January 2000')).toBeVisible();
  });

  it('stays empty when the dialog is cancelled', async () => {
    await renderOpenPicker();
    act(() => getPickerProps().onDismiss());
    expect(getButton('Birthday, Add a birthday')).toBeCollapsed();
  });

  it('still shows Include year after the dialog returns a date', async () => {
    await renderOpenPicker();
    await pickDate(1990, 12, 9);
    act(() => getPickerProps().onDismiss());
    expect(screen.getByRole('switch', { name: 'Include year' })).toBeChecked();
  });

  it('is removed by Clear', async () => {
    const { getStoredContact } = await renderOpenPicker(JULY_4_1948);
    await press('button', 'Clear');
    await advanceTime(AUTOSAVE_DELAY_MS);
    expect(getStoredContact()).toMatchObject({
      birthdayMonth: undefined,
      birthdayDay: undefined,
      birthdayYear: undefined,
    });
  });
});
