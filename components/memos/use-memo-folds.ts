import { useState } from 'react';

import { releaseGridCell, type MemoFold } from '@/lib/memos/memo-folds';
import { setMemoDone } from '@/lib/state/actions/memo-actions';
import { useApplication } from '@/lib/state/application-context';

/** Ticks and un-ticks memos, and tracks the ones that are animating out of the grid. */
export function useMemoFolds() {
  const app = useApplication();
  const [folds, setFolds] = useState<readonly MemoFold[]>([]);

  function removeFold(memoId: string) {
    setFolds((current) => current.filter(({ memo }) => memo.id !== memoId));
  }

  return {
    folds,
    removeFold,
    releaseCell: (memoId: string) =>
      setFolds((current) => releaseGridCell(current, memoId)),
    completeMemo: (fold: MemoFold) => {
      // Two taps can arrive before the render that checks the box.
      if (app.state.getState().memos.get(fold.memo.id)?.done) return;
      setMemoDone(app, fold.memo.id, true);
      app.services.playHaptic('success');
      setFolds((current) => [...current, fold]);
    },
    reopenMemo: (memoId: string) => {
      setMemoDone(app, memoId, false);
      removeFold(memoId);
    },
  };
}

export type MemoFolds = ReturnType<typeof useMemoFolds>;
