import { View, type ViewProps } from 'react-native';

import { PILL_RADIUS, SHADOWS } from '@/lib/theme/metrics';
import { createThemedStyles } from '@/lib/theme/theme';

/** A pill of controls that floats over cork. `style` sets its `top` or `bottom`. */
export function FloatingBar({ style, ...props }: ViewProps) {
  const styles = useStyles();
  return <View style={[styles.bar, style]} {...props} />;
}

const useStyles = createThemedStyles((colours) => ({
  bar: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: '98%',
    flexDirection: 'row',
    alignItems: 'center',
    padding: 5,
    borderRadius: PILL_RADIUS,
    backgroundColor: colours.surface,
    boxShadow: SHADOWS.floating,
  },
}));
