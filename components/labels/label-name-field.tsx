import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';

import { CharacterCounter } from '@/components/ui/character-counter';
import { Text } from '@/components/ui/text';
import { TextInput } from '@/components/ui/text-input';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { LABEL_NAME_MAX_LENGTH } from '@/lib/labels/label-schema';
import type { LabelFields } from '@/lib/state/actions/label-actions';
import { createThemedStyles } from '@/lib/theme/theme';
import { TEXT_STYLES } from '@/lib/theme/typography';

interface LabelNameFieldProps {
  control: Control<LabelFields>;
  autoFocus: boolean;
  onSubmit: () => void;
}

export function LabelNameField({
  control,
  autoFocus,
  onSubmit,
}: LabelNameFieldProps) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'name' });
  const errorMessage = error?.message;

  useAnnouncement(errorMessage);

  return (
    <View style={styles.field}>
      <View style={styles.titleRow}>
        <Text variant="captionMedium" colour="textMuted">
          Name
        </Text>
        <CharacterCounter
          length={value.length}
          maxLength={LABEL_NAME_MAX_LENGTH}
        />
      </View>
      <TextInput
        ref={ref}
        label="Label name"
        placeholder="Book club, Neighbours…"
        value={value}
        maxLength={LABEL_NAME_MAX_LENGTH}
        autoFocus={autoFocus}
        autoComplete="off"
        enterKeyHint="done"
        submitBehavior="submit"
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        onSubmitEditing={onSubmit}
        style={[
          styles.input,
          isFocused && styles.focusedInput,
          error && styles.invalidInput,
        ]}
      />
      {errorMessage && (
        <Text role="alert" variant="captionMedium" colour="error">
          {errorMessage}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colours) => ({
  field: { gap: 6 },
  titleRow: { flexDirection: 'row', justifyContent: 'space-between' },
  input: {
    minHeight: 50,
    paddingHorizontal: 14,
    borderRadius: 14,
    borderWidth: 1.5,
    borderColor: colours.border,
    backgroundColor: colours.surface,
  },
  // A fixed font: iOS may drop a Chinese or Japanese composition when the font changes.
  focusedInput: {
    borderColor: colours.primary,
    fontFamily: TEXT_STYLES.field.fontFamily,
  },
  invalidInput: { borderColor: colours.error },
}));
