import type { z } from 'zod';

import { contactSchema, type Contact } from '@/lib/contacts/contact-schema';
import {
  contactLabelSchema,
  getContactLabelId,
  labelSchema,
  type ContactLabel,
  type Label,
} from '@/lib/labels/label-schema';
import { memoSchema, type Memo } from '@/lib/memos/memo-schema';
import { settingsSchema, type Settings } from '@/lib/settings/settings-schema';

export interface RecordTypes {
  contacts: Contact;
  labels: Label;
  contactLabels: ContactLabel;
  memos: Memo;
  settings: Settings;
}

export type CollectionName = keyof RecordTypes;

/**
 * In write order. Referenced records come first, so an interrupted write leaves
 * at most a dangling reference, which the next load drops.
 */
export const COLLECTION_NAMES: readonly CollectionName[] = [
  'contacts',
  'labels',
  'contactLabels',
  'memos',
  'settings',
];

/** The id of the single record in the `settings` collection. */
const SETTINGS_ID = 'settings';

interface CollectionDefinition<StoredRecord> {
  schema: z.ZodType<StoredRecord>;
  getId: (record: StoredRecord) => string;
}

export const COLLECTIONS: {
  [Name in CollectionName]: CollectionDefinition<RecordTypes[Name]>;
} = {
  contacts: { schema: contactSchema, getId: (contact) => contact.id },
  labels: { schema: labelSchema, getId: (label) => label.id },
  contactLabels: { schema: contactLabelSchema, getId: getContactLabelId },
  memos: { schema: memoSchema, getId: (memo) => memo.id },
  settings: { schema: settingsSchema, getId: () => SETTINGS_ID },
};
