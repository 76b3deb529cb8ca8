import { useLocalSearchParams } from 'expo-router';

import { NewMemoScreen } from '@/components/memos/memo-editor-screens';

export default function NewMemoRoute() {
  const { contactId } = useLocalSearchParams<{ contactId?: string }>();
  return <NewMemoScreen contactId={contactId} />;
}
