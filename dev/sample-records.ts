import { PINNED_SAMPLE_CONTACTS } from '@/dev/sample-pinned-contacts';
import { UNPINNED_SAMPLE_CONTACTS } from '@/dev/sample-unpinned-contacts';
import type { Contact } from '@/lib/contacts/contact-schema';
import { getPaperColourByIndex } from '@/lib/contacts/paper-colour';
import type { Label } from '@/lib/labels/label-schema';
import type { Memo } from '@/lib/memos/memo-schema';
import { DEFAULT_SETTINGS } from '@/lib/settings/settings-schema';
import type { CollectionName, RecordTypes } from '@/lib/storage/collections';

export type RecordArrays = { [Name in CollectionName]: RecordTypes[Name][] };

const LABELS: Pick<Label, 'id' | 'name' | 'tapeColour'>[] = [
  { id: 'work', name: 'Work', tapeColour: 'sky' },
  { id: 'family', name: 'Family', tapeColour: 'mint' },
  { id: 'friends', name: 'Friends', tapeColour: 'lilac' },
  { id: 'services', name: 'Services', tapeColour: 'kraft' },
  { id: 'follow-up', name: 'Follow up', tapeColour: 'coral' },
  { id: 'sailing-club', name: 'Sailing club', tapeColour: 'yellow' },
];

/** Newest first. */
const MEMOS: Omit<Memo, 'createdAt' | 'updatedAt'>[] = [
  {
    id: 'floor-plan',
    text: 'Send the floor plan',
    colour: 'yellow',
    contactId: 'dana-ruiz',
    done: false,
  },
  {
    id: 'check-up',
    text: 'Book a check-up before June',
    colour: 'mint',
    contactId: 'amara-okafor',
    done: false,
  },
  {
    id: 'flowers',
    text: 'Order flowers for Sunday',
    colour: 'coral',
    contactId: 'mum',
    done: false,
  },
  {
    id: 'boiler-quote',
    text: 'Ask for the boiler quote',
    colour: 'sky',
    done: false,
  },
  {
    id: 'regatta',
    text: 'Regatta entry closes Friday',
    colour: 'lilac',
    contactId: 'zoe-lindqvist',
    done: false,
  },
  { id: 'stamps', text: 'Buy stamps', colour: 'yellow', done: false },
  {
    id: 'umbrella',
    text: 'Return her umbrella',
    colour: 'coral',
    contactId: 'dana-ruiz',
    done: true,
  },
  {
    id: 'pitch',
    text: 'Book the pitch for Thursday',
    colour: 'mint',
    contactId: 'dev-patel',
    done: true,
  },
  {
    id: 'library-books',
    text: 'Renew the library books',
    colour: 'sky',
    done: true,
  },
];

/** The years are leap years, so the date is valid on 29 February too. */
const UPCOMING_BIRTHDAYS: Partial<
  Record<string, { dayOffset: number; year: number }>
> = {
  'dev-patel': { dayOffset: 0, year: 1992 },
  mum: { dayOffset: 5, year: 1960 },
};

function addDays(date: Date, dayCount: number): Date {
  const result = new Date(date);
  result.setDate(date.getDate() + dayCount);
  return result;
}

function getUpcomingBirthday(contactId: string, today: Date): Partial<Contact> {
  const birthday = UPCOMING_BIRTHDAYS[contactId];
  if (!birthday) return {};
  const date = addDays(today, birthday.dayOffset);
  return {
    birthdayMonth: date.getMonth() + 1,
    birthdayDay: date.getDate(),
    birthdayYear: birthday.year,
  };
}

/** Returns a small, realistic data set whose dates are relative to `today`. */
export function createSampleRecords(today: Date): RecordArrays {
  const createdAt = addDays(today, -30).toISOString();
  const samples = [...PINNED_SAMPLE_CONTACTS, ...UNPINNED_SAMPLE_CONTACTS];
  const pinnedCount = PINNED_SAMPLE_CONTACTS.length;
  const contacts: Contact[] = [];
  const contactLabels: RecordArrays['contactLabels'] = [];

  samples.forEach(({ labelIds, ...fields }, index) => {
    const pinned = index < pinnedCount;
    contacts.push({
      notes: '',
      colour: getPaperColourByIndex(index),
      pinned,
      x: 0,
      y: 0,
      z: pinned ? index + 1 : 0,
      tilt: ((index * 5) % 13) - 6,
      createdAt,
      updatedAt: createdAt,
      ...fields,
      ...getUpcomingBirthday(fields.id, today),
    });
    contactLabels.push(
      ...labelIds.map((labelId) => ({ contactId: fields.id, labelId })),
    );
  });

  return {
    contacts,
    contactLabels,
    labels: LABELS.map((label, order) => ({ ...label, order, createdAt })),
    memos: MEMOS.map((memo, index) => {
      const timestamp = addDays(today, -1 - index).toISOString();
      return {
        ...memo,
        ...(memo.done && { doneAt: timestamp }),
        createdAt: timestamp,
        updatedAt: timestamp,
      };
    }),
    settings: [{ ...DEFAULT_SETTINGS, boardScale: 0.8, maxZ: pinnedCount }],
  };
}
