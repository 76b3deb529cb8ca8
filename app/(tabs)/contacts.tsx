import { ScreenHeader } from '@/components/ui/screen-header';
import { TabScreen } from '@/components/ui/tab-screen';

export default function IndexRoute() {
  return (
    <TabScreen>
      <ScreenHeader title="Index" />
    </TabScreen>
  );
}
