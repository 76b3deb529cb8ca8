import { createRandomSource, type RandomSource } from '@/dev/generate-random';
import type { RecordArrays } from '@/dev/sample-records';
import {
  COMPANIES,
  LABEL_NAMES,
  LATIN_NAMES,
  MEMO_TEXTS,
  NON_LATIN_NAMES,
  NOTE_SENTENCES,
  ROLES,
  STREETS,
} from '@/dev/sample-vocabulary';
import {
  CANVAS_HEIGHT,
  CANVAS_WIDTH,
  CARD_HEIGHT,
  CARD_WIDTH,
} from '@/lib/board/geometry';
import type { Contact } from '@/lib/contacts/contact-schema';
import { PAPER_COLOURS } from '@/lib/contacts/paper-colour';
import type { AddressBookEntry } from '@/lib/import/address-book-entry';
import { TAPE_COLOURS, type Label } from '@/lib/labels/label-schema';
import type { Memo } from '@/lib/memos/memo-schema';
import { DEFAULT_SETTINGS } from '@/lib/settings/settings-schema';

const MAX_CARD_X = CANVAS_WIDTH - CARD_WIDTH;
const MAX_CARD_Y = CANVAS_HEIGHT - CARD_HEIGHT;
const CONTACTS_PER_MEMO = 5;
const FIRST_TIMESTAMP = Date.UTC(2025, 0, 1);
const MINUTES_PER_YEAR = 365 * 24 * 60;

function generateTimestamp(random: RandomSource): string {
  const minuteOffset = random.getInteger(0, MINUTES_PER_YEAR);
  return new Date(FIRST_TIMESTAMP + minuteOffset * 60_000).toISOString();
}

/** Uses only the ranges that are reserved for fiction. */
function generatePhone(random: RandomSource): string {
  const digits = String(random.getInteger(0, 999)).padStart(3, '0');
  const areaCode = random.getInteger(201, 989);
  return random.pickItem([
    `+44 20 7946 0${digits}`,
    `020 7946 0${digits}`,
    `+1 ${areaCode} 555 01${digits.slice(1)}`,
    `(${areaCode}) 555-01${digits.slice(1)}`,
  ]);
}

function generatePerson(random: RandomSource) {
  const id = random.createUuid();
  const { givenNames, familyNames } = random.getBoolean(0.85)
    ? LATIN_NAMES
    : random.pickItem(NON_LATIN_NAMES);
  return {
    id,
    name: `${random.pickItem(givenNames)} ${random.pickItem(familyNames)}`,
    ...(random.getBoolean(0.6) && { role: random.pickItem(ROLES) }),
    ...(random.getBoolean(0.5) && { company: random.pickItem(COMPANIES) }),
    ...(random.getBoolean(0.9) && { phone: generatePhone(random) }),
    ...(random.getBoolean(0.6) && { email: `${id.slice(0, 8)}@example.com` }),
  };
}

function generateBirthday(random: RandomSource): Partial<Contact> {
  return {
    birthdayMonth: random.getInteger(1, 12),
    birthdayDay: random.getInteger(1, 28),
    ...(random.getBoolean(0.5) && {
      birthdayYear: random.getInteger(1940, 2015),
    }),
  };
}

function generateNotes(random: RandomSource): string {
  const sentenceCount = random.pickItem([0, 0, 0, 0, 1, 1, 2, 2, 4, 10]);
  return Array.from({ length: sentenceCount }, () =>
    random.pickItem(NOTE_SENTENCES),
  ).join(' ');
}

/** A `z` of 0 generates a contact that has never been pinned. */
function generateContact(random: RandomSource, z: number): Contact {
  const pinned = z > 0;
  const createdAt = generateTimestamp(random);
  return {
    ...generatePerson(random),
    ...(random.getBoolean(0.2) && {
      address: `${random.getInteger(1, 120)} ${random.pickItem(STREETS)}`,
    }),
    ...(random.getBoolean(0.3) && generateBirthday(random)),
    notes: generateNotes(random),
    colour: random.pickItem(PAPER_COLOURS),
    pinned,
    x: pinned ? random.getInteger(0, MAX_CARD_X) : 0,
    y: pinned ? random.getInteger(0, MAX_CARD_Y) : 0,
    z,
    tilt: random.getInteger(-6, 6),
    createdAt,
    updatedAt: createdAt,
  };
}

function generateLabels(random: RandomSource): Label[] {
  return LABEL_NAMES.map((name, order) => ({
    id: random.createUuid(),
    name,
    tapeColour: random.pickItem(TAPE_COLOURS),
    order,
    createdAt: generateTimestamp(random),
  }));
}

function generateMemo(random: RandomSource, contacts: Contact[]): Memo {
  const createdAt = generateTimestamp(random);
  const done = random.getBoolean(0.4);
  return {
    id: random.createUuid(),
    text: random.pickItem(MEMO_TEXTS),
    colour: random.pickItem(PAPER_COLOURS),
    ...(random.getBoolean(0.7) && { contactId: random.pickItem(contacts).id }),
    done,
    ...(done && { doneAt: createdAt }),
    createdAt,
    updatedAt: createdAt,
  };
}

interface GenerateRecordsOptions {
  seed: number;
  contactCount: number;
  pinnedCount: number;
}

/** Returns the same records for the same options, with about one link per contact. */
export function generateRecords({
  seed,
  contactCount,
  pinnedCount,
}: GenerateRecordsOptions): RecordArrays {
  const random = createRandomSource(seed);
  const labels = generateLabels(random);
  const contacts = Array.from({ length: contactCount }, (_, index) =>
    generateContact(random, index < pinnedCount ? index + 1 : 0),
  );
  const contactLabels = contacts.flatMap((contact) =>
    labels
      .filter(() => random.getBoolean(1 / labels.length))
      .map((label) => ({ contactId: contact.id, labelId: label.id })),
  );
  const memoCount = Math.floor(contactCount / CONTACTS_PER_MEMO);
  const memos = Array.from({ length: memoCount }, () =>
    generateMemo(random, contacts),
  );
  const maxZ = Math.min(pinnedCount, contactCount);
  return {
    contacts,
    labels,
    contactLabels,
    memos,
    settings: [{ ...DEFAULT_SETTINGS, maxZ }],
  };
}

/** Returns the same entries for the same options. */
export function generateAddressBookEntries({
  seed,
  count,
}: {
  seed: number;
  count: number;
}): AddressBookEntry[] {
  const random = createRandomSource(seed);
  return Array.from({ length: count }, () => generatePerson(random));
}
