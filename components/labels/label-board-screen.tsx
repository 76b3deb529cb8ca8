import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LabelBoardGrid } from '@/components/labels/label-board-grid';
import { LabelHeading } from '@/components/labels/label-heading';
import { LabelNotFoundScreen } from '@/components/labels/label-not-found-screen';
import { Button } from '@/components/ui/button';
import { CorkTexture } from '@/components/ui/cork-texture';
import { FloatingBar } from '@/components/ui/floating-bar';
import { FRAME_WIDTH, FramedScreen } from '@/components/ui/framed-screen';
import { IconButton } from '@/components/ui/icon-button';
import { Paper } from '@/components/ui/paper';
import { PinHead } from '@/components/ui/pin-head';
import { ScreenHeaderRow } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import { useNavigator } from '@/components/ui/use-navigator';
import { useApplicationState } from '@/lib/state/application-context';
import { selectLabelContactCount } from '@/lib/state/selectors';
import { SCREEN_MARGIN } from '@/lib/theme/metrics';

const TOOLBAR_HEIGHT = 56;

function NoPeople({ bottomInset }: { bottomInset: number }) {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={[styles.noPeople, { paddingBottom: bottomInset }]}
    >
      <Paper colour="yellow" tilt={-2.5} style={styles.note}>
        <Text
          role="heading"
          variant="heading"
          colour="onPaper"
          style={styles.noteText}
        >
          No one here yet
        </Text>
        <Text colour="onPaperMuted" style={styles.noteText}>
          Tap Add people and tick everyone who belongs under this label.
        </Text>
        <PinHead colour="coral" />
      </Paper>
    </ScrollView>
  );
}

export function LabelBoardScreen({ labelId }: { labelId: string }) {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const { closeScreen, openLabelPeople } = useNavigator();
  const label = useApplicationState((state) => state.labels.get(labelId));
  const hasPeople = useApplicationState(
    (state) => selectLabelContactCount(state, labelId) > 0,
  );
  if (!label) return <LabelNotFoundScreen />;

  // Both are measured from the bottom edge of the cork.
  const toolbarBottom = Math.max(insets.bottom - 8, SCREEN_MARGIN);
  const toolbarTop = toolbarBottom + TOOLBAR_HEIGHT;

  return (
    <FramedScreen
      toastOffset={FRAME_WIDTH + toolbarTop}
      header={
        <ScreenHeaderRow>
          <IconButton
            label="Back"
            icon={ChevronLeft}
            variant="onWood"
            onPress={closeScreen}
          />
          <LabelHeading label={label} isOnWood />
        </ScreenHeaderRow>
      }
    >
      <CorkTexture width={window.width} height={window.height} />
      {hasPeople ? (
        <LabelBoardGrid
          label={label}
          bottomInset={toolbarTop + SCREEN_MARGIN}
        />
      ) : (
        <NoPeople bottomInset={toolbarTop + SCREEN_MARGIN} />
      )}
      <FloatingBar style={[styles.toolbar, { bottom: toolbarBottom }]}>
        <Button
          title="Add people"
          icon={UserPlus}
          size="compact"
          onPress={() => openLabelPeople(labelId)}
          style={styles.addButton}
        />
      </FloatingBar>
    </FramedScreen>
  );
}

const styles = StyleSheet.create({
  toolbar: { height: TOOLBAR_HEIGHT, paddingHorizontal: 6 },
  addButton: { paddingHorizontal: 16 },
  noPeople: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 24,
  },
  note: { maxWidth: 260, gap: 8, padding: 24, paddingTop: 40 },
  noteText: { textAlign: 'center' },
});
