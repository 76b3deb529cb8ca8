import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

import type { MemoFields } from '@/lib/state/actions/memo-actions';
import { saveMemoDraft } from '@/lib/state/actions/memo-draft-actions';
import { useApplication } from '@/lib/state/application-context';

/**
 * Stores `unsavedFields` as the memo `memoId` while the app is out of the
 * foreground, where the system can end it without notice. Returning restores the
 * earlier record, so that Save and Discard keep their meaning.
 */
export function useBackgroundDraft(
  memoId: string,
  unsavedFields: MemoFields | undefined,
): void {
  const app = useApplication();
  const saveDraft = useEffectEvent(
    () => unsavedFields && saveMemoDraft(app, memoId, unsavedFields),
  );

  useEffect(() => {
    let revertDraft: (() => void) | undefined;
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') {
        revertDraft?.();
        revertDraft = undefined;
      } else {
        // iOS reports `inactive` and then `background`.
        revertDraft ??= saveDraft();
      }
    });
    return () => subscription.remove();
  }, []);
}
