import { useEffect } from 'react';

import {
  useApplication,
  useApplicationState,
} from '@/lib/state/application-context';
import { dismissToast } from '@/lib/state/toasts';

const NOTICE_TIMEOUT_MS = 7000;

/** Dismisses each notice after its timeout, which a change of screen does not restart. */
export function useNoticeTimeout(): void {
  const app = useApplication();
  const notice = useApplicationState((state) =>
    state.toasts.find(({ kind }) => kind === 'notice'),
  );

  useEffect(() => {
    if (!notice) return;
    const timeout = setTimeout(
      () => dismissToast(app, 'notice'),
      NOTICE_TIMEOUT_MS,
    );
    return () => clearTimeout(timeout);
  }, [app, notice]);
}
