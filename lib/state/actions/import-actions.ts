import type { Contact } from '@/lib/contacts/contact-schema';
import {
  mergeImportedFields,
  type ImportCandidate,
} from '@/lib/import/import-candidate';
import {
  formatImportCounts,
  planImport,
  type ImportCounts,
  type ImportStep,
  type ReimportPolicy,
} from '@/lib/import/import-plan';
import { processInBatches } from '@/lib/import/process-in-batches';
import {
  buildNewContact,
  patchContacts,
} from '@/lib/state/actions/contact-actions';
import { getPinChanges } from '@/lib/state/actions/pin-actions';
import type { Application } from '@/lib/state/application';
import { commitChanges, type RecordDiff } from '@/lib/state/commit';
import { findLimitViolation, RECORD_LIMITS } from '@/lib/state/record-limits';
import { showNotice } from '@/lib/state/toasts';
import { recordUndoEntry } from '@/lib/state/undo';
import { formatNumber } from '@/lib/text/format-count';

const IMPORT_BATCH_SIZE = 500;

const importingApplications = new WeakSet<Application>();

interface ImportOptions {
  reimportPolicy: ReimportPolicy;
  /** Pins the created and the updated contacts. */
  shouldPin: boolean;
  /** Called once the import is accepted, and again after each batch. */
  onProgress?: (progress: ImportProgress) => void;
}

export interface ImportProgress {
  completedCount: number;
  totalCount: number;
}

function findImportLimitViolation(
  app: Application,
  steps: readonly ImportStep[],
  shouldPin: boolean,
): string | undefined {
  const state = app.state.getState();
  const additions = [
    {
      limit: RECORD_LIMITS.contacts,
      count: steps.filter(({ contact }) => !contact).length,
    },
    {
      limit: RECORD_LIMITS.pinnedCards,
      count: shouldPin
        ? steps.filter(({ contact }) => !contact?.pinned).length
        : 0,
    },
  ];
  for (const { limit, count } of additions) {
    const violation = findLimitViolation(limit, state, count);
    if (!violation) continue;
    const freeCount = limit.maxCount - limit.getCount(state);
    return freeCount > 0
      ? `${violation}, so there is room for ${formatNumber(freeCount)} more. No one was imported.`
      : `${violation} and is full. No one was imported.`;
  }
  return undefined;
}

/** Returns the contact of each step after the import. An unchanged one keeps its identity. */
function buildImportedContacts(
  app: Application,
  steps: readonly ImportStep[],
): Contact[] {
  const { contacts } = app.state.getState();
  let createdCount = 0;
  return steps.map(({ candidate, contact }) => {
    // The user can edit or delete the contact between two batches.
    const currentContact = contact && contacts.get(contact.id);
    if (currentContact) {
      const [updatedContact] = patchContacts(app, [currentContact], () =>
        mergeImportedFields(currentContact, candidate),
      );
      return updatedContact ?? currentContact;
    }
    const newContact = buildNewContact(app, createdCount++);
    return {
      ...newContact,
      ...mergeImportedFields(newContact, candidate),
      deviceContactId: candidate.id,
    };
  });
}

/** Commits the steps in batches. Stops at a batch that a limit refuses. */
async function commitSteps(
  app: Application,
  steps: readonly ImportStep[],
  { shouldPin, onProgress }: ImportOptions,
) {
  const diffs: RecordDiff<Contact>[] = [];
  const totalCount = steps.length;
  let completedCount = 0;
  let isRefused = false;
  onProgress?.({ completedCount, totalCount });

  // One call must assign all card positions. The pinned limit bounds that batch.
  const batchSize = shouldPin ? totalCount : IMPORT_BATCH_SIZE;
  await processInBatches(steps, batchSize, async (batch) => {
    if (isRefused) return;
    const contacts = buildImportedContacts(app, batch);
    const pinChanges = shouldPin ? getPinChanges(app, contacts) : undefined;
    const batchDiffs = commitChanges(app, {
      contacts: { put: [...contacts, ...(pinChanges?.contacts.put ?? [])] },
      settings: pinChanges?.settings,
    });
    if (!batchDiffs) {
      isRefused = true;
      return;
    }
    diffs.push(...batchDiffs.contacts);
    await app.writeQueue.flush();
    completedCount += batch.length;
    onProgress?.({ completedCount, totalCount });
  });
  return { diffs, completedCount };
}

function reportImport(
  app: Application,
  diffs: RecordDiff<Contact>[],
  counts: ImportCounts,
): void {
  const summary = formatImportCounts(counts);
  if (diffs.length === 0) {
    showNotice(app, summary);
    return;
  }
  // The write queue shows its own "Couldn't save" toast, with Retry.
  const isSaved = app.state.getState().saveStatus !== 'failed';
  recordUndoEntry(app, {
    diffs: { contacts: diffs, labels: [], contactLabels: [], memos: [] },
    message: isSaved ? summary : `${summary}, but not saved yet`,
  });
}

/**
 * Imports `candidates` as one undo step and shows the result. Resolves to undefined,
 * with nothing changed, if they exceed a limit or another import is in progress.
 */
export async function importContacts(
  app: Application,
  candidates: readonly ImportCandidate[],
  options: ImportOptions,
): Promise<ImportCounts | undefined> {
  if (candidates.length === 0 || importingApplications.has(app)) {
    return undefined;
  }
  const plan = planImport(candidates, app.state.getState().contacts.values());
  const steps = plan.filter(
    ({ contact }) => !contact || options.reimportPolicy === 'update',
  );
  const violation = findImportLimitViolation(app, steps, options.shouldPin);
  if (violation) {
    showNotice(app, violation);
    return undefined;
  }

  importingApplications.add(app);
  try {
    const { diffs, completedCount } = await commitSteps(app, steps, options);
    const createdCount = diffs.filter(({ before }) => !before).length;
    const counts = {
      createdCount,
      updatedCount: diffs.length - createdCount,
      unchangedCount: completedCount - diffs.length,
      skippedCount: plan.length - completedCount,
    };
    reportImport(app, diffs, counts);
    return counts;
  } finally {
    importingApplications.delete(app);
  }
}
