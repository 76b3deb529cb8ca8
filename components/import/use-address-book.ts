import { useEffect, useState } from 'react';

import { useForegroundListener } from '@/components/ui/use-foreground-listener';
import {
  extendLimitedAccess,
  readAddressBook,
  type AddressBookResult,
} from '@/lib/state/actions/address-book-actions';
import { useApplication } from '@/lib/state/application-context';

/**
 * Asks for permission and reads the address book, and reads it again without a prompt
 * when the app becomes active. `result` is undefined until the first read ends.
 */
export function useAddressBook() {
  const app = useApplication();
  // Each new object starts one read.
  const [request, setRequest] = useState({ canPrompt: true });
  const [result, setResult] = useState<AddressBookResult>();

  useEffect(() => {
    let isCurrent = true;
    void readAddressBook(app, request).then((nextResult) => {
      if (!isCurrent) return;
      // A failed refresh keeps the list, and the selection with it.
      setResult((currentResult) =>
        nextResult.status === 'failed' && currentResult?.entries?.length
          ? currentResult
          : nextResult,
      );
    });
    return () => {
      isCurrent = false;
    };
  }, [app, request]);

  useForegroundListener((isInForeground) => {
    // The permission prompt leaves and enters the foreground before the first result.
    if (isInForeground && result) setRequest({ canPrompt: false });
  });

  return {
    result,
    retryRead: () => {
      setResult(undefined);
      setRequest({ canPrompt: true });
    },
    extendAccess: () => {
      void extendLimitedAccess(app).then(() =>
        setRequest({ canPrompt: false }),
      );
    },
  };
}
