import SearchX from 'lucide-react-native/icons/search-x';

import { EmptyState } from '@/components/ui/empty-state';

export function NoSearchResults({ query }: { query: string }) {
  return (
    <EmptyState
      icon={SearchX}
      colour="lilac"
      title="No one found"
      message={`Nothing matches “${query}”. Try part of a name, a job, a number or a note.`}
    />
  );
}
