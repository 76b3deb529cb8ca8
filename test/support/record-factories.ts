import type { Contact } from '@/lib/contacts/contact-schema';
import type { Label } from '@/lib/labels/label-schema';
import type { Memo } from '@/lib/memos/memo-schema';

const CREATED_AT = '2026-01-01T00:00:00.000Z';

let idCount = 0;

function createRecordId(prefix: string) {
  idCount += 1;
  return `${prefix}-${String(idCount).padStart(6, '0')}`;
}

export function buildContact(overrides: Partial<Contact> = {}): Contact {
  return {
    id: createRecordId('contact'),
    name: 'Dana Ruiz',
    notes: '',
    colour: 'yellow',
    pinned: false,
    x: 0,
    y: 0,
    z: 0,
    tilt: 0,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

/** Builds a contact whose card is at the centre of the default viewport. */
export function buildPinnedContact(overrides: Partial<Contact> = {}): Contact {
  return buildContact({ pinned: true, x: 915, y: 1435, z: 1, ...overrides });
}

export function buildLabel(overrides: Partial<Label> = {}): Label {
  return {
    id: createRecordId('label'),
    name: 'Work',
    tapeColour: 'sky',
    order: 0,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildMemo(overrides: Partial<Memo> = {}): Memo {
  return {
    id: createRecordId('memo'),
    text: 'Buy stamps',
    colour: 'yellow',
    done: false,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

export function buildContacts(
  length: number,
  overrides: Partial<Contact> = {},
): Contact[] {
  return Array.from({ length }, () => buildContact(overrides));
}

/** Builds labels named "Label 1", "Label 2", and so on, in that order. */
export function buildLabels(length: number): Label[] {
  return Array.from({ length }, (_, order) =>
    buildLabel({ name: `Label ${order + 1}`, order }),
  );
}

export function buildMemos(
  length: number,
  overrides: Partial<Memo> = {},
): Memo[] {
  return Array.from({ length }, () => buildMemo(overrides));
}
