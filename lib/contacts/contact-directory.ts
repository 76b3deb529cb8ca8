import { mergeSorted } from '@/lib/contacts/merge-sorted';
import {
  createNameOrder,
  type NamedRecord,
  type SortKey,
} from '@/lib/contacts/name-order';
import {
  areSearchFieldsEqual,
  createSearchKey,
  type SearchFields,
  type SearchKey,
} from '@/lib/search/search-entries';

/** The most contacts that one `buildSlice` call adds or updates. */
export const BUILD_SLICE_SIZE = 250;

export type DirectoryRecord = NamedRecord & SearchFields;

/** Holds no reference to its record, so it outlives changes to position or colour. */
export type DirectoryEntry = Readonly<SortKey & SearchKey>;

/** Caches the latest map only: use one directory for each collection, keyed by id. */
export interface ContactDirectory<T extends DirectoryRecord> {
  /**
   * Returns the entries of `contacts` in A–Z order. The array keeps its identity until
   * a contact is added or removed, or a searchable field changes.
   */
  getEntries: (contacts: ReadonlyMap<string, T>) => readonly DirectoryEntry[];
  /**
   * Does a bounded part of the work of `getEntries`, and returns true once none is
   * left. `contacts` may change between calls, and `getEntries` may run at any time.
   */
  buildSlice: (contacts: ReadonlyMap<string, T>) => boolean;
}

export function createContactDirectory<T extends DirectoryRecord>(
  locale: string,
): ContactDirectory<T> {
  const { getSection, compareSortKeys } = createNameOrder(locale);
  const indexedRecords = new Map<string, T>();
  let entries: readonly DirectoryEntry[] = [];
  let fullyIndexedContacts: ReadonlyMap<string, T> | undefined;

  function createEntry(record: T): DirectoryEntry {
    const { id, name } = record;
    const { searchText, phoneDigits } = createSearchKey(record);
    return { id, name, section: getSection(name), searchText, phoneDigits };
  }

  function findChangedRecords(contacts: ReadonlyMap<string, T>): T[] {
    const changedRecords: T[] = [];
    contacts.forEach((record, id) => {
      const indexedRecord = indexedRecords.get(id);
      if (indexedRecord === record) return;
      if (!indexedRecord || !areSearchFieldsEqual(indexedRecord, record)) {
        changedRecords.push(record);
      }
    });
    return changedRecords;
  }

  function removeMissingRecords(contacts: ReadonlyMap<string, T>): void {
    indexedRecords.forEach((_record, id) => {
      if (!contacts.has(id)) indexedRecords.delete(id);
    });
    if (indexedRecords.size < entries.length) {
      entries = entries.filter(({ id }) => indexedRecords.has(id));
    }
  }

  function indexRecords(records: readonly T[]): void {
    const unsortedEntries = new Map<string, DirectoryEntry>();
    for (const record of records) {
      indexedRecords.set(record.id, record);
      unsortedEntries.set(record.id, createEntry(record));
    }
    const sortedEntries: DirectoryEntry[] = [];
    for (const entry of entries) {
      const updatedEntry = unsortedEntries.get(entry.id);
      if (!updatedEntry) {
        sortedEntries.push(entry);
      } else if (updatedEntry.name === entry.name) {
        // An unchanged name keeps its position, with no collator call.
        sortedEntries.push(updatedEntry);
        unsortedEntries.delete(entry.id);
      }
    }
    const addedEntries = [...unsortedEntries.values()].sort(compareSortKeys);
    entries = mergeSorted(sortedEntries, addedEntries, compareSortKeys);
  }

  function updateEntries(
    contacts: ReadonlyMap<string, T>,
    maxRecordCount: number,
  ): boolean {
    if (contacts === fullyIndexedContacts) return true;
    removeMissingRecords(contacts);
    const changedRecords = findChangedRecords(contacts);
    if (changedRecords.length > 0) {
      indexRecords(changedRecords.slice(0, maxRecordCount));
    }
    const isComplete = changedRecords.length <= maxRecordCount;
    fullyIndexedContacts = isComplete ? contacts : undefined;
    return isComplete;
  }

  return {
    getEntries(contacts) {
      updateEntries(contacts, Infinity);
      return entries;
    },
    buildSlice: (contacts) => updateEntries(contacts, BUILD_SLICE_SIZE),
  };
}
