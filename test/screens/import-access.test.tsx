import { screen } from '@testing-library/react-native';

import { createFakeAddressBook } from '@/dev/fake-address-book';
import type { AddressBook } from '@/lib/device/address-book';
import {
  advanceTime,
  getHeading,
  press,
  renderApp,
} from '@/test/support/render-app';

async function renderImport(addressBook: AddressBook) {
  const view = await renderApp({ url: '/import', services: { addressBook } });
  await advanceTime(50);
  return view;
}

it('requests no permission at launch', async () => {
  const addressBook = createFakeAddressBook({ permission: 'granted' });
  const requestPermission = jest.spyOn(addressBook, 'requestPermission');
  await renderApp({ services: { addressBook } });
  expect(requestPermission).not.toHaveBeenCalled();
});

it('shows a loading state until the address book read resolves', async () => {
  await renderImport({
    ...createFakeAddressBook({ permission: 'granted' }),
    list: () => new Promise(() => {}),
  });
  expect(
    screen.getByRole('progressbar', { name: 'Reading your contacts…' }),
  ).toBeVisible();
});

it('shows an empty state for an address book with no valid entry', async () => {
  await renderImport(
    createFakeAddressBook({ permission: 'granted', entries: [{ id: 'a1' }] }),
  );
  expect(getHeading('No one to import')).toBeVisible();
});

it('lists the people after Try again follows a read error', async () => {
  const addressBook = createFakeAddressBook({ permission: 'granted' });
  jest.spyOn(addressBook, 'list').mockRejectedValueOnce(new Error('injected'));
  await renderImport(addressBook);
  await press('button', 'Try again');
  await advanceTime(50);
  expect(screen.getByRole('checkbox', { name: /Alex Moreno/ })).toBeVisible();
});

it('keeps the selection when the refresh on return fails', async () => {
  const addressBook = createFakeAddressBook({ permission: 'granted' });
  const { setAppState } = await renderImport(addressBook);
  await press('checkbox', /Ben Carter/);
  jest.spyOn(addressBook, 'list').mockRejectedValueOnce(new Error('injected'));
  await setAppState('active');
  await advanceTime(50);
  expect(screen.getByRole('checkbox', { name: /Ben Carter/ })).toBeChecked();
});

describe('denied access', () => {
  const createDeniedAddressBook = () =>
    createFakeAddressBook({ permission: 'denied' });

  it('opens the system settings', async () => {
    const { services } = await renderImport(createDeniedAddressBook());
    await press('button', 'Open Settings');
    expect(services.linkOpener.openSettings).toHaveBeenCalledTimes(1);
  });

  it('navigates to a new contact', async () => {
    const { getPathname } = await renderImport(createDeniedAddressBook());
    await press('button', 'Add by hand');
    expect(getPathname()).toBe('/contact/new');
  });

  it('lists the people on return from granting access', async () => {
    const addressBook = createDeniedAddressBook();
    const { setAppState } = await renderImport(addressBook);
    Object.assign(
      addressBook,
      createFakeAddressBook({ permission: 'granted' }),
    );
    await setAppState('active');
    await advanceTime(50);
    expect(screen.getByRole('checkbox', { name: /Alex Moreno/ })).toBeVisible();
  });

  it('does not prompt again on return', async () => {
    const addressBook = createDeniedAddressBook();
    const requestPermission = jest.spyOn(addressBook, 'requestPermission');
    const { setAppState } = await renderImport(addressBook);
    await setAppState('active');
    expect(requestPermission).toHaveBeenCalledTimes(1);
    expect(getHeading('Your contacts are locked')).toBeVisible();
  });
});

describe('limited access', () => {
  it('keeps the selection when more people are shared', async () => {
    await renderImport(createFakeAddressBook({ permission: 'limited' }));
    await press('checkbox', /Ben Carter/);
    await press('button', 'Choose more');
    await advanceTime(50);
    expect(screen.getAllByRole('checkbox')).toHaveLength(8);
    expect(screen.getByRole('checkbox', { name: /Ben Carter/ })).toBeChecked();
  });

  it('offers to choose people when no entry is shared', async () => {
    const addressBook = createFakeAddressBook({ permission: 'limited' });
    jest.spyOn(addressBook, 'list').mockResolvedValueOnce([]);
    await renderImport(addressBook);
    await press('button', 'Choose people');
    await advanceTime(50);
    expect(screen.getByRole('checkbox', { name: /Alex Moreno/ })).toBeVisible();
  });

  it('shows a notice when the system picker fails', async () => {
    await renderImport({
      ...createFakeAddressBook({ permission: 'limited' }),
      extendLimitedAccess: () => Promise.reject(new Error('injected')),
    });
    await press('button', 'Choose more');
    expect(screen.getByText(/Couldn't open your contacts/)).toBeOnTheScreen();
  });
});
