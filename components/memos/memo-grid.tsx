import {
  FlashList,
  type FlashListRef,
  type ListRenderItemInfo,
} from '@shopify/flash-list';
import {
  createContext,
  use,
  useEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewProps,
} from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';

import {
  FoldingMemo,
  SHRINK_DURATION_MS,
} from '@/components/memos/folding-memo';
import { MemoPlaceholder, MemoSquare } from '@/components/memos/memo-square';
import type { MemoFolds } from '@/components/memos/use-memo-folds';
import { useFontScale } from '@/components/ui/use-font-scale';
import { useNavigator } from '@/components/ui/use-navigator';
import { getGridMemos } from '@/lib/memos/memo-folds';
import {
  getMemoLayout,
  getMemoPosition,
  MEMO_COLUMN_COUNT,
  MEMO_GRID_PADDING,
  MEMO_MARGIN,
} from '@/lib/memos/memo-layout';
import type { Memo } from '@/lib/memos/memo-schema';
import { TEXT_STYLES } from '@/lib/theme/typography';

const CELL_TRANSITION = LinearTransition.duration(SHRINK_DURATION_MS);
/** The end of the shrink, relative to the drawer's top-left corner: its icon. */
const DRAWER_TARGET_OFFSET = { x: 44, y: 26 };

const HasFoldsContext = createContext(false);

/** Slides only during a fold. Otherwise each recycled cell would slide while scrolling. */
function GridCell(props: ViewProps) {
  const hasFolds = use(HasFoldsContext);
  return (
    <Animated.View {...props} layout={hasFolds ? CELL_TRANSITION : undefined} />
  );
}

interface MemoGridProps {
  openMemos: readonly Memo[];
  memoFolds: MemoFolds;
  /** The height at the bottom of the grid that the drawer covers. */
  drawerHeight: number;
  emptyState: ReactElement;
}

export function MemoGrid({
  openMemos,
  memoFolds,
  drawerHeight,
  emptyState,
}: MemoGridProps) {
  const { folds, completeMemo, reopenMemo, releaseCell, removeFold } =
    memoFolds;
  const { openMemo } = useNavigator();
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  const [gridHeight, setGridHeight] = useState(0);
  const listRef = useRef<FlashListRef<Memo>>(null);

  const gridMemos = getGridMemos(openMemos, folds);
  const layout = getMemoLayout(width, TEXT_STYLES.field.lineHeight * fontScale);

  // A new memo is the first in the grid, which may be scrolled out of view.
  const firstCreatedAt = gridMemos[0]?.createdAt ?? '';
  const previousCreatedAtRef = useRef(firstCreatedAt);
  useEffect(() => {
    if (firstCreatedAt > previousCreatedAtRef.current)
      listRef.current?.scrollToTop();
    previousCreatedAtRef.current = firstCreatedAt;
  }, [firstCreatedAt]);

  function startFold(memo: Memo, gridIndex: number) {
    const { x, y } = getMemoPosition(gridIndex, layout);
    const scrollOffset = listRef.current?.getAbsoluteLastScrollOffset() ?? 0;
    completeMemo({ memo, gridIndex, origin: { x, y: y - scrollOffset } });
  }

  function renderMemo({ item: memo, index }: ListRenderItemInfo<Memo>) {
    const isFolding = folds.some((fold) => fold.memo.id === memo.id);
    return (
      <View style={styles.cell}>
        {isFolding ? (
          <MemoPlaceholder
            memo={memo}
            layout={layout}
            onReopen={() => reopenMemo(memo.id)}
          />
        ) : (
          <MemoSquare
            memo={memo}
            layout={layout}
            gridIndex={index}
            onComplete={startFold}
            onOpen={openMemo}
          />
        )}
      </View>
    );
  }

  return (
    <View
      style={styles.container}
      onLayout={({ nativeEvent }) => setGridHeight(nativeEvent.layout.height)}
    >
      {gridMemos.length === 0 ? (
        <View style={[styles.container, { marginBottom: drawerHeight }]}>
          {emptyState}
        </View>
      ) : (
        <HasFoldsContext value={folds.length > 0}>
          <FlashList
            ref={listRef}
            data={gridMemos}
            numColumns={MEMO_COLUMN_COUNT}
            keyExtractor={(memo) => memo.id}
            renderItem={renderMemo}
            CellRendererComponent={GridCell}
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={{
              paddingHorizontal: MEMO_GRID_PADDING,
              paddingBottom: drawerHeight + MEMO_MARGIN.top,
            }}
          />
        </HasFoldsContext>
      )}
      {folds.map((fold) => (
        <FoldingMemo
          key={fold.memo.id}
          fold={fold}
          layout={layout}
          target={{
            x: DRAWER_TARGET_OFFSET.x,
            y: gridHeight - drawerHeight + DRAWER_TARGET_OFFSET.y,
          }}
          onFoldEnd={() => {
            listRef.current?.prepareForLayoutAnimationRender();
            releaseCell(fold.memo.id);
          }}
          onShrinkEnd={() => removeFold(fold.memo.id)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  cell: {
    paddingTop: MEMO_MARGIN.top,
    paddingHorizontal: MEMO_MARGIN.horizontal,
    paddingBottom: MEMO_MARGIN.bottom,
  },
});
