import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  ActionRow,
  RuledRow,
  RuledText,
} from '@/components/contact-sheet/ruled-row';
import { Checkbox } from '@/components/ui/checkbox';
import { Touchable } from '@/components/ui/touchable';
import { useNavigator } from '@/components/ui/use-navigator';
import type { Memo } from '@/lib/memos/memo-schema';
import { setMemoDone } from '@/lib/state/actions/memo-actions';
import {
  useApplication,
  useApplicationState,
} from '@/lib/state/application-context';
import { selectContactMemos } from '@/lib/state/selectors';

const PAGE_SIZE = 20;
const MAX_MEMO_LINE_COUNT = 3;

interface MemoRowProps {
  memo: Memo;
  flushSave: () => void;
}

function MemoRow({ memo, flushSave }: MemoRowProps) {
  const app = useApplication();
  const { openMemo } = useNavigator();

  function setDone(isDone: boolean) {
    flushSave();
    setMemoDone(app, memo.id, isDone);
    if (isDone) app.services.playHaptic('success');
  }

  return (
    <RuledRow
      margin={
        <Checkbox
          label={memo.text}
          variant="neutral"
          isChecked={memo.done}
          onChange={setDone}
        />
      }
    >
      <Touchable
        accessibilityHint="Edits the memo"
        onPress={() => {
          flushSave();
          openMemo(memo.id);
        }}
      >
        <RuledText
          variant="field"
          colour={memo.done ? 'textMuted' : 'text'}
          numberOfLines={MAX_MEMO_LINE_COUNT}
          style={memo.done && styles.doneText}
        >
          {memo.text}
        </RuledText>
      </Touchable>
    </RuledRow>
  );
}

interface LinkedMemosProps {
  contactId: string;
  isDisabled: boolean;
  flushSave: () => void;
}

/** The contact's memos, newest first. Ticking one does not move it. */
export function LinkedMemos({
  contactId,
  isDisabled,
  flushSave,
}: LinkedMemosProps) {
  const { openNewMemo } = useNavigator();
  const memos = useApplicationState((state) =>
    selectContactMemos(state, contactId),
  );
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const visibleMemos = memos.slice(-visibleCount).reverse();

  return (
    <>
      {visibleMemos.map((memo) => (
        <MemoRow key={memo.id} memo={memo} flushSave={flushSave} />
      ))}
      {memos.length > visibleCount && (
        <ActionRow
          icon={ChevronDown}
          title="Show older memos"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      <ActionRow
        icon={Plus}
        title="Add a memo"
        disabled={isDisabled}
        onPress={() => {
          flushSave();
          openNewMemo(contactId);
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  doneText: { textDecorationLine: 'line-through' },
});
