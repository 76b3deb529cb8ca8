import type { LucideIcon } from 'lucide-react-native';
import Palette from 'lucide-react-native/icons/palette';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { View } from 'react-native';

import {
  ColourDialog,
  DeleteDialog,
  LabelDialog,
} from '@/components/contact-index/selection-dialogs';
import type { Selection } from '@/components/contact-index/use-selection';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable, type TouchableProps } from '@/components/ui/touchable';
import { pinContacts, unpinContacts } from '@/lib/state/actions/pin-actions';
import {
  useApplication,
  useApplicationState,
} from '@/lib/state/application-context';
import { selectContactsByIds } from '@/lib/state/selectors';
import { formatCount } from '@/lib/text/format-count';
import { OVERLAY_RADIUS, SHADOWS } from '@/lib/theme/metrics';
import { createThemedStyles, type ColourToken } from '@/lib/theme/theme';
import { MAX_COMPACT_FONT_SCALE } from '@/lib/theme/typography';

interface BarButtonProps extends Pick<TouchableProps, 'disabled' | 'onPress'> {
  title: string;
  icon: LucideIcon;
  colour?: ColourToken;
}

function BarButton({ title, icon, colour, ...props }: BarButtonProps) {
  const styles = useStyles();
  return (
    <Touchable style={styles.button} {...props}>
      <Icon icon={icon} colour={colour} />
      <Text
        variant="small"
        colour={colour}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {title}
      </Text>
    </Touchable>
  );
}

/** The bulk actions. One that succeeds ends the selection mode. */
export function SelectionBar({ selection }: { selection: Selection }) {
  const styles = useStyles();
  const app = useApplication();
  const { selectedIds: ids, hiddenCount, exitMode } = selection;
  const [dialog, setDialog] = useState<'label' | 'colour' | 'delete'>();
  const pinnedCount = useApplicationState(
    (state) =>
      selectContactsByIds(state, ids).filter(({ pinned }) => pinned).length,
  );
  const isEmpty = ids.length === 0;
  const dialogProps = {
    ids,
    onComplete: exitMode,
    onCancel: () => setDialog(undefined),
  };

  return (
    <View style={styles.container}>
      {hiddenCount > 0 && (
        <Text
          variant="caption"
          colour="textMuted"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.notice}
        >
          {`${formatCount(hiddenCount, 'more is', 'more are')} hidden and won't change`}
        </Text>
      )}
      <View role="toolbar" aria-label="Selected people" style={styles.buttons}>
        <BarButton
          title="Pin"
          icon={Pin}
          disabled={pinnedCount === ids.length}
          onPress={() => {
            if (pinContacts(app, ids)) exitMode();
          }}
        />
        <BarButton
          title="Unpin"
          icon={PinOff}
          disabled={pinnedCount === 0}
          onPress={() => {
            unpinContacts(app, ids);
            exitMode();
          }}
        />
        <BarButton
          title="Label"
          icon={Tag}
          disabled={isEmpty}
          onPress={() => setDialog('label')}
        />
        <BarButton
          title="Colour"
          icon={Palette}
          disabled={isEmpty}
          onPress={() => setDialog('colour')}
        />
        <BarButton
          title="Delete"
          icon={Trash}
          colour="error"
          disabled={isEmpty}
          onPress={() => setDialog('delete')}
        />
      </View>
      {dialog === 'label' && <LabelDialog {...dialogProps} />}
      {dialog === 'colour' && <ColourDialog {...dialogProps} />}
      {dialog === 'delete' && <DeleteDialog {...dialogProps} />}
    </View>
  );
}

const useStyles = createThemedStyles((colours) => ({
  container: {
    marginHorizontal: 12,
    marginVertical: 8,
    borderRadius: OVERLAY_RADIUS,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.surface,
    boxShadow: SHADOWS.row,
  },
  notice: {
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderBottomWidth: 1,
    borderColor: colours.border,
    textAlign: 'center',
  },
  buttons: { flexDirection: 'row', paddingHorizontal: 4 },
  button: { flex: 1, alignItems: 'center', gap: 3, paddingVertical: 8 },
}));
