import type { LucideIcon } from 'lucide-react-native';

import { useColour, type ColourToken } from '@/lib/theme/theme';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  colour?: ColourToken;
  strokeWidth?: number;
}

/** A decorative icon. The control around it carries the accessible name. */
export function Icon({
  icon: Glyph,
  size = 20,
  colour = 'text',
  strokeWidth = 2,
}: IconProps) {
  return (
    <Glyph
      aria-hidden
      color={useColour(colour)}
      size={size}
      strokeWidth={strokeWidth}
    />
  );
}
