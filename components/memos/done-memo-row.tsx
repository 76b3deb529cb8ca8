import Trash from 'lucide-react-native/icons/trash';
import { View } from 'react-native';

import { useContactName } from '@/components/memos/use-contact-name';
import { Checkbox } from '@/components/ui/checkbox';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useNavigator } from '@/components/ui/use-navigator';
import type { Memo } from '@/lib/memos/memo-schema';
import { PAPER_PALETTES } from '@/lib/theme/colours';
import { MIN_TOUCH_SIZE } from '@/lib/theme/metrics';
import { createThemedStyles } from '@/lib/theme/theme';

interface DoneMemoRowProps {
  memo: Memo;
  onReopen: (memoId: string) => void;
  onDelete: (memoId: string) => void;
}

export function DoneMemoRow({ memo, onReopen, onDelete }: DoneMemoRowProps) {
  const styles = useStyles();
  const { openMemo } = useNavigator();
  const contactName = useContactName(memo.contactId);
  return (
    <View style={styles.row}>
      <Checkbox
        label={memo.text}
        variant="neutral"
        isChecked
        onChange={() => onReopen(memo.id)}
      />
      <Touchable
        accessibilityHint="Edits the memo"
        onPress={() => openMemo(memo.id)}
        style={styles.button}
      >
        <View style={styles.text}>
          <Text
            variant="field"
            colour="textMuted"
            numberOfLines={2}
            style={styles.doneText}
          >
            {memo.text}
          </Text>
          {contactName && (
            <Text variant="detail" colour="textMuted" numberOfLines={1}>
              {contactName}
            </Text>
          )}
        </View>
        <View
          style={[
            styles.swatch,
            { backgroundColor: PAPER_PALETTES[memo.colour].bottom },
          ]}
        />
      </Touchable>
      <IconButton
        label={`Delete ${memo.text}`}
        icon={Trash}
        variant="plain"
        onPress={() => onDelete(memo.id)}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colours) => ({
  row: {
    minHeight: 62,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 8,
    paddingVertical: 8,
    borderBottomWidth: 1,
    borderColor: colours.border,
  },
  button: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  text: { flex: 1 },
  doneText: { textDecorationLine: 'line-through' },
  swatch: {
    width: 16,
    height: 16,
    borderRadius: 2,
    borderBottomRightRadius: 7,
    transform: [{ rotate: '-6deg' }],
  },
}));
