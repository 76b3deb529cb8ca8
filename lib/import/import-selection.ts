import type { ListedCandidate } from '@/lib/import/import-list';

export interface SelectionSummary {
  /** Whether Select all has nothing left to add, and so clears the results instead. */
  isComplete: boolean;
  /** Whether every result is an unselected likely duplicate, or there is no result. */
  isToggleDisabled: boolean;
  unselectedDuplicateCount: number;
}

/** Describes the part of `selectedIds` that is among the search `results`. */
export function summarizeSelection(
  selectedIds: ReadonlySet<string>,
  results: readonly ListedCandidate[],
): SelectionSummary {
  const unselected = results.filter(({ id }) => !selectedIds.has(id));
  const unselectedDuplicateCount = unselected.filter(
    ({ status }) => status === 'likely-duplicate',
  ).length;
  const isToggleDisabled = unselectedDuplicateCount === results.length;
  return {
    isComplete:
      !isToggleDisabled && unselectedDuplicateCount === unselected.length,
    isToggleDisabled,
    unselectedDuplicateCount,
  };
}

/** Selects the `results` other than likely duplicates or, if they are selected, clears all `results`. */
export function toggleAllResults(
  selectedIds: ReadonlySet<string>,
  results: readonly ListedCandidate[],
): ReadonlySet<string> {
  const { isComplete } = summarizeSelection(selectedIds, results);
  const nextIds = new Set(selectedIds);
  for (const { id, status } of results) {
    if (isComplete) nextIds.delete(id);
    else if (status !== 'likely-duplicate') nextIds.add(id);
  }
  return nextIds;
}

export function toggleSelectedId(
  selectedIds: ReadonlySet<string>,
  id: string,
): ReadonlySet<string> {
  const nextIds = new Set(selectedIds);
  if (!nextIds.delete(id)) nextIds.add(id);
  return nextIds;
}
