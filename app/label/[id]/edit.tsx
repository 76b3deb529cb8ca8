import { useLocalSearchParams } from 'expo-router';

import { EditLabelScreen } from '@/components/labels/label-editor-screens';

export default function EditLabelRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditLabelScreen labelId={id} />;
}
