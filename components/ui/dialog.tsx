import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/button';
import { Overlay } from '@/components/ui/overlay';
import { Text } from '@/components/ui/text';
import { useInitialFocus } from '@/components/ui/use-initial-focus';
import { OVERLAY_RADIUS, SCREEN_MARGIN, SHADOWS } from '@/lib/theme/metrics';
import { createThemedStyles } from '@/lib/theme/theme';

interface DialogProps {
  title: string;
  message?: string;
  onDismiss: () => void;
  /** Controls and buttons, stacked. Text inputs belong in a route instead. */
  children: ReactNode;
}

export function Dialog({ title, message, onDismiss, children }: DialogProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const initialFocus = useInitialFocus();
  return (
    <Overlay label={title} onDismiss={onDismiss} style={styles.overlay}>
      <View
        style={[
          styles.panel,
          { marginTop: insets.top, marginBottom: insets.bottom },
        ]}
      >
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          <View accessible role="heading" {...initialFocus}>
            <Text variant="heading">{title}</Text>
          </View>
          {message && <Text colour="textMuted">{message}</Text>}
          <View style={styles.controls}>{children}</View>
        </ScrollView>
      </View>
    </Overlay>
  );
}

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmTitle: string;
  cancelTitle?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before a destructive action. */
export function ConfirmDialog({
  confirmTitle,
  cancelTitle = 'Cancel',
  onConfirm,
  onCancel,
  ...text
}: ConfirmDialogProps) {
  return (
    <Dialog {...text} onDismiss={onCancel}>
      <Button title={confirmTitle} variant="destructive" onPress={onConfirm} />
      <Button title={cancelTitle} variant="secondary" onPress={onCancel} />
    </Dialog>
  );
}

const useStyles = createThemedStyles((colours) => ({
  overlay: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: SCREEN_MARGIN,
  },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 344,
    borderRadius: OVERLAY_RADIUS,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.surface,
    boxShadow: SHADOWS.floating,
  },
  content: { gap: 8, padding: 20 },
  controls: { gap: 8, marginTop: 8 },
}));
