import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from '@/lib/theme/typography';

/** Returns the scale at which `Text` draws: the system's, up to `MAX_FONT_SCALE`. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}
