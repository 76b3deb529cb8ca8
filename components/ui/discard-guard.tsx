import { useIsFocused, useNavigation } from 'expo-router';
import {
  usePreventRemove,
  type NavigationAction,
} from 'expo-router/react-navigation';
import { useEffect, useEffectEvent, useState } from 'react';

import { ConfirmDialog } from '@/components/ui/dialog';
import { useNavigator } from '@/components/ui/use-navigator';

interface DiscardGuardProps {
  hasChanges: boolean;
  /**
   * Closes the screen without a question. Set it after a save or a deletion: a
   * `closeScreen` call in that handler would run before the guard is released.
   */
  shouldClose: boolean;
  title?: string;
  message?: string;
}

/**
 * Asks before Close, Back or a swipe removes a screen that has unsaved changes.
 * Render it inside the screen's `SheetScreen`.
 */
export function DiscardGuard({
  hasChanges,
  shouldClose,
  title = 'Discard changes?',
  message = "What you changed here hasn't been saved.",
}: DiscardGuardProps) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { closeScreen } = useNavigator();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(hasChanges && !shouldClose, ({ data }) =>
    setBlockedAction(data.action),
  );

  const handleClose = useEffectEvent(closeScreen);
  useEffect(() => {
    if (shouldClose && isFocused) handleClose();
  }, [shouldClose, isFocused]);

  if (!blockedAction) return null;
  return (
    <ConfirmDialog
      title={title}
      message={message}
      confirmTitle="Discard"
      cancelTitle="Keep editing"
      onConfirm={() => {
        setBlockedAction(undefined);
        // The router does not offer the same action to this guard a second time.
        if (navigation.isFocused()) navigation.dispatch(blockedAction);
      }}
      onCancel={() => setBlockedAction(undefined)}
    />
  );
}
