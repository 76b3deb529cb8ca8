import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MemoTape } from '@/components/memos/memo-tape';
import { useContactName } from '@/components/memos/use-contact-name';
import { Checkbox } from '@/components/ui/checkbox';
import { Icon } from '@/components/ui/icon';
import { Paper } from '@/components/ui/paper';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import {
  getMemoTilt,
  MEMO_FOOTER_HEIGHT,
  MEMO_TEXT_TOP,
  type MemoLayout,
} from '@/lib/memos/memo-layout';
import type { Memo } from '@/lib/memos/memo-schema';
import { MIN_TOUCH_SIZE } from '@/lib/theme/metrics';
import { MAX_COMPACT_FONT_SCALE } from '@/lib/theme/typography';

interface MemoContentProps {
  memo: Memo;
  layout: MemoLayout;
}

/** The text and the linked person's name. */
export function MemoContent({ memo, layout }: MemoContentProps) {
  const contactName = useContactName(memo.contactId);
  return (
    <View style={styles.content}>
      <Text
        variant="field"
        colour="onPaper"
        numberOfLines={layout.lineCount}
        style={styles.text}
      >
        {memo.text}
      </Text>
      {contactName && (
        <View style={styles.footer}>
          <View>
            <Icon icon={User} size={13} colour="onPaperMuted" />
          </View>
          <Text
            variant="detail"
            colour="onPaperMuted"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={styles.name}
          >
            {contactName}
          </Text>
        </View>
      )}
    </View>
  );
}

interface MemoPaperProps extends MemoContentProps {
  tilt?: number;
  checkbox: ReactNode;
  children: ReactNode;
}

export function MemoPaper({
  memo,
  layout: { width, height },
  tilt,
  checkbox,
  children,
}: MemoPaperProps) {
  return (
    <Paper colour={memo.colour} tilt={tilt} style={{ width, height }}>
      {children}
      <View style={styles.checkbox}>{checkbox}</View>
      <MemoTape tilt={-1.5 * getMemoTilt(memo.id)} />
    </Paper>
  );
}

interface MemoSquareProps extends MemoContentProps {
  gridIndex: number;
  onComplete: (memo: Memo, gridIndex: number) => void;
  onOpen: (memoId: string) => void;
}

/** The handlers are the same for every square, so that a tick renders no other square. */
export function MemoSquare({
  memo,
  layout,
  gridIndex,
  onComplete,
  onOpen,
}: MemoSquareProps) {
  return (
    <MemoPaper
      memo={memo}
      layout={layout}
      tilt={getMemoTilt(memo.id)}
      checkbox={
        <Checkbox
          label={memo.text}
          variant="onPaper"
          isChecked={false}
          onChange={() => onComplete(memo, gridIndex)}
        />
      }
    >
      <Touchable
        accessibilityHint="Edits the memo"
        onPress={() => onOpen(memo.id)}
        style={styles.button}
      >
        <MemoContent memo={memo} layout={layout} />
      </Touchable>
    </MemoPaper>
  );
}

interface MemoPlaceholderProps extends MemoContentProps {
  onReopen: () => void;
}

/** Fills the cell of a folding memo. Only its invisible check box takes a tap. */
export function MemoPlaceholder({
  memo,
  layout: { width, height },
  onReopen,
}: MemoPlaceholderProps) {
  return (
    <View style={{ width, height }}>
      <Touchable
        role="checkbox"
        aria-label={memo.text}
        aria-checked
        onPress={onReopen}
        style={styles.checkbox}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
  content: { flex: 1, paddingTop: MEMO_TEXT_TOP },
  text: { paddingLeft: 14, paddingRight: 10 },
  footer: {
    position: 'absolute',
    left: MIN_TOUCH_SIZE,
    right: 12,
    bottom: 0,
    height: MEMO_FOOTER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 4,
  },
  name: { flexShrink: 1, fontSize: 13 },
  checkbox: {
    position: 'absolute',
    left: 3,
    bottom: 0,
    width: MIN_TOUCH_SIZE,
    height: MEMO_FOOTER_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
