import { useLocalSearchParams } from 'expo-router';

import { LabelBoardScreen } from '@/components/labels/label-board-screen';

export default function LabelBoardRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <LabelBoardScreen labelId={id} />;
}
