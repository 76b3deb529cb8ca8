import type { Settings } from '@/lib/settings/settings-schema';
import type { Application } from '@/lib/state/application';
import {
  applyChanges,
  getChangedIds,
  getReferenceRepairs,
  isChangedByPatch,
  RECORD_COLLECTION_NAMES,
  type RecordChanges,
  type RecordCollectionName,
  type Records,
} from '@/lib/state/record-changes';
import { findRuleViolation } from '@/lib/state/record-limits';
import { showNotice } from '@/lib/state/toasts';
import type { RecordTypes } from '@/lib/storage/collections';

export interface Changes extends RecordChanges {
  settings?: Partial<Settings>;
}

/** `before` is undefined for a created record, `after` for a deleted one. */
export interface RecordDiff<StoredRecord> {
  id: string;
  before: StoredRecord | undefined;
  after: StoredRecord | undefined;
}

export type RecordDiffs = {
  [Name in RecordCollectionName]: RecordDiff<RecordTypes[Name]>[];
};

function canLeaveDanglingReference({
  contacts,
  labels,
  contactLabels,
  memos,
}: RecordChanges): boolean {
  return [
    contacts?.remove,
    labels?.remove,
    contactLabels?.put,
    memos?.put,
  ].some((list) => list?.length);
}

function getDiffs(
  before: Records,
  after: Records,
  changeSets: RecordChanges[],
): RecordDiffs {
  function getCollectionDiffs<Name extends RecordCollectionName>(name: Name) {
    const ids = new Set(
      changeSets.flatMap((changes) => getChangedIds(name, changes[name])),
    );
    return [...ids]
      .map((id) => ({
        id,
        before: before[name].get(id),
        after: after[name].get(id),
      }))
      .filter((diff) => diff.before !== diff.after);
  }
  return {
    contacts: getCollectionDiffs('contacts'),
    labels: getCollectionDiffs('labels'),
    contactLabels: getCollectionDiffs('contactLabels'),
    memos: getCollectionDiffs('memos'),
  };
}

export function hasDiffs(diffs: RecordDiffs): boolean {
  return RECORD_COLLECTION_NAMES.some((name) => diffs[name].length > 0);
}

/**
 * Applies `changes` and the reference repairs that they cause in one state update,
 * and queues the write. If they break a limit or duplicate a label name, it shows
 * the reason, changes nothing and returns undefined.
 */
export function commitChanges(
  app: Application,
  changes: Changes,
): RecordDiffs | undefined {
  const before = app.state.getState();
  const changedRecords = applyChanges(before, changes);
  const repairs = canLeaveDanglingReference(changes)
    ? getReferenceRepairs(changedRecords)
    : {};
  const after = applyChanges(changedRecords, repairs);

  const violation = findRuleViolation(before, after);
  if (violation) {
    showNotice(app, violation);
    return undefined;
  }

  const diffs = getDiffs(before, after, [changes, repairs]);
  for (const name of RECORD_COLLECTION_NAMES) {
    app.writeQueue.enqueueRecords(
      name,
      diffs[name].map(({ id }) => id),
    );
  }
  let { settings } = before;
  if (changes.settings && isChangedByPatch(settings, changes.settings)) {
    settings = { ...settings, ...changes.settings };
    app.writeQueue.enqueueSettings();
  }
  app.state.setState({ ...after, settings });
  void app.writeQueue.flush();
  return diffs;
}
