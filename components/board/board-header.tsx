import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Search from 'lucide-react-native/icons/search';
import Undo2 from 'lucide-react-native/icons/undo-2';

import { IconButton } from '@/components/ui/icon-button';
import { ScreenHeader } from '@/components/ui/screen-header';
import { undoLastBoardAction } from '@/lib/state/actions/board-actions';
import { setBoardLocked } from '@/lib/state/actions/settings-actions';
import {
  useApplication,
  useApplicationState,
} from '@/lib/state/application-context';
import { selectPinnedCount } from '@/lib/state/selectors';
import { showNotice } from '@/lib/state/toasts';
import { formatNumber } from '@/lib/text/format-count';

export function BoardHeader({ onOpenSearch }: { onOpenSearch: () => void }) {
  const app = useApplication();
  const cardCount = useApplicationState(selectPinnedCount);
  const canUndo = useApplicationState((state) => state.undoHistory.length > 0);
  const isLocked = useApplicationState((state) => state.settings.isBoardLocked);
  const hasCards = cardCount > 0;

  function toggleLock() {
    setBoardLocked(app, !isLocked);
    showNotice(
      app,
      isLocked
        ? 'Unlocked. Cards can be dragged again.'
        : 'Locked. Drag anywhere to look around.',
    );
  }

  return (
    <ScreenHeader
      title="Pinfolk"
      subtitle={hasCards ? `${formatNumber(cardCount)} pinned` : undefined}
      isOnWood
    >
      {(hasCards || canUndo) && (
        <IconButton
          label="Undo"
          icon={Undo2}
          variant="onWood"
          disabled={!canUndo}
          onPress={() => undoLastBoardAction(app)}
        />
      )}
      {hasCards && (
        <>
          <IconButton
            label="Lock board"
            role="switch"
            aria-checked={isLocked}
            icon={isLocked ? Lock : LockOpen}
            variant={isLocked ? 'onWoodSelected' : 'onWood'}
            onPress={toggleLock}
          />
          <IconButton
            label="Find on board"
            icon={Search}
            variant="onWood"
            onPress={onOpenSearch}
          />
        </>
      )}
    </ScreenHeader>
  );
}
