import BookUser from 'lucide-react-native/icons/book-user';
import Download from 'lucide-react-native/icons/download';
import Plus from 'lucide-react-native/icons/plus';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { useNavigator } from '@/components/ui/use-navigator';

export function NoContacts() {
  const { openNewContact, openImport } = useNavigator();
  return (
    <EmptyState
      icon={BookUser}
      colour="sky"
      title="No contacts yet"
      message="Add someone by hand, or bring people in from your phone."
    >
      <Button
        title="Add contact"
        icon={Plus}
        onPress={() => openNewContact()}
      />
      <Button
        title="Import from phone"
        icon={Download}
        variant="secondary"
        onPress={openImport}
      />
    </EmptyState>
  );
}
