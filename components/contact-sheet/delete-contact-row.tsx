import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { ActionRow } from '@/components/contact-sheet/ruled-row';
import { ConfirmDialog } from '@/components/ui/dialog';
import { deleteContacts } from '@/lib/state/actions/contact-actions';
import { useApplication } from '@/lib/state/application-context';

interface DeleteContactRowProps {
  contactId: string;
  name: string;
  flushSave: () => void;
}

export function DeleteContactRow({
  contactId,
  name,
  flushSave,
}: DeleteContactRowProps) {
  const app = useApplication();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ActionRow
        icon={Trash}
        title="Delete contact"
        colour="error"
        onPress={() => {
          // Undo then restores the contact with its last edit.
          flushSave();
          setIsConfirming(true);
        }}
      />
      {isConfirming && (
        <ConfirmDialog
          title={`Delete ${name}?`}
          message="They leave the board, the Index and their labels. Memos about them are kept."
          confirmTitle="Delete"
          onConfirm={() => {
            setIsConfirming(false);
            deleteContacts(app, [contactId]);
          }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
