import { getContactLabelId } from '@/lib/labels/label-schema';
import {
  COLLECTION_NAMES,
  COLLECTIONS,
  type CollectionName,
  type RecordTypes,
} from '@/lib/storage/collections';

export type RecordCollectionName = Exclude<CollectionName, 'settings'>;

export const RECORD_COLLECTION_NAMES = COLLECTION_NAMES.filter(
  (name) => name !== 'settings',
);

/** Immutable. A record keeps its identity until it changes. */
export type Records = {
  [Name in RecordCollectionName]: ReadonlyMap<string, RecordTypes[Name]>;
};

export interface CollectionChanges<StoredRecord> {
  put?: readonly StoredRecord[];
  remove?: readonly string[];
}

export type RecordChanges = {
  [Name in RecordCollectionName]?: CollectionChanges<RecordTypes[Name]>;
};

function applyCollectionChanges<Name extends RecordCollectionName>(
  name: Name,
  records: Records,
  changes: RecordChanges,
): ReadonlyMap<string, RecordTypes[Name]> {
  const { put = [], remove = [] } = changes[name] ?? {};
  if (put.length === 0 && remove.length === 0) return records[name];

  const collection = new Map<string, RecordTypes[Name]>(records[name]);
  for (const id of remove) collection.delete(id);
  for (const record of put)
    collection.set(COLLECTIONS[name].getId(record), record);
  return collection;
}

export function applyChanges(
  records: Records,
  changes: RecordChanges,
): Records {
  return {
    contacts: applyCollectionChanges('contacts', records, changes),
    labels: applyCollectionChanges('labels', records, changes),
    contactLabels: applyCollectionChanges('contactLabels', records, changes),
    memos: applyCollectionChanges('memos', records, changes),
  };
}

export function getChangedIds<Name extends RecordCollectionName>(
  name: Name,
  changes: RecordChanges[Name],
): string[] {
  const { put = [], remove = [] } = changes ?? {};
  return [...remove, ...put.map(COLLECTIONS[name].getId)];
}

/** Returns the changes that drop each dangling link and unlink each dangling memo. */
export function getReferenceRepairs({
  contacts,
  labels,
  contactLabels,
  memos,
}: Records): RecordChanges {
  const danglingLinks = [...contactLabels.values()].filter(
    ({ contactId, labelId }) =>
      !contacts.has(contactId) || !labels.has(labelId),
  );
  const danglingMemos = [...memos.values()].filter(
    ({ contactId }) => contactId !== undefined && !contacts.has(contactId),
  );
  return {
    contactLabels: { remove: danglingLinks.map(getContactLabelId) },
    memos: {
      put: danglingMemos.map((memo) => ({ ...memo, contactId: undefined })),
    },
  };
}

/** Returns whether `patch` gives any field of `record` a different value. */
export function isChangedByPatch<StoredRecord>(
  record: StoredRecord,
  patch: Partial<StoredRecord>,
): boolean {
  for (const field in patch) {
    if (patch[field] !== record[field]) return true;
  }
  return false;
}
