import {
  createContactDirectory,
  type DirectoryEntry,
} from '@/lib/contacts/contact-directory';
import type { Contact } from '@/lib/contacts/contact-schema';
import type { AddressBookEntry } from '@/lib/import/address-book-entry';
import {
  createImportCandidate,
  type ImportCandidate,
} from '@/lib/import/import-candidate';
import {
  createDuplicateIndex,
  createImportedContactFinder,
} from '@/lib/import/match-contacts';
import {
  processInBatches,
  yieldToEventLoop,
} from '@/lib/import/process-in-batches';

const CONTACT_BATCH_SIZE = 1000;
const ENTRY_BATCH_SIZE = 500;

export type ImportStatus = 'new' | 'imported' | 'likely-duplicate';

export interface ListedCandidate extends ImportCandidate {
  status: ImportStatus;
}

/** What the import picker lists. */
export interface ImportList {
  /** By address book id. */
  candidates: ReadonlyMap<string, ListedCandidate>;
  /** In A–Z order. */
  entries: readonly DirectoryEntry[];
}

/**
 * Builds the list in short tasks. Of several entries with one id, the first usable one
 * is listed. A likely duplicate repeats a stored contact or an earlier entry.
 */
export async function buildImportList(
  addressBookEntries: readonly AddressBookEntry[],
  contacts: readonly Contact[],
  locale: string,
): Promise<ImportList> {
  const findImportedContact = createImportedContactFinder(contacts);
  const duplicateIndex = createDuplicateIndex();
  await processInBatches(contacts, CONTACT_BATCH_SIZE, (batch) => {
    for (const contact of batch) duplicateIndex.addPerson(contact);
  });

  function indexCandidate(candidate: ImportCandidate): ImportStatus {
    const isDuplicate = duplicateIndex.addPerson(candidate);
    if (findImportedContact(candidate)) return 'imported';
    return isDuplicate ? 'likely-duplicate' : 'new';
  }

  const candidates = new Map<string, ListedCandidate>();
  await processInBatches(addressBookEntries, ENTRY_BATCH_SIZE, (batch) => {
    for (const entry of batch) {
      const candidate = createImportCandidate(entry);
      if (!candidate || candidates.has(entry.id)) continue;
      candidates.set(entry.id, {
        ...candidate,
        status: indexCandidate(candidate),
      });
    }
  });

  const directory = createContactDirectory<ListedCandidate>(locale);
  while (!directory.buildSlice(candidates)) await yieldToEventLoop();
  return { candidates, entries: directory.getEntries(candidates) };
}

/** Returns the candidates of `entries`, in the order of `entries`. */
export function getListedCandidates(
  { candidates }: ImportList,
  entries: readonly DirectoryEntry[],
): ListedCandidate[] {
  return entries
    .map(({ id }) => candidates.get(id))
    .filter((candidate) => candidate !== undefined);
}
