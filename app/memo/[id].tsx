import { useLocalSearchParams } from 'expo-router';

import { EditMemoScreen } from '@/components/memos/memo-editor-screens';

export default function EditMemoRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditMemoScreen key={id} memoId={id} />;
}
