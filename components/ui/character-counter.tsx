import type { StyleProp, TextStyle } from 'react-native';

import { Text } from '@/components/ui/text';
import { formatNumber } from '@/lib/text/format-count';
import type { ColourToken } from '@/lib/theme/theme';

const VISIBLE_FROM_RATIO = 0.8;

interface CharacterCounterProps {
  length: number;
  maxLength: number;
  colour?: ColourToken;
  style?: StyleProp<TextStyle>;
}

/** Renders nothing until `length` is near `maxLength`. */
export function CharacterCounter({
  length,
  maxLength,
  colour = 'textMuted',
  style,
}: CharacterCounterProps) {
  if (length < maxLength * VISIBLE_FROM_RATIO) return null;
  return (
    <Text variant="small" colour={colour} style={style}>
      {`${formatNumber(length)}/${formatNumber(maxLength)}`}
    </Text>
  );
}
