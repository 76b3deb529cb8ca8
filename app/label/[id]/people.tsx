import { useLocalSearchParams } from 'expo-router';

import { LabelPeopleScreen } from '@/components/labels/label-people-screen';

export default function LabelPeopleRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <LabelPeopleScreen labelId={id} />;
}
