import { ScreenHeader } from '@/components/ui/screen-header';
import { TabScreen } from '@/components/ui/tab-screen';

export default function LabelsRoute() {
  return (
    <TabScreen>
      <ScreenHeader title="Labels" />
    </TabScreen>
  );
}
