import { ScreenHeader } from '@/components/ui/screen-header';
import { TabScreen } from '@/components/ui/tab-screen';

export default function MemosRoute() {
  return (
    <TabScreen>
      <ScreenHeader title="Memos" />
    </TabScreen>
  );
}
