import type { Point } from '@/lib/board/geometry';
import type { Memo } from '@/lib/memos/memo-schema';

/** A memo that is stored as done and is still animating out of the grid. */
export interface MemoFold {
  memo: Memo;
  /** The top-left corner of its square at the tick, in the grid's viewport. */
  origin: Point;
  /** The cell that it occupies while its corner folds. Absent once it shrinks. */
  gridIndex?: number;
}

/** Returns `openMemos` with each memo that still occupies a cell at its `gridIndex`. */
export function getGridMemos(
  openMemos: readonly Memo[],
  folds: readonly MemoFold[],
): readonly Memo[] {
  const occupiedCells = folds
    .flatMap(({ memo, gridIndex }) =>
      gridIndex === undefined ? [] : [{ memo, gridIndex }],
    )
    .sort((left, right) => left.gridIndex - right.gridIndex);

  const gridMemos = [...openMemos];
  for (const { memo, gridIndex } of occupiedCells)
    gridMemos.splice(gridIndex, 0, memo);
  return gridMemos;
}

/** Frees the cell of `memoId`, which moves the cells after it back by one. */
export function releaseGridCell(
  folds: readonly MemoFold[],
  memoId: string,
): readonly MemoFold[] {
  const releasedIndex = folds.find(({ memo }) => memo.id === memoId)?.gridIndex;
  if (releasedIndex === undefined) return folds;

  return folds.map((fold) => {
    const { gridIndex } = fold;
    if (gridIndex === undefined || gridIndex < releasedIndex) return fold;
    return {
      ...fold,
      gridIndex: gridIndex === releasedIndex ? undefined : gridIndex - 1,
    };
  });
}
