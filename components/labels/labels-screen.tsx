import Plus from 'lucide-react-native/icons/plus';

import { LabelList } from '@/components/labels/label-list';
import { NoLabels } from '@/components/labels/label-suggestions';
import { IconButton } from '@/components/ui/icon-button';
import { ScreenHeader } from '@/components/ui/screen-header';
import { TabScreen } from '@/components/ui/tab-screen';
import { useNavigator } from '@/components/ui/use-navigator';
import { useApplicationState } from '@/lib/state/application-context';
import { selectSortedLabels } from '@/lib/state/selectors';
import { formatCount } from '@/lib/text/format-count';

export function LabelsScreen() {
  const { openNewLabel } = useNavigator();
  const labels = useApplicationState(selectSortedLabels);
  const hasLabels = labels.length > 0;
  return (
    <TabScreen>
      <ScreenHeader
        title="Labels"
        subtitle={hasLabels ? formatCount(labels.length, 'label') : undefined}
      >
        <IconButton
          label="New label"
          icon={Plus}
          variant="primary"
          onPress={() => openNewLabel()}
        />
      </ScreenHeader>
      {hasLabels ? <LabelList labels={labels} /> : <NoLabels />}
    </TabScreen>
  );
}
