import { saveMemo, type MemoFields } from '@/lib/state/actions/memo-actions';
import type { Application } from '@/lib/state/application';
import { commitChanges } from '@/lib/state/commit';

/**
 * Stores unsaved `fields` as the memo `memoId`. Returns a function that restores
 * the earlier record, or undefined if nothing was stored.
 */
export function saveMemoDraft(
  app: Application,
  memoId: string,
  fields: MemoFields,
): (() => void) | undefined {
  const previousMemo = app.state.getState().memos.get(memoId);
  if (!saveMemo(app, memoId, fields)) return undefined;
  return () => {
    commitChanges(app, {
      memos: previousMemo ? { put: [previousMemo] } : { remove: [memoId] },
    });
  };
}
