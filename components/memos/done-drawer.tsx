import { FlashList } from '@shopify/flash-list';
import CheckCheck from 'lucide-react-native/icons/check-check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

import { DoneMemoRow } from '@/components/memos/done-memo-row';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useDoubleTapGuard } from '@/components/ui/use-double-tap-guard';
import { useHardwareBack } from '@/components/ui/use-hardware-back';
import type { Memo } from '@/lib/memos/memo-schema';
import { deleteMemo } from '@/lib/state/actions/memo-actions';
import { useApplication } from '@/lib/state/application-context';
import { formatNumber } from '@/lib/text/format-count';
import { OVERLAY_RADIUS, SHADOWS } from '@/lib/theme/metrics';
import { createThemedStyles } from '@/lib/theme/theme';
import { MAX_COMPACT_FONT_SCALE } from '@/lib/theme/typography';

export const DRAWER_HEADER_HEIGHT = 54;
const RESIZE_TIMING = { duration: 220 };

interface DoneDrawerProps {
  doneMemos: readonly Memo[];
  isExpanded: boolean;
  /** The height of the list when the drawer is expanded. */
  listHeight: number;
  onExpandedChange: (isExpanded: boolean) => void;
  onReopen: (memoId: string) => void;
}

/** Covers the bottom of its parent. */
export function DoneDrawer({
  doneMemos,
  isExpanded,
  listHeight,
  onExpandedChange,
  onReopen,
}: DoneDrawerProps) {
  const styles = useStyles();
  const app = useApplication();
  const reopenOnce = useDoubleTapGuard(onReopen);
  const deleteOnce = useDoubleTapGuard((memoId: string) =>
    deleteMemo(app, memoId),
  );
  useHardwareBack(() => onExpandedChange(false), isExpanded);
  const bodyStyle = useAnimatedStyle(() => ({
    height: withTiming(isExpanded ? listHeight : 0, RESIZE_TIMING),
  }));

  return (
    <View style={styles.drawer}>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => onExpandedChange(!isExpanded)}
        style={styles.header}
      >
        <Icon icon={CheckCheck} />
        <Text
          variant="bodyStrong"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.title}
        >
          {`Done (${formatNumber(doneMemos.length)})`}
        </Text>
        <Icon icon={isExpanded ? ChevronDown : ChevronUp} />
      </Touchable>
      <Animated.View style={[styles.body, bodyStyle]}>
        {isExpanded && (
          <View style={[styles.list, { height: listHeight }]}>
            <FlashList
              data={doneMemos}
              keyExtractor={(memo) => memo.id}
              renderItem={({ item }) => (
                <DoneMemoRow
                  memo={item}
                  onReopen={reopenOnce}
                  onDelete={deleteOnce}
                />
              )}
              // A memo that was just ticked must appear at the top, in view.
              maintainVisibleContentPosition={{ disabled: true }}
              ListEmptyComponent={
                <Text colour="textMuted" style={styles.emptyMessage}>
                  Tick a memo and it folds away into this drawer.
                </Text>
              }
            />
          </View>
        )}
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles((colours) => ({
  drawer: {
    position: 'absolute',
    left: 12,
    right: 12,
    bottom: 0,
    borderTopLeftRadius: OVERLAY_RADIUS,
    borderTopRightRadius: OVERLAY_RADIUS,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colours.border,
    backgroundColor: colours.surface,
    boxShadow: SHADOWS.drawer,
  },
  header: {
    height: DRAWER_HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 20,
  },
  title: { flex: 1 },
  body: { overflow: 'hidden' },
  list: { borderTopWidth: 1, borderColor: colours.border },
  emptyMessage: {
    paddingHorizontal: 20,
    paddingVertical: 16,
    textAlign: 'center',
  },
}));
