import type { Label } from '@/lib/labels/label-schema';
import {
  formatDuplicateLabelMessage,
  getLabelNameKey,
} from '@/lib/labels/label-name';
import type { Records } from '@/lib/state/record-changes';
import { selectPinnedCount } from '@/lib/state/selectors';
import { formatNumber } from '@/lib/text/format-count';

export const RECORD_LIMITS = {
  contacts: {
    maxCount: 20_000,
    getCount: (records: Records) => records.contacts.size,
    describe: (count: string) => `Pinfolk holds up to ${count} contacts`,
  },
  pinnedCards: {
    maxCount: 1000,
    getCount: selectPinnedCount,
    describe: (count: string) => `The board holds up to ${count} cards`,
  },
  memos: {
    maxCount: 10_000,
    getCount: (records: Records) => records.memos.size,
    describe: (count: string) => `Pinfolk holds up to ${count} memos`,
  },
  labels: {
    maxCount: 200,
    getCount: (records: Records) => records.labels.size,
    describe: (count: string) => `Pinfolk holds up to ${count} labels`,
  },
};

type RecordLimit = (typeof RECORD_LIMITS)[keyof typeof RECORD_LIMITS];

/** Returns the message of `limit` if adding `addedCount` to `records` exceeds it. */
export function findLimitViolation(
  limit: RecordLimit,
  records: Records,
  addedCount: number,
): string | undefined {
  const isExceeded =
    addedCount > 0 && limit.getCount(records) + addedCount > limit.maxCount;
  return isExceeded ? limit.describe(formatNumber(limit.maxCount)) : undefined;
}

function findDuplicateLabelName(
  before: Records,
  after: Records,
): Label | undefined {
  if (after.labels === before.labels) return undefined;
  const labels = [...after.labels.values()];
  const namedLabels = labels.filter(
    ({ id, name }) => before.labels.get(id)?.name !== name,
  );
  return namedLabels.find((namedLabel) => {
    const nameKey = getLabelNameKey(namedLabel.name);
    return labels.some(
      (label) =>
        label !== namedLabel && getLabelNameKey(label.name) === nameKey,
    );
  });
}

/** Returns the message for the first rule that going from `before` to `after` breaks. */
export function findRuleViolation(
  before: Records,
  after: Records,
): string | undefined {
  for (const limit of Object.values(RECORD_LIMITS)) {
    const message = findLimitViolation(
      limit,
      before,
      limit.getCount(after) - limit.getCount(before),
    );
    if (message) return message;
  }
  const duplicateLabel = findDuplicateLabelName(before, after);
  return duplicateLabel && formatDuplicateLabelMessage(duplicateLabel.name);
}
