import CheckCheck from 'lucide-react-native/icons/check-check';
import Plus from 'lucide-react-native/icons/plus';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  DoneDrawer,
  DRAWER_HEADER_HEIGHT,
} from '@/components/memos/done-drawer';
import { MemoGrid } from '@/components/memos/memo-grid';
import { useMemoFolds } from '@/components/memos/use-memo-folds';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { ScreenHeader } from '@/components/ui/screen-header';
import { TabScreen } from '@/components/ui/tab-screen';
import { useFontScale } from '@/components/ui/use-font-scale';
import { useNavigator } from '@/components/ui/use-navigator';
import { useApplicationState } from '@/lib/state/application-context';
import { selectDoneMemos, selectOpenMemos } from '@/lib/state/selectors';
import { formatNumber } from '@/lib/text/format-count';

/** The largest part of the window's height that the drawer's list takes. */
const MAX_DONE_LIST_RATIO = 0.42;
/** Two lines of text and a name, at the default font size. */
const MAX_DONE_ROW_HEIGHT = 86;

const NO_MEMOS_CONTENT = {
  icon: StickyNote,
  colour: 'yellow',
  title: 'No memos',
  message: 'Jot down something to do, and link it to a person if you like.',
} as const;

const ALL_DONE_CONTENT = {
  icon: CheckCheck,
  colour: 'mint',
  title: 'All done',
  message: 'Every memo is ticked off and folded away in the drawer.',
} as const;

export function MemosScreen() {
  const { openNewMemo } = useNavigator();
  const { height } = useWindowDimensions();
  const fontScale = useFontScale();
  const openMemos = useApplicationState(selectOpenMemos);
  const doneMemos = useApplicationState(selectDoneMemos);
  const memoFolds = useMemoFolds();
  const [isDrawerExpanded, setIsDrawerExpanded] = useState(false);

  const hasMemos = openMemos.length + doneMemos.length > 0;
  const doneListHeight = Math.min(
    Math.max(doneMemos.length, 1) * MAX_DONE_ROW_HEIGHT * fontScale,
    height * MAX_DONE_LIST_RATIO,
  );
  const drawerHeight = hasMemos
    ? DRAWER_HEADER_HEIGHT + (isDrawerExpanded ? doneListHeight : 0)
    : 0;

  function createMemo() {
    setIsDrawerExpanded(false);
    openNewMemo();
  }

  return (
    <TabScreen toastOffset={drawerHeight}>
      <ScreenHeader
        title="Memos"
        subtitle={
          openMemos.length > 0
            ? `${formatNumber(openMemos.length)} to do`
            : undefined
        }
      >
        <IconButton
          label="New memo"
          icon={Plus}
          variant="primary"
          onPress={createMemo}
        />
      </ScreenHeader>
      <View style={styles.body}>
        <MemoGrid
          openMemos={openMemos}
          memoFolds={memoFolds}
          drawerHeight={drawerHeight}
          emptyState={
            <EmptyState {...(hasMemos ? ALL_DONE_CONTENT : NO_MEMOS_CONTENT)}>
              <Button title="Write a memo" icon={Plus} onPress={createMemo} />
            </EmptyState>
          }
        />
        {hasMemos && (
          <DoneDrawer
            doneMemos={doneMemos}
            isExpanded={isDrawerExpanded}
            listHeight={doneListHeight}
            onExpandedChange={setIsDrawerExpanded}
            onReopen={memoFolds.reopenMemo}
          />
        )}
      </View>
    </TabScreen>
  );
}

const styles = StyleSheet.create({ body: { flex: 1, overflow: 'hidden' } });
