import { useEffect, useState } from 'react';

import type { AddressBookEntry } from '@/lib/import/address-book-entry';
import { buildImportList, type ImportList } from '@/lib/import/import-list';
import {
  useApplication,
  useApplicationState,
} from '@/lib/state/application-context';

/**
 * Returns the latest list that is complete, or undefined before the first. It follows
 * the stored contacts, which an Undo can change, except while `isPaused`.
 */
export function useImportList(
  entries: readonly AddressBookEntry[] | undefined,
  isPaused: boolean,
): ImportList | undefined {
  const { locale } = useApplication().services;
  const contacts = useApplicationState((state) =>
    isPaused ? undefined : state.contacts,
  );
  const [list, setList] = useState<ImportList>();

  useEffect(() => {
    if (!entries || !contacts) return;
    let isCurrent = true;
    void buildImportList(entries, [...contacts.values()], locale).then(
      (nextList) => {
        if (isCurrent) setList(nextList);
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [entries, contacts, locale]);

  return list;
}
