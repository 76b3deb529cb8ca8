import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { LabelDragHandle } from '@/components/labels/label-drag-handle';
import { LabelStrip } from '@/components/labels/label-strip';
import { getTapeTilt } from '@/components/labels/tape-tilt';
import { ConfirmDialog } from '@/components/ui/dialog';
import { IconButton } from '@/components/ui/icon-button';
import { Menu, type MenuItem } from '@/components/ui/menu';
import { Touchable } from '@/components/ui/touchable';
import { useMenuAnchor } from '@/components/ui/use-menu-anchor';
import { useNavigator } from '@/components/ui/use-navigator';
import type { Label } from '@/lib/labels/label-schema';
import { deleteLabel, moveLabel } from '@/lib/state/actions/label-actions';
import {
  useApplication,
  useApplicationState,
} from '@/lib/state/application-context';
import { selectLabelContactCount } from '@/lib/state/selectors';
import { formatPersonCount } from '@/lib/text/format-count';
import { SCREEN_MARGIN } from '@/lib/theme/metrics';

interface LabelRowProps {
  label: Label;
  index: number;
  isLast: boolean;
}

export function LabelRow({ label, index, isLast }: LabelRowProps) {
  const app = useApplication();
  const { openLabelBoard, openLabelEditor } = useNavigator();
  const { anchorRef, anchor, openMenu, closeMenu } = useMenuAnchor();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const contactCount = useApplicationState((state) =>
    selectLabelContactCount(state, label.id),
  );

  function moveToIndex(toIndex: number) {
    moveLabel(app, index, toIndex);
    app.services.screenReader.announce(
      `${label.name} moved to position ${toIndex + 1}`,
    );
  }

  const moveItems: MenuItem[] = [];
  if (index > 0) {
    moveItems.push({
      title: 'Move up',
      icon: ArrowUp,
      onPress: () => moveToIndex(index - 1),
    });
  }
  if (!isLast) {
    moveItems.push({
      title: 'Move down',
      icon: ArrowDown,
      onPress: () => moveToIndex(index + 1),
    });
  }

  const strip = (
    <LabelStrip
      name={label.name}
      colour={label.tapeColour}
      contactCount={contactCount}
      tilt={getTapeTilt(index)}
    />
  );
  const menuLabel = `Options for ${label.name}`;

  return (
    <View style={styles.row}>
      <Touchable
        ref={anchorRef}
        aria-label={`${label.name}, ${formatPersonCount(contactCount)}`}
        accessibilityActions={moveItems.map(({ title }) => ({
          name: title,
          label: title,
        }))}
        onAccessibilityAction={({ nativeEvent: { actionName } }) =>
          moveItems.find(({ title }) => title === actionName)?.onPress()
        }
        onPress={() => openLabelBoard(label.id)}
        style={styles.strip}
      >
        {strip}
      </Touchable>
      <IconButton
        label={menuLabel}
        icon={EllipsisVertical}
        variant="plain"
        onPress={openMenu}
      />
      <LabelDragHandle />
      {anchor && (
        <Menu
          label={menuLabel}
          anchor={anchor}
          preview={<View style={styles.preview}>{strip}</View>}
          items={[
            {
              title: 'Edit label',
              icon: Pencil,
              onPress: () => openLabelEditor(label.id),
            },
            ...moveItems,
            {
              title: 'Delete label',
              icon: Trash,
              isDestructive: true,
              onPress: () => setIsConfirmingDeletion(true),
            },
          ]}
          onDismiss={closeMenu}
        />
      )}
      {isConfirmingDeletion && (
        <ConfirmDialog
          title={`Delete “${label.name}”?`}
          message="Only the label goes. Your contacts stay."
          confirmTitle="Delete"
          onConfirm={() => deleteLabel(app, label.id)}
          onCancel={() => setIsConfirmingDeletion(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SCREEN_MARGIN,
    paddingVertical: 10,
  },
  strip: { flex: 1 },
  preview: { alignSelf: 'stretch' },
});
