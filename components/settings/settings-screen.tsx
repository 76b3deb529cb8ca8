import Constants from 'expo-constants';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Type from 'lucide-react-native/icons/type';
import { View } from 'react-native';

import { AppearancePicker } from '@/components/settings/appearance-picker';
import { EraseDataRow } from '@/components/settings/erase-data-row';
import { PrivacyNote } from '@/components/settings/privacy-note';
import { SettingsRow } from '@/components/settings/settings-row';
import { SettingsScrollView } from '@/components/settings/settings-scroll-view';
import { Icon } from '@/components/ui/icon';
import { Panel } from '@/components/ui/panel';
import { SheetHeader } from '@/components/ui/sheet-header';
import { SheetScreen } from '@/components/ui/sheet-screen';
import { Text } from '@/components/ui/text';
import { useNavigator } from '@/components/ui/use-navigator';
import { formatInvalidRecordNotice } from '@/lib/settings/invalid-record-notice';
import { useApplicationState } from '@/lib/state/application-context';
import { PANEL_RADIUS } from '@/lib/theme/metrics';
import { createThemedStyles } from '@/lib/theme/theme';

function InvalidRecordNotice() {
  const styles = useStyles();
  const invalidRecordCount = useApplicationState(
    (state) => state.invalidRecordCount,
  );
  if (invalidRecordCount === 0) return null;
  return (
    <View style={styles.notice}>
      <Icon icon={TriangleAlert} colour="warning" />
      <Text variant="captionMedium" colour="warning" style={styles.noticeText}>
        {formatInvalidRecordNotice(invalidRecordCount)}
      </Text>
    </View>
  );
}

export function SettingsScreen() {
  const { openLicences } = useNavigator();
  return (
    <SheetScreen>
      <SheetHeader title="Settings" />
      <SettingsScrollView>
        <InvalidRecordNotice />
        <AppearancePicker />
        <PrivacyNote />
        <Panel>
          <SettingsRow title="Version" icon={Info} hasSeparator>
            <Text colour="textMuted">{Constants.expoConfig?.version}</Text>
          </SettingsRow>
          <SettingsRow title="Font licences" icon={Type} onPress={openLicences}>
            <Icon icon={ChevronRight} colour="textMuted" />
          </SettingsRow>
        </Panel>
        <Panel>
          <EraseDataRow />
        </Panel>
      </SettingsScrollView>
    </SheetScreen>
  );
}

const useStyles = createThemedStyles((colours) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: PANEL_RADIUS,
    backgroundColor: colours.warningBackground,
  },
  noticeText: { flex: 1 },
}));
