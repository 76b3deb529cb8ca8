import { useApplicationState } from '@/lib/state/application-context';

export function useContactName(
  contactId: string | null | undefined,
): string | undefined {
  return useApplicationState((state) =>
    contactId ? state.contacts.get(contactId)?.name : undefined,
  );
}
