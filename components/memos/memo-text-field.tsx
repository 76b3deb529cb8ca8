import type { Ref } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type TextInput as NativeTextInput,
} from 'react-native';

import { MemoTape } from '@/components/memos/memo-tape';
import { CharacterCounter } from '@/components/ui/character-counter';
import { Paper } from '@/components/ui/paper';
import { Text } from '@/components/ui/text';
import { TextInput } from '@/components/ui/text-input';
import { useAnnouncement } from '@/components/ui/use-announcement';
import type { PaperColour } from '@/lib/contacts/paper-colour';
import { MEMO_TEXT_MAX_LENGTH } from '@/lib/memos/memo-schema';

const PAPER_WIDTH = 272;
/** The part of the window's height that stays above the keyboard on a small phone. */
const MAX_HEIGHT_RATIO = 0.3;

interface MemoTextFieldProps {
  inputRef: Ref<NativeTextInput>;
  value: string;
  colour: PaperColour;
  errorMessage: string | undefined;
  onChangeText: (text: string) => void;
}

/** The paper's height is fixed and long text scrolls inside it, so the caret stays in view. */
export function MemoTextField({
  inputRef,
  value,
  colour,
  errorMessage,
  onChangeText,
}: MemoTextFieldProps) {
  const { height: windowHeight } = useWindowDimensions();
  const height = Math.min(PAPER_WIDTH, windowHeight * MAX_HEIGHT_RATIO);
  useAnnouncement(errorMessage);
  return (
    <View style={styles.field}>
      {errorMessage && (
        <Text
          role="alert"
          variant="captionMedium"
          colour="error"
          style={styles.error}
        >
          {errorMessage}
        </Text>
      )}
      <Paper colour={colour} tilt={-1} style={[styles.paper, { height }]}>
        <TextInput
          ref={inputRef}
          label="Memo text"
          placeholder="What needs doing?"
          value={value}
          onChangeText={onChangeText}
          maxLength={MEMO_TEXT_MAX_LENGTH}
          multiline
          autoFocus={value === ''}
          colour="onPaper"
          placeholderColour="onPaperMuted"
          style={styles.input}
        />
        <CharacterCounter
          length={value.length}
          maxLength={MEMO_TEXT_MAX_LENGTH}
          colour="onPaperMuted"
          style={styles.counter}
        />
        <MemoTape tilt={2} />
      </Paper>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { alignItems: 'center', gap: 20 },
  // Above the paper, where the keyboard cannot cover it.
  error: { marginTop: -14, textAlign: 'center' },
  paper: {
    width: PAPER_WIDTH,
    gap: 4,
    paddingTop: 26,
    paddingHorizontal: 20,
    paddingBottom: 10,
  },
  input: { flex: 1, fontSize: 19, textAlignVertical: 'top' },
  counter: { alignSelf: 'flex-end' },
});
