import { useLocalSearchParams } from 'expo-router';

import { NewLabelScreen } from '@/components/labels/label-editor-screens';

export default function NewLabelRoute() {
  const { contactId } = useLocalSearchParams<{ contactId?: string }>();
  return <NewLabelScreen contactId={contactId} />;
}
