import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';

import { useColour, type ColourToken } from '@/lib/theme/theme';
import {
  MAX_FONT_SCALE,
  TEXT_STYLES,
  type TextVariant,
} from '@/lib/theme/typography';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  colour?: ColourToken;
}

export function Text({
  variant = 'body',
  colour = 'text',
  style,
  ...props
}: TextProps) {
  const color = useColour(colour);
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TEXT_STYLES[variant], { color }, style]}
      {...props}
    />
  );
}
