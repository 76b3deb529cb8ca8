import { NotFoundScreen } from '@/components/shell/not-found-screen';

export function LabelNotFoundScreen() {
  return (
    <NotFoundScreen
      title="This label is gone"
      message="It may have been deleted. The people who had it are still in your Index."
    />
  );
}
