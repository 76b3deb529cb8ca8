import type { Memo } from '@/lib/memos/memo-schema';
import { sanitizeMemoText } from '@/lib/memos/memo-text';
import { getTimestamp, type Application } from '@/lib/state/application';
import { commitChanges } from '@/lib/state/commit';
import { commitUndoableChanges } from '@/lib/state/undo';

export type MemoFields = Pick<Memo, 'text' | 'colour' | 'contactId'>;

/** Creates or updates the memo `memoId`. Returns false if the text is empty or a rule refused it. */
export function saveMemo(
  app: Application,
  memoId: string,
  fields: MemoFields,
): boolean {
  const text = sanitizeMemoText(fields.text);
  if (text === '') return false;

  const timestamp = getTimestamp(app);
  const memo: Memo = {
    id: memoId,
    done: false,
    createdAt: timestamp,
    ...app.state.getState().memos.get(memoId),
    text,
    colour: fields.colour,
    contactId: fields.contactId,
    updatedAt: timestamp,
  };
  return commitChanges(app, { memos: { put: [memo] } }) !== undefined;
}

export function setMemoDone(
  app: Application,
  memoId: string,
  done: boolean,
): void {
  const memo = app.state.getState().memos.get(memoId);
  if (!memo || memo.done === done) return;
  const updatedAt = getTimestamp(app);
  commitChanges(app, {
    memos: {
      put: [{ ...memo, done, doneAt: done ? updatedAt : undefined, updatedAt }],
    },
  });
}

export function deleteMemo(app: Application, memoId: string): void {
  commitUndoableChanges(
    app,
    { memos: { remove: [memoId] } },
    { message: 'Memo deleted' },
  );
}
