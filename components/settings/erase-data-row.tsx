import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { SettingsRow } from '@/components/settings/settings-row';
import { ConfirmDialog } from '@/components/ui/dialog';
import { formatEraseWarning } from '@/lib/settings/erase-warning';
import { eraseAllDataWithNotice } from '@/lib/state/actions/data-actions';
import {
  useApplication,
  useApplicationState,
} from '@/lib/state/application-context';

export function EraseDataRow() {
  const app = useApplication();
  const [isConfirming, setIsConfirming] = useState(false);
  const warning = useApplicationState((state) =>
    formatEraseWarning({
      contactCount: state.contacts.size,
      labelCount: state.labels.size,
      memoCount: state.memos.size,
      invalidRecordCount: state.invalidRecordCount,
    }),
  );
  return (
    <>
      <SettingsRow
        title="Erase everything"
        icon={Trash}
        colour="error"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Erase everything?"
          message={warning}
          confirmTitle="Erase for good"
          onConfirm={() => {
            setIsConfirming(false);
            void eraseAllDataWithNotice(app);
          }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
