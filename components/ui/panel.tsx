import { View, type ViewProps } from 'react-native';

import { PANEL_RADIUS } from '@/lib/theme/metrics';
import { createThemedStyles } from '@/lib/theme/theme';

/** A bordered surface that clips its content to its corners. */
export function Panel({ style, ...props }: ViewProps) {
  const styles = useStyles();
  return <View style={[styles.panel, style]} {...props} />;
}

const useStyles = createThemedStyles((colours) => ({
  panel: {
    overflow: 'hidden',
    borderRadius: PANEL_RADIUS,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.surface,
  },
}));
