import { FlatList, useWindowDimensions } from 'react-native';

import {
  BUTTON_OVERHANG,
  ROW_GAP,
  LabelBoardCard,
} from '@/components/labels/label-board-card';
import { FRAME_WIDTH } from '@/components/ui/framed-screen';
import { useDoubleTapGuard } from '@/components/ui/use-double-tap-guard';
import { CARD_GAP, getLabelBoardLayout } from '@/lib/labels/label-board-layout';
import type { Label } from '@/lib/labels/label-schema';
import { removeContactFromLabel } from '@/lib/state/actions/label-actions';
import {
  useApplication,
  useApplicationState,
} from '@/lib/state/application-context';
import { selectLabelContactIds } from '@/lib/state/selectors';
import { useDirectoryEntries } from '@/lib/state/use-directory';

const TOP_PADDING = 16;
/** In screen heights. */
const WINDOW_SIZE = 5;

interface LabelBoardGridProps {
  label: Label;
  /** The height at the bottom that the last row must be able to scroll clear of. */
  bottomInset: number;
}

/** The cards of a label's people, in A–Z rows of a fixed height, so none is measured. */
export function LabelBoardGrid({ label, bottomInset }: LabelBoardGridProps) {
  const app = useApplication();
  const window = useWindowDimensions();
  const layout = getLabelBoardLayout(window.width - 2 * FRAME_WIDTH);
  const rowHeight = layout.cardHeight + ROW_GAP;
  const contacts = useApplicationState((state) => state.contacts);
  const contactIds = new Set(
    useApplicationState((state) => selectLabelContactIds(state, label.id)),
  );
  const entries = useDirectoryEntries().filter(({ id }) => contactIds.has(id));

  const removeContact = useDoubleTapGuard((contactId: string) =>
    removeContactFromLabel(app, contactId, label.id, { hasToast: true }),
  );

  return (
    <FlatList
      // FlatList cannot change `numColumns` while it is mounted.
      key={layout.columnCount}
      data={entries}
      numColumns={layout.columnCount}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => {
        const contact = contacts.get(item.id);
        if (!contact) return null;
        return (
          <LabelBoardCard
            contact={contact}
            label={label}
            layout={layout}
            onRemove={removeContact}
          />
        );
      }}
      getItemLayout={(_, rowIndex) => ({
        index: rowIndex,
        length: rowHeight,
        offset: TOP_PADDING + rowIndex * rowHeight,
      })}
      initialNumToRender={Math.ceil(window.height / rowHeight)}
      windowSize={WINDOW_SIZE}
      contentContainerStyle={{
        paddingTop: TOP_PADDING,
        paddingBottom: bottomInset,
        paddingLeft: layout.margin - (CARD_GAP - BUTTON_OVERHANG),
        paddingRight: layout.margin - BUTTON_OVERHANG,
      }}
    />
  );
}
