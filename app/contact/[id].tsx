import { useLocalSearchParams } from 'expo-router';

import { ContactScreen } from '@/components/contact-sheet/contact-screens';

export default function ContactRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ContactScreen key={id} contactId={id} />;
}
