import { useRef } from 'react';

import { useForegroundListener } from '@/components/ui/use-foreground-listener';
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
  const revertDraftRef = useRef<() => void>(undefined);

  useForegroundListener((isInForeground) => {
    if (isInForeground) {
      revertDraftRef.current?.();
      revertDraftRef.current = undefined;
    } else if (unsavedFields && !revertDraftRef.current) {
      revertDraftRef.current = saveMemoDraft(app, memoId, unsavedFields);
    }
  });
}
