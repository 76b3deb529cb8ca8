import { useEffect, useEffectEvent, useRef, useState, type Ref } from 'react';
import {
  Platform,
  StyleSheet,
  useWindowDimensions,
  View,
  type TextInput as NativeTextInput,
} from 'react-native';

import {
  FIELD_OPTIONS,
  type DetailField,
} from '@/components/contact-sheet/field-options';
import { FieldWarning } from '@/components/contact-sheet/field-warning';
import { FieldRow, RuledRow } from '@/components/contact-sheet/ruled-row';
import type { DetailEdits } from '@/components/contact-sheet/use-contact-draft';
import { useLineMetrics } from '@/components/contact-sheet/use-line-metrics';
import { CharacterCounter } from '@/components/ui/character-counter';
import { TextInput } from '@/components/ui/text-input';
import { useKeyboardHeight } from '@/components/ui/use-keyboard-height';
import { getFieldConstraints } from '@/lib/contacts/contact-details';

/** The share of the window's height that no keyboard or toolbar takes. */
const VISIBLE_HEIGHT_RATIO = 0.34;
/** The natural line height of the handwriting font, in ems. */
const FONT_LINE_HEIGHT_RATIO = 1.34;

/** iOS draws an input's text at the bottom of a tall line, not in its middle. */
function getCentringOffset(fontSize: number, lineHeight: number): number {
  return Platform.OS === 'ios'
    ? (fontSize * FONT_LINE_HEIGHT_RATIO - lineHeight) / 2
    : 0;
}

interface TextFieldProps {
  ref?: Ref<NativeTextInput>;
  field: DetailField;
  value?: string;
  /** Shown once the user has left the field, until it no longer applies. */
  warning?: string;
  onEdit: (edits: DetailEdits) => void;
  /** Called for the keyboard's Next key, in a field without line breaks. */
  onSubmit?: () => void;
  /** Scrolls the sheet so that `y` is at its top. */
  scrollTo: (y: number) => void;
}

/** A field that is edited in place. It grows only as far as fits above the keyboard. */
export function TextField({
  ref,
  field,
  value = '',
  warning,
  onEdit,
  onSubmit,
  scrollTo,
}: TextFieldProps) {
  const { label, icon, multiline = true, ...inputProps } = FIELD_OPTIONS[field];
  const { maxLength, isMultiline: allowsLineBreaks = false } =
    getFieldConstraints(field);
  const { lineHeight, hasCaptionColumn, getTextStyle } = useLineMetrics();
  const { fontSize } = getTextStyle(value === '' ? 'body' : 'field');
  const visibleHeight = useWindowDimensions().height * VISIBLE_HEIGHT_RATIO;
  const captionLineCount = hasCaptionColumn ? 0 : 1;
  const maxLineCount =
    Math.floor(visibleHeight / lineHeight) - captionLineCount;
  const maxHeight = Math.max(1, maxLineCount) * lineHeight;

  const [isFocused, setIsFocused] = useState(false);
  const [isWarningShown, setIsWarningShown] = useState(false);
  const shouldShowWarning =
    warning !== undefined && (!isFocused || isWarningShown);
  if (shouldShowWarning !== isWarningShown)
    setIsWarningShown(shouldShowWarning);

  const [scrollOffset, setScrollOffset] = useState(0);
  const rowYRef = useRef(0);
  const keyboardHeight = useKeyboardHeight();
  const scrollToRow = useEffectEvent(() => scrollTo(rowYRef.current));
  useEffect(() => {
    if (isFocused && keyboardHeight > 0) scrollToRow();
  }, [isFocused, keyboardHeight]);

  return (
    <View
      onLayout={({ nativeEvent }) => {
        rowYRef.current = nativeEvent.layout.y;
      }}
    >
      <FieldRow
        icon={icon}
        caption={label}
        isActive={isFocused}
        scrollOffset={scrollOffset}
        counter={
          <CharacterCounter length={value.length} maxLength={maxLength} />
        }
      >
        <TextInput
          {...inputProps}
          ref={ref}
          label={label}
          value={value}
          maxLength={maxLength}
          multiline={multiline}
          allowsLineBreaks={allowsLineBreaks}
          enterKeyHint={allowsLineBreaks ? undefined : 'next'}
          submitBehavior={allowsLineBreaks ? 'newline' : 'submit'}
          // Autofill would offer the details of the phone's owner.
          autoComplete="off"
          allowFontScaling={false}
          onChangeText={(text) => onEdit({ [field]: text })}
          onSubmitEditing={onSubmit}
          onScroll={({ nativeEvent }) =>
            setScrollOffset(nativeEvent.contentOffset.y)
          }
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            styles.input,
            { fontSize, minHeight: lineHeight, maxHeight },
            multiline && {
              lineHeight,
              top: getCentringOffset(fontSize, lineHeight),
            },
          ]}
        />
      </FieldRow>
      {warning && isWarningShown && (
        <RuledRow>
          <FieldWarning message={warning} />
        </RuledRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ input: { textAlignVertical: 'center' } });
