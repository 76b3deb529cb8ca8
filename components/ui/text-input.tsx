import type { Ref } from 'react';
import {
  StyleSheet,
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import {
  removeControlCharacters,
  truncateText,
} from '@/lib/text/sanitize-text';
import { useColour, useTheme, type ColourToken } from '@/lib/theme/theme';
import {
  MAX_FONT_SCALE,
  TEXT_STYLES,
  type TextVariant,
} from '@/lib/theme/typography';

interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
  /** The accessible name. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** In UTF-16 code units. */
  maxLength: number;
  /** Whether line breaks are kept. Defaults to `multiline`, which only wraps. */
  allowsLineBreaks?: boolean;
  variant?: TextVariant;
  colour?: ColourToken;
  placeholderColour?: ColourToken;
}

/** An unframed input that stops at `maxLength` and drops control characters. */
export function TextInput({
  label,
  variant = 'field',
  colour = 'text',
  placeholderColour = 'textMuted',
  allowsLineBreaks,
  onChangeText,
  style,
  ...props
}: TextInputProps) {
  const { colorScheme } = useTheme();
  const { fontFamily, fontSize } = TEXT_STYLES[variant];
  // A placeholder is the app's own text, so it takes the interface font.
  const font = {
    fontFamily: props.value === '' ? TEXT_STYLES.body.fontFamily : fontFamily,
    fontSize,
  };

  function handleChangeText(text: string) {
    const cleanText = removeControlCharacters(
      text,
      allowsLineBreaks ?? props.multiline,
    );
    onChangeText(truncateText(cleanText, props.maxLength));
  }

  return (
    <NativeTextInput
      aria-label={label}
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={useColour(placeholderColour)}
      onChangeText={handleChangeText}
      style={[styles.input, font, { color: useColour(colour) }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, padding: 0, includeFontPadding: false },
});
