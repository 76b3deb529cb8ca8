import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import {
  useController,
  useForm,
  useFormState,
  useWatch,
} from 'react-hook-form';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LabelNameField } from '@/components/labels/label-name-field';
import { LabelStrip } from '@/components/labels/label-strip';
import { ColourSwatches } from '@/components/ui/colour-swatches';
import { DiscardGuard } from '@/components/ui/discard-guard';
import { KEYBOARD_SCROLL_PROPS } from '@/components/ui/keyboard-scroll-props';
import { SheetHeader } from '@/components/ui/sheet-header';
import { SheetScreen } from '@/components/ui/sheet-screen';
import { Text } from '@/components/ui/text';
import { createLabelFormSchema } from '@/lib/labels/label-form-schema';
import { sanitizeLabelName } from '@/lib/labels/label-name';
import { TAPE_COLOURS, type Label } from '@/lib/labels/label-schema';
import type { LabelFields } from '@/lib/state/actions/label-actions';
import { SCREEN_MARGIN } from '@/lib/theme/metrics';

interface LabelFormProps {
  title: string;
  defaultValues: LabelFields;
  /** The labels whose names are taken. */
  otherLabels: readonly Label[];
  /** Shown in the preview. */
  contactCount: number;
  /** Returns whether `fields` were stored. If not, the form stays open. */
  onSave: (fields: LabelFields) => boolean;
}

export function LabelForm({
  title,
  defaultValues,
  otherLabels,
  contactCount,
  onSave,
}: LabelFormProps) {
  const insets = useSafeAreaInsets();
  const { control, handleSubmit } = useForm<LabelFields>({
    defaultValues,
    resolver: zodResolver(createLabelFormSchema(otherLabels)),
  });
  const { isDirty } = useFormState({ control });
  const name = useWatch({ control, name: 'name' });
  const { field: colourField } = useController({ control, name: 'tapeColour' });
  const [isSaved, setIsSaved] = useState(false);
  // Validation is asynchronous, so a second tap can arrive before `isSaved` renders.
  const isSubmitLockedRef = useRef(false);

  function submitForm() {
    if (isSubmitLockedRef.current) return;
    isSubmitLockedRef.current = true;
    const unlockSubmit = () => {
      isSubmitLockedRef.current = false;
    };
    void handleSubmit((fields) => {
      if (onSave(fields)) setIsSaved(true);
      else unlockSubmit();
    }, unlockSubmit)();
  }

  return (
    <SheetScreen>
      <SheetHeader
        title={title}
        action={{ title: 'Save', onPress: submitForm }}
      />
      <ScrollView
        {...KEYBOARD_SCROLL_PROPS}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: insets.bottom + SCREEN_MARGIN },
        ]}
      >
        <View aria-hidden testID="label-preview">
          <LabelStrip
            name={sanitizeLabelName(name) || 'Your label'}
            colour={colourField.value}
            contactCount={contactCount}
            tilt={-1}
          />
        </View>
        <LabelNameField
          control={control}
          autoFocus={defaultValues.name === ''}
          onSubmit={submitForm}
        />
        <View>
          <Text variant="captionMedium" colour="textMuted">
            Tape colour
          </Text>
          <ColourSwatches
            label="Tape colour"
            colours={TAPE_COLOURS}
            selectedColour={colourField.value}
            onSelect={colourField.onChange}
            style={styles.swatches}
          />
        </View>
      </ScrollView>
      <DiscardGuard hasChanges={isDirty} shouldClose={isSaved} />
    </SheetScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 16, paddingHorizontal: SCREEN_MARGIN, paddingTop: 6 },
  // Seven 44-point targets fit one row of a 320-point screen only in its margins.
  swatches: {
    justifyContent: 'space-evenly',
    marginHorizontal: -10,
    marginTop: 4,
  },
});
