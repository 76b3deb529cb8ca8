import { useRef, useState } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import {
  readViewport,
  useAnimatedViewport,
} from '@/components/board/animated-viewport';
import { BoardCanvas } from '@/components/board/board-canvas';
import { BoardEmptyState } from '@/components/board/board-empty-state';
import { BoardHeader } from '@/components/board/board-header';
import {
  BackToCardsButton,
  BoardPositionControl,
} from '@/components/board/board-navigation';
import {
  BoardSearchHeader,
  MatchStepper,
} from '@/components/board/board-search-controls';
import {
  BoardToolbar,
  TOOLBAR_CLEARANCE,
} from '@/components/board/board-toolbar';
import { CardMenu } from '@/components/board/card-menu';
import { Minimap } from '@/components/board/minimap';
import { useBoardSearch } from '@/components/board/use-board-search';
import { FRAME_WIDTH, FramedScreen } from '@/components/ui/framed-screen';
import type { Point } from '@/lib/board/geometry';
import { setViewportSize } from '@/lib/state/actions/viewport-actions';
import {
  useApplication,
  useApplicationState,
} from '@/lib/state/application-context';
import { selectPinnedCount } from '@/lib/state/selectors';

export function BoardScreen() {
  const app = useApplication();
  const viewportControl = useAnimatedViewport();
  const viewportRef = useRef<View>(null);
  const search = useBoardSearch();
  const hasCards = useApplicationState((state) => selectPinnedCount(state) > 0);
  const [menu, setMenu] = useState<{
    contactId: string;
    viewportOrigin: Point;
  }>();
  const menuContact = useApplicationState(
    (state) => menu && state.contacts.get(menu.contactId),
  );

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A hidden tab can report an empty layout.
    if (layout.width > 0)
      setViewportSize(app, { width: layout.width, height: layout.height });
  }

  function openMenu(contactId: string) {
    app.services.playHaptic('medium');
    // The touch may have stopped a momentum scroll, and the menu reads the stored viewport.
    viewportControl.saveViewport(
      readViewport(viewportControl.animatedViewport),
    );
    viewportRef.current?.measure((_x, _y, _width, _height, x, y) =>
      setMenu({ contactId, viewportOrigin: { x, y } }),
    );
  }

  return (
    <FramedScreen
      header={
        search.isOpen ? (
          <BoardSearchHeader search={search} />
        ) : (
          <BoardHeader onOpenSearch={search.open} />
        )
      }
      toastOffset={FRAME_WIDTH + (hasCards ? TOOLBAR_CLEARANCE : 0)}
    >
      <View
        ref={viewportRef}
        collapsable={false}
        onLayout={handleLayout}
        style={styles.viewport}
      >
        <BoardCanvas
          {...viewportControl}
          matchIds={search.matchIds}
          currentMatchId={search.currentMatchId}
          onOpenMenu={openMenu}
        />
        {search.matchIds && (
          <MatchStepper
            matchCount={search.matchIds.length}
            matchIndex={search.matchIndex}
            stepMatch={search.stepMatch}
          />
        )}
        {hasCards ? (
          <>
            <BoardPositionControl />
            <BackToCardsButton />
            <Minimap {...viewportControl} />
            {!menu && <BoardToolbar />}
          </>
        ) : (
          <BoardEmptyState />
        )}
      </View>
      {menu && menuContact && (
        <CardMenu
          contact={menuContact}
          viewportOrigin={menu.viewportOrigin}
          onDismiss={() => setMenu(undefined)}
        />
      )}
    </FramedScreen>
  );
}

const styles = StyleSheet.create({ viewport: { flex: 1 } });
