import { useState } from 'react';

import { IMPORT_FOOTER_HEIGHT } from '@/components/import/import-footer';
import { ImportHeader } from '@/components/import/import-header';
import { ImportLoading } from '@/components/import/import-loading';
import { ImportPicker } from '@/components/import/import-picker';
import { ImportPlaceholder } from '@/components/import/import-placeholder';
import { LimitedAccessBanner } from '@/components/import/limited-access-banner';
import { useAddressBook } from '@/components/import/use-address-book';
import { useImportList } from '@/components/import/use-import-list';
import { SheetScreen } from '@/components/ui/sheet-screen';
import { openSystemSettings } from '@/lib/state/actions/address-book-actions';
import type { ImportProgress } from '@/lib/state/actions/import-actions';
import { useApplication } from '@/lib/state/application-context';

export function ImportScreen() {
  const app = useApplication();
  const { result, retryRead, extendAccess } = useAddressBook();
  const [progress, setProgress] = useState<ImportProgress>();
  const entries = result?.entries;
  const list = useImportList(entries, progress !== undefined);

  if (entries && list && list.entries.length > 0) {
    return (
      <SheetScreen shrinksForKeyboard toastOffset={IMPORT_FOOTER_HEIGHT}>
        <ImportPicker
          list={list}
          banner={
            result.status === 'limited' && (
              <LimitedAccessBanner onExtend={extendAccess} />
            )
          }
          progress={progress}
          onProgress={setProgress}
        />
      </SheetScreen>
    );
  }

  const isLoading = !result || (entries && !list);
  return (
    <SheetScreen>
      <ImportHeader />
      {isLoading ? (
        <ImportLoading />
      ) : (
        <ImportPlaceholder
          status={result.status}
          onOpenSettings={() => void openSystemSettings(app)}
          onRetry={retryRead}
          onExtendAccess={extendAccess}
        />
      )}
    </SheetScreen>
  );
}
