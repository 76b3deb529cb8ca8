import type { Contact } from '@/lib/contacts/contact-schema';
import type { ImportCandidate } from '@/lib/import/import-candidate';
import { createImportedContactFinder } from '@/lib/import/match-contacts';
import { formatNumber, formatPersonCount } from '@/lib/text/format-count';
import { formatList } from '@/lib/text/format-list';

const MAX_LISTED_NAME_COUNT = 3;

/** What to do with a candidate that was imported before. */
export type ReimportPolicy = 'skip' | 'update';

export interface ImportStep {
  candidate: ImportCandidate;
  /** The contact that was imported from `candidate` before, if there is one. */
  contact: Contact | undefined;
}

export interface ImportCounts {
  createdCount: number;
  updatedCount: number;
  unchangedCount: number;
  skippedCount: number;
}

/** Returns one step for each distinct id among `candidates`. */
export function planImport(
  candidates: readonly ImportCandidate[],
  contacts: Iterable<Contact>,
): ImportStep[] {
  const findImportedContact = createImportedContactFinder(contacts);
  const candidatesById = new Map(
    candidates.map((candidate) => [candidate.id, candidate]),
  );
  return Array.from(candidatesById.values(), (candidate) => ({
    candidate,
    contact: findImportedContact(candidate),
  }));
}

/** Returns a summary such as "3 people imported, 1 updated". */
export function formatImportCounts(counts: ImportCounts): string {
  const outcomes = [
    { count: counts.createdCount, text: 'imported' },
    { count: counts.updatedCount, text: 'updated' },
    { count: counts.unchangedCount, text: 'already up to date' },
    { count: counts.skippedCount, text: 'skipped' },
  ];
  return outcomes
    .filter(({ count }) => count > 0)
    .map(({ count, text }, index) => {
      const format = index === 0 ? formatPersonCount : formatNumber;
      return `${format(count)} ${text}`;
    })
    .join(', ');
}

/** Names the first few of `steps`, each with its name in Pinfolk if that differs. */
export function formatReimportedNames(steps: readonly ImportStep[]): string {
  const names = steps
    .slice(0, MAX_LISTED_NAME_COUNT)
    .map(({ candidate, contact }) =>
      contact && contact.name !== candidate.name
        ? `${candidate.name} (“${contact.name}” in Pinfolk)`
        : candidate.name,
    );
  if (steps.length > names.length) {
    names.push(`${formatNumber(steps.length - names.length)} more`);
  }
  return formatList(names);
}
