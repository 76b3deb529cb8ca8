import { useLocalSearchParams } from 'expo-router';

import { NewContactScreen } from '@/components/contact-sheet/contact-screens';

export default function NewContactRoute() {
  const { pinned } = useLocalSearchParams<{ pinned?: string }>();
  return <NewContactScreen isPinned={pinned === 'true'} />;
}
