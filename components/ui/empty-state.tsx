import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Paper } from '@/components/ui/paper';
import { PinHead } from '@/components/ui/pin-head';
import { Text } from '@/components/ui/text';
import { useKeyboardHeight } from '@/components/ui/use-keyboard-height';
import type { PaperColour } from '@/lib/contacts/paper-colour';

/** Below this height, a full-size illustration pushes the buttons out of view. */
const SHORT_WINDOW_HEIGHT = 640;

interface EmptyStateProps {
  /** Drawn on a pinned card above the title. */
  icon?: LucideIcon;
  colour?: PaperColour;
  title: string;
  message: string;
  /** Buttons, stacked. */
  children?: ReactNode;
}

/** Fills a screen that has nothing to list: empty, denied, missing or failed. */
export function EmptyState({
  icon,
  colour = 'yellow',
  title,
  message,
  children,
}: EmptyStateProps) {
  // Above a keyboard there is room for the text only.
  const isKeyboardOpen = useKeyboardHeight() > 0;
  const isShortWindow = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;

  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        isKeyboardOpen && styles.topAligned,
      ]}
    >
      {icon && !isKeyboardOpen && (
        <Paper
          colour={colour}
          tilt={-5}
          style={[
            styles.illustration,
            isShortWindow && styles.smallIllustration,
          ]}
        >
          <PinHead colour={colour} />
          <View>
            <Icon
              icon={icon}
              size={isShortWindow ? 28 : 42}
              strokeWidth={1.6}
              colour="onPaper"
            />
          </View>
        </Paper>
      )}
      <Text role="heading" variant="heading" style={styles.text}>
        {title}
      </Text>
      <Text colour="textMuted" style={styles.text}>
        {message}
      </Text>
      {children && <View style={styles.buttons}>{children}</View>}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    padding: 24,
    paddingTop: 12,
    paddingBottom: 44,
  },
  topAligned: { justifyContent: 'flex-start' },
  illustration: {
    width: 130,
    height: 110,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: 20,
    paddingTop: 14,
  },
  smallIllustration: { width: 88, height: 74, marginBottom: 4, paddingTop: 16 },
  text: { maxWidth: 330, textAlign: 'center' },
  buttons: { width: '100%', maxWidth: 250, gap: 12, marginTop: 16 },
});
