import { screen } from '@testing-library/react-native';

import {
  getListedNames,
  renderIndex,
  searchIndex,
} from '@/test/support/contact-index-driver';
import {
  buildContact,
  buildPinnedContact,
} from '@/test/support/record-factories';
import { press } from '@/test/support/render-app';
import { TEST_DATE } from '@/test/support/test-services';

const asa = buildContact({
  name: 'Åsa Berg',
  role: 'Baker',
  birthdayMonth: 3,
  birthdayDay: 2,
});
const dana = buildPinnedContact({
  name: 'Dana Ruiz',
  birthdayMonth: 1,
  birthdayDay: 16,
  birthdayYear: 1990,
});
const noor = buildContact({
  name: 'Noor Haddad',
  birthdayMonth: 1,
  birthdayDay: 11,
});
const tom = buildContact({ name: 'Tom Sailer', role: 'Baker' });

async function renderBirthdays(
  contacts = [asa, dana, noor, tom],
  getCurrentDate = () => TEST_DATE,
) {
  const view = await renderIndex(
    { contacts },
    { getCurrentDate, locale: 'en-GB' },
  );
  await press('checkbox', 'Birthdays');
  return view;
}

it('lists only people with a birthday, soonest first', async () => {
  await renderBirthdays();
  expect(getListedNames()).toEqual(['Noor Haddad', 'Dana Ruiz', 'Åsa Berg']);
});

it('shows the remaining day count and the age', async () => {
  await renderBirthdays();
  expect(screen.getByText('Turns 37 in 5 days · 16 Jan')).toBeVisible();
});

it('combines with the search', async () => {
  await renderBirthdays();
  await searchIndex('baker');
  expect(getListedNames()).toEqual(['Åsa Berg']);
});

it('combines with Not on board', async () => {
  await renderBirthdays();
  await press('checkbox', 'Not on board');
  expect(getListedNames()).toEqual(['Noor Haddad', 'Åsa Berg']);
});

it('follows the date when the app returns to the foreground', async () => {
  let currentDate = TEST_DATE;
  const { setAppState } = await renderBirthdays(
    [dana, noor],
    () => currentDate,
  );
  await setAppState('background');
  currentDate = new Date(2027, 0, 15, 8);
  await setAppState('active');
  expect(getListedNames()).toEqual(['Dana Ruiz', 'Noor Haddad']);
  expect(screen.getByText('Turns 37 tomorrow · 16 Jan')).toBeVisible();
});

it('shows an empty state when no contact has a birthday', async () => {
  await renderBirthdays([tom]);
  expect(
    screen.getByRole('heading', { name: 'No birthdays yet' }),
  ).toBeVisible();
});

it('shows an empty state when every contact with a birthday is pinned', async () => {
  await renderBirthdays([dana, tom]);
  await press('checkbox', 'Not on board');
  expect(screen.getByText(/Everyone with a birthday/)).toBeVisible();
});
