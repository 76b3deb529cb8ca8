import { useWindowDimensions, type TextStyle } from 'react-native';

import { useFontScale } from '@/components/ui/use-font-scale';
import { TEXT_STYLES, type TextVariant } from '@/lib/theme/typography';

const LINE_HEIGHT = 44;
const CAPTION_WIDTH = 78;
/** Below this window width at font scale 1, a field's caption takes its own line. */
const MIN_TWO_COLUMN_WIDTH = 290;

/**
 * Returns the sheet's dimensions at the system font size. Text on the lines takes its
 * size from `getTextStyle` with `allowFontScaling` off: Android 14 scales large sizes
 * less than small ones, so a line height that it scaled would drift from the rules.
 */
export function useLineMetrics() {
  const window = useWindowDimensions();
  const fontScale = useFontScale();
  const lineHeight = Math.round(LINE_HEIGHT * Math.max(1, fontScale));
  return {
    lineHeight,
    captionWidth: CAPTION_WIDTH * fontScale,
    hasCaptionColumn: window.width / fontScale >= MIN_TWO_COLUMN_WIDTH,
    getTextStyle: (variant: TextVariant) =>
      ({
        fontSize: TEXT_STYLES[variant].fontSize * fontScale,
        lineHeight,
      }) satisfies TextStyle,
  };
}
