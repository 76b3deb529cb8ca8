import { useState } from 'react';

import { useHardwareBack } from '@/components/ui/use-hardware-back';

type Entries = readonly { id: string }[];

function filterCheckedIds(
  entries: Entries,
  checkedIds: ReadonlySet<string> | undefined,
): string[] {
  return checkedIds
    ? entries.map(({ id }) => id).filter((id) => checkedIds.has(id))
    : [];
}

/**
 * Holds the selection mode. A checked contact that the search or a filter hides stays
 * checked, but is not in `selectedIds` until it is listed again.
 */
export function useSelection(entries: Entries, listedEntries: Entries) {
  const [checkedIds, setCheckedIds] = useState<ReadonlySet<string>>();
  const isActive = checkedIds !== undefined;
  const selectedIds = filterCheckedIds(listedEntries, checkedIds);
  const isAllSelected =
    selectedIds.length > 0 && selectedIds.length === listedEntries.length;

  function setChecked(ids: readonly string[], isChecked: boolean) {
    setCheckedIds((currentIds) => {
      const nextIds = new Set(currentIds);
      for (const id of ids) {
        if (isChecked) nextIds.add(id);
        else nextIds.delete(id);
      }
      return nextIds;
    });
  }

  const exitMode = () => setCheckedIds(undefined);
  useHardwareBack(exitMode, isActive);

  return {
    isActive,
    /** Undefined outside the mode. */
    checkedIds,
    /** The contacts that a bulk action applies to: checked and listed. */
    selectedIds,
    hiddenCount:
      filterCheckedIds(entries, checkedIds).length - selectedIds.length,
    isAllSelected,
    enterMode: () => setCheckedIds(new Set()),
    exitMode,
    /** Also enters the mode. */
    setChecked,
    toggleAll: () =>
      setChecked(
        listedEntries.map(({ id }) => id),
        !isAllSelected,
      ),
  };
}

export type Selection = ReturnType<typeof useSelection>;
