import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import PenLine from 'lucide-react-native/icons/pen-line';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { PinToggle } from '@/components/ui/pin-toggle';
import { Text } from '@/components/ui/text';
import { useNavigator } from '@/components/ui/use-navigator';
import type { PaperColour } from '@/lib/contacts/paper-colour';
import { useApplicationState } from '@/lib/state/application-context';
import { PAPER_PALETTES } from '@/lib/theme/colours';
import { SCREEN_MARGIN } from '@/lib/theme/metrics';
import { MAX_COMPACT_FONT_SCALE } from '@/lib/theme/typography';

const STATUS_OPTIONS = {
  saved: { icon: Check, title: 'Saved' },
  saving: { icon: Ellipsis, title: 'Saving' },
  failed: { icon: CircleAlert, title: 'Not saved' },
  unstored: { icon: PenLine, title: 'Not saved' },
};

interface SaveStatusProps {
  /** False for a new contact that closing the sheet would discard. */
  isPersistable: boolean;
  isSavePending: boolean;
}

function SaveStatus({ isPersistable, isSavePending }: SaveStatusProps) {
  const writeStatus = useApplicationState((state) => state.saveStatus);
  const status = isSavePending ? 'saving' : writeStatus;
  const { icon, title } = STATUS_OPTIONS[isPersistable ? status : 'unstored'];
  return (
    <View style={styles.status}>
      <Icon icon={icon} size={15} colour="onPaperMuted" />
      <Text
        variant="caption"
        colour="onPaperMuted"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {title}
      </Text>
    </View>
  );
}

interface ContactToolbarProps extends SaveStatusProps {
  contactId: string;
  /** The name, once the name field has scrolled out of view. */
  title: string | undefined;
  colour: PaperColour;
  isPinned: boolean;
  flushSave: () => void;
  onPinnedChange: (isPinned: boolean) => void;
}

/** The only part of the sheet that does not scroll, which leaves room for a keyboard. */
export function ContactToolbar({
  contactId,
  title,
  colour,
  isPinned,
  isPersistable,
  isSavePending,
  flushSave,
  onPinnedChange,
}: ContactToolbarProps) {
  const { closeScreen, openBoard } = useNavigator();
  return (
    <View
      style={[styles.toolbar, { backgroundColor: PAPER_PALETTES[colour].top }]}
    >
      <IconButton
        label="Close"
        icon={X}
        variant="onPaper"
        onPress={() => {
          flushSave();
          closeScreen();
        }}
      />
      <View style={styles.text}>
        {title && (
          <Text
            role="heading"
            variant="rowName"
            colour="onPaper"
            numberOfLines={1}
            maxFontSizeMultiplier={1}
            style={styles.title}
          >
            {title}
          </Text>
        )}
        <SaveStatus
          isPersistable={isPersistable}
          isSavePending={isSavePending}
        />
      </View>
      {isPinned && isPersistable && (
        <IconButton
          label="Show on board"
          icon={LocateFixed}
          variant="onPaper"
          onPress={() => {
            flushSave();
            openBoard(contactId);
          }}
        />
      )}
      <PinToggle
        label="Pin to board"
        variant="onPaper"
        isPinned={isPinned}
        onPress={() => onPinnedChange(!isPinned)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: SCREEN_MARGIN,
    // The same with and without the title, so that the sheet does not shift.
    height: 66,
    paddingTop: 14,
    paddingBottom: 6,
  },
  text: { flex: 1, marginStart: 4 },
  title: { textAlign: 'left' },
  status: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
