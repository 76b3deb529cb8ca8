import BookUser from 'lucide-react-native/icons/book-user';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Plus from 'lucide-react-native/icons/plus';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Settings from 'lucide-react-native/icons/settings';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import type { ComponentProps } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { useNavigator } from '@/components/ui/use-navigator';
import type { AddressBookResult } from '@/lib/state/actions/address-book-actions';

const CONTENT_BY_STATUS: Record<
  AddressBookResult['status'],
  ComponentProps<typeof EmptyState>
> = {
  denied: {
    icon: LockKeyhole,
    colour: 'sky',
    title: 'Your contacts are locked',
    message:
      'Pinfolk needs access to copy the people you pick. They stay on this phone, and your address book is never changed.',
  },
  failed: {
    icon: TriangleAlert,
    colour: 'coral',
    title: "Couldn't read your contacts",
    message:
      "Your phone didn't hand over its address book. Nothing has been changed.",
  },
  limited: {
    icon: Users,
    colour: 'mint',
    title: 'No one is shared yet',
    message:
      'Pinfolk sees only the people you choose to share with it. Choose a few, then import them here.',
  },
  granted: {
    icon: BookUser,
    colour: 'yellow',
    title: 'No one to import',
    message:
      "This phone's address book is empty. You can still write a card yourself.",
  },
};

interface ImportPlaceholderProps {
  status: AddressBookResult['status'];
  onOpenSettings: () => void;
  onRetry: () => void;
  onExtendAccess: () => void;
}

/** Explains why there is no one to list, and offers a way forward. */
export function ImportPlaceholder({
  status,
  onOpenSettings,
  onRetry,
  onExtendAccess,
}: ImportPlaceholderProps) {
  const { openNewContact } = useNavigator();
  return (
    <EmptyState {...CONTENT_BY_STATUS[status]}>
      {status === 'denied' && (
        <Button
          title="Open Settings"
          icon={Settings}
          onPress={onOpenSettings}
        />
      )}
      {status === 'failed' && (
        <Button title="Try again" icon={RotateCw} onPress={onRetry} />
      )}
      {status === 'limited' && (
        <Button
          title="Choose people"
          icon={UserPlus}
          onPress={onExtendAccess}
        />
      )}
      <Button
        title="Add by hand"
        icon={Plus}
        variant={status === 'granted' ? 'primary' : 'secondary'}
        onPress={() => openNewContact({ replacesScreen: true })}
      />
    </EmptyState>
  );
}
