import type { Contact } from '@/lib/contacts/contact-schema';
import type { Settings } from '@/lib/settings/settings-schema';
import type { Application } from '@/lib/state/application';
import {
  commitChanges,
  hasDiffs,
  type Changes,
  type RecordDiff,
  type RecordDiffs,
} from '@/lib/state/commit';
import {
  isChangedByPatch,
  type CollectionChanges,
} from '@/lib/state/record-changes';
import { dismissToast, showNotice } from '@/lib/state/toasts';

const MAX_HISTORY_LENGTH = 20;

export interface UndoEntry {
  diffs: RecordDiffs;
  /** The text of a toast that offers Undo. Without it, no toast is shown. */
  message?: string;
  /** Whether the Board's Undo button steps through this entry. */
  isBoardAction?: boolean;
  /** Settings to restore together with the records. */
  settings?: Partial<Settings>;
}

/** Returns the earlier value of each field that `diff` changed and nothing has changed since. */
function getRevertPatch<StoredRecord>(
  current: StoredRecord,
  before: StoredRecord,
  after: StoredRecord,
) {
  const patch: Partial<StoredRecord> = {};
  for (const field in { ...before, ...after }) {
    if (before[field] !== after[field] && current[field] === after[field]) {
      patch[field] = before[field];
    }
  }
  return patch;
}

function getPosition({ x, y, z }: Contact) {
  return { x, y, z };
}

/**
 * Reverts `x`, `y` and `z` together, and only if the card has not moved since.
 * Separately, they could combine into a position that the card never had.
 */
function getContactRevertPatch(
  current: Contact,
  before: Contact,
  after: Contact,
): Partial<Contact> {
  const wasMoved = isChangedByPatch(after, getPosition(before));
  const hasMovedSince = current.x !== after.x || current.y !== after.y;
  return {
    ...getRevertPatch(current, before, after),
    ...getPosition(wasMoved && !hasMovedSince ? before : current),
  };
}

function getRevertChanges<StoredRecord>(
  records: ReadonlyMap<string, StoredRecord>,
  diffs: readonly RecordDiff<StoredRecord>[],
  getPatch = getRevertPatch<StoredRecord>,
): CollectionChanges<StoredRecord> {
  const put: StoredRecord[] = [];
  const remove: string[] = [];
  for (const { id, before, after } of diffs) {
    const current = records.get(id);
    if (!before) {
      // A created record that was edited since holds input that Undo must not delete.
      if (current && after && !isChangedByPatch(after, current))
        remove.push(id);
    } else if (!after) {
      if (!current) put.push(before);
    } else if (current) {
      const patch = getPatch(current, before, after);
      if (isChangedByPatch(current, patch)) put.push({ ...current, ...patch });
    }
  }
  return { put, remove };
}

/** Reverts `entry`. Returns what that changed, or undefined if a rule refused it. */
export function revertUndoEntry(
  app: Application,
  entry: UndoEntry,
): RecordDiffs | undefined {
  const state = app.state.getState();
  const diffs = commitChanges(app, {
    contacts: getRevertChanges(
      state.contacts,
      entry.diffs.contacts,
      getContactRevertPatch,
    ),
    labels: getRevertChanges(state.labels, entry.diffs.labels),
    contactLabels: getRevertChanges(
      state.contactLabels,
      entry.diffs.contactLabels,
    ),
    memos: getRevertChanges(state.memos, entry.diffs.memos),
    settings: entry.settings,
  });
  if (diffs) {
    app.state.setState({
      undoHistory: state.undoHistory.filter((other) => other !== entry),
    });
    if (state.toasts.some(({ message }) => message === entry.message))
      dismissToast(app, 'notice');
  }
  return diffs;
}

/** Makes `entry` available to the Board's Undo button, a toast, or both. */
export function recordUndoEntry(app: Application, entry: UndoEntry): void {
  if (!hasDiffs(entry.diffs)) return;
  if (entry.isBoardAction) {
    app.state.setState(({ undoHistory }) => ({
      undoHistory: [...undoHistory, entry].slice(-MAX_HISTORY_LENGTH),
    }));
  }
  if (entry.message) {
    showNotice(app, entry.message, {
      title: 'Undo',
      onPress: () => revertUndoEntry(app, entry),
    });
  }
}

/** Commits `changes` as one undo step. Returns false if a rule refused them. */
export function commitUndoableChanges(
  app: Application,
  changes: Changes,
  options: Omit<UndoEntry, 'diffs'>,
): boolean {
  const diffs = commitChanges(app, changes);
  if (diffs) recordUndoEntry(app, { ...options, diffs });
  return diffs !== undefined;
}
