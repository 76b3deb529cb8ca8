import * as Contacts from 'expo-contacts';

import { nativeAddressBook } from '@/lib/device/native-address-book';

jest.mock('expo-contacts', () => ({
  ContactField: {
    FULL_NAME: 'fullName',
    JOB_TITLE: 'jobTitle',
    COMPANY: 'company',
    PHONES: 'phones',
    EMAILS: 'emails',
  },
  Contact: { getAllDetails: jest.fn(), presentAccessPicker: jest.fn() },
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));

const getAllDetails = Contacts.Contact.getAllDetails as jest.Mock;
const getPermissionsAsync = Contacts.getPermissionsAsync as jest.Mock;
const requestPermissionsAsync = Contacts.requestPermissionsAsync as jest.Mock;

beforeEach(() => jest.clearAllMocks());

describe.each([
  ['Android grant', { status: 'granted', granted: true }, 'granted'],
  ['Android denial', { status: 'denied', granted: false }, 'denied'],
  [
    'iOS full access',
    { status: 'granted', granted: true, accessPrivileges: 'all' },
    'granted',
  ],
  [
    'iOS limited access',
    { status: 'granted', granted: true, accessPrivileges: 'limited' },
    'limited',
  ],
  [
    'iOS denial',
    { status: 'denied', granted: false, accessPrivileges: 'none' },
    'denied',
  ],
  [
    'iOS before the prompt',
    { status: 'undetermined', granted: false, accessPrivileges: 'none' },
    'denied',
  ],
])('%s', (_name, response, expectedPermission) => {
  it(`resolves requestPermission to ${expectedPermission}`, async () => {
    requestPermissionsAsync.mockResolvedValue(response);

    expect(await nativeAddressBook.requestPermission()).toBe(
      expectedPermission,
    );
  });

  it(`resolves getPermission to ${expectedPermission} without a prompt`, async () => {
    getPermissionsAsync.mockResolvedValue(response);

    expect(await nativeAddressBook.getPermission()).toBe(expectedPermission);
    expect(requestPermissionsAsync).not.toHaveBeenCalled();
  });
});

describe('list', () => {
  it('requests only fields that both platforms accept, without options', async () => {
    getAllDetails.mockResolvedValue([]);

    await nativeAddressBook.list();

    expect(getAllDetails.mock.calls).toEqual([
      [['fullName', 'jobTitle', 'company', 'phones', 'emails']],
    ]);
  });

  it('takes the first phone and the first email', async () => {
    getAllDetails.mockResolvedValue([
      {
        id: '17',
        fullName: 'Dana Ruiz',
        jobTitle: 'Architect',
        company: 'Ruiz & Webb',
        phones: [
          { id: '1', label: 'mobile', number: '+1 415 555 0134' },
          { id: '2', label: 'work', number: '+1 415 555 0135' },
        ],
        emails: [
          { id: '3', label: 'home', address: 'dana@example.com' },
          { id: '4', label: 'work', address: 'office@example.com' },
        ],
      },
    ]);

    expect(await nativeAddressBook.list()).toEqual([
      {
        id: '17',
        name: 'Dana Ruiz',
        role: 'Architect',
        company: 'Ruiz & Webb',
        phone: '+1 415 555 0134',
        email: 'dana@example.com',
      },
    ]);
  });

  it.each([
    [
      'empty strings from iOS',
      { fullName: '', jobTitle: '', company: '', phones: [], emails: [] },
    ],
    [
      'nulls from Android',
      {
        fullName: null,
        jobTitle: null,
        company: null,
        phones: null,
        emails: null,
      },
    ],
    ['absent fields', {}],
  ])('converts %s to undefined', async (_name, fields) => {
    getAllDetails.mockResolvedValue([{ id: '17', ...fields }]);

    expect(await nativeAddressBook.list()).toEqual([{ id: '17' }]);
  });

  it('skips phone records that have no number', async () => {
    const phones = [null, ' ', '202 555 0188'].map((number, index) => ({
      id: String(index),
      label: null,
      number,
    }));
    getAllDetails.mockResolvedValue([{ id: '17', phones }]);

    expect(await nativeAddressBook.list()).toEqual([
      { id: '17', phone: '202 555 0188' },
    ]);
  });

  it('rejects when the native call rejects', async () => {
    getAllDetails.mockRejectedValue(new Error('Missing READ_CONTACTS'));

    await expect(nativeAddressBook.list()).rejects.toThrow('READ_CONTACTS');
  });
});

it('presents the system picker to extend limited access', async () => {
  await nativeAddressBook.extendLimitedAccess();

  expect(Contacts.Contact.presentAccessPicker).toHaveBeenCalledTimes(1);
});
