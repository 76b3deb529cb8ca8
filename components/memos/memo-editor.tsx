import { zodResolver } from '@hookform/resolvers/zod';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MemoContactField } from '@/components/memos/memo-contact-field';
import { MemoContactPicker } from '@/components/memos/memo-contact-picker';
import { MemoTextField } from '@/components/memos/memo-text-field';
import { useBackgroundDraft } from '@/components/memos/use-background-draft';
import { Button } from '@/components/ui/button';
import { ColourSwatches } from '@/components/ui/colour-swatches';
import { DiscardGuard } from '@/components/ui/discard-guard';
import { KEYBOARD_SCROLL_PROPS } from '@/components/ui/keyboard-scroll-props';
import { SheetHeader } from '@/components/ui/sheet-header';
import { SheetScreen } from '@/components/ui/sheet-screen';
import { PAPER_COLOURS } from '@/lib/contacts/paper-colour';
import {
  memoFormSchema,
  type MemoFormValues,
} from '@/lib/memos/memo-form-schema';
import { deleteMemo, saveMemo } from '@/lib/state/actions/memo-actions';
import { useApplication } from '@/lib/state/application-context';
import { SCREEN_MARGIN } from '@/lib/theme/metrics';

interface MemoEditorProps {
  memoId: string;
  isNew?: boolean;
  defaultValues: MemoFormValues;
}

export function MemoEditor({
  memoId,
  isNew = false,
  defaultValues,
}: MemoEditorProps) {
  const app = useApplication();
  const insets = useSafeAreaInsets();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [shouldClose, setShouldClose] = useState(false);

  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(memoFormSchema),
    defaultValues,
  });
  const { field: text, fieldState: textState } = useController({
    control,
    name: 'text',
  });
  const { field: colour } = useController({ control, name: 'colour' });
  const { field: contactId } = useController({ control, name: 'contactId' });

  const fields = {
    text: text.value,
    colour: colour.value,
    contactId: contactId.value ?? undefined,
  };
  const hasChanges = formState.isDirty && !shouldClose;
  useBackgroundDraft(memoId, hasChanges ? fields : undefined);

  const submitForm = handleSubmit(() => {
    if (saveMemo(app, memoId, fields)) setShouldClose(true);
  });

  function handleDelete() {
    deleteMemo(app, memoId);
    setShouldClose(true);
  }

  function setPickerVisibility(isOpen: boolean) {
    Keyboard.dismiss();
    setIsPickerOpen(isOpen);
  }

  return (
    <SheetScreen shrinksForKeyboard={isPickerOpen}>
      {isPickerOpen ? (
        <MemoContactPicker
          selectedId={contactId.value}
          onSelect={(id) => {
            contactId.onChange(id);
            setPickerVisibility(false);
          }}
          onBack={() => setPickerVisibility(false)}
        />
      ) : (
        <>
          <SheetHeader
            title={isNew ? 'New memo' : 'Edit memo'}
            action={{ title: 'Save', onPress: () => void submitForm() }}
          />
          <ScrollView
            contentContainerStyle={[
              styles.form,
              { paddingBottom: insets.bottom + SCREEN_MARGIN },
            ]}
            {...KEYBOARD_SCROLL_PROPS}
          >
            <MemoTextField
              inputRef={text.ref}
              value={text.value}
              colour={colour.value}
              errorMessage={textState.error?.message}
              onChangeText={text.onChange}
            />
            <ColourSwatches
              label="Memo colour"
              colours={PAPER_COLOURS}
              selectedColour={colour.value}
              onSelect={colour.onChange}
              style={styles.swatches}
            />
            <MemoContactField
              contactId={contactId.value}
              onPress={() => setPickerVisibility(true)}
              onUnlink={() => contactId.onChange(null)}
            />
            {!isNew && (
              <Button
                title="Delete memo"
                icon={Trash}
                variant="secondary"
                onPress={handleDelete}
              />
            )}
          </ScrollView>
        </>
      )}
      <DiscardGuard hasChanges={hasChanges} shouldClose={shouldClose} />
    </SheetScreen>
  );
}

const styles = StyleSheet.create({
  form: { gap: 16, paddingTop: 14, paddingHorizontal: SCREEN_MARGIN },
  swatches: { justifyContent: 'center', columnGap: 8 },
});
