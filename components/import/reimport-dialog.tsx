import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import {
  formatReimportedNames,
  type ImportStep,
  type ReimportPolicy,
} from '@/lib/import/import-plan';
import { formatPersonCount } from '@/lib/text/format-count';

interface ReimportDialogProps {
  /** The steps whose candidate was imported before. */
  steps: readonly ImportStep[];
  onChoose: (policy: ReimportPolicy) => void;
  onCancel: () => void;
}

export function ReimportDialog({
  steps,
  onChoose,
  onCancel,
}: ReimportDialogProps) {
  return (
    <Dialog
      title={`${formatPersonCount(steps.length)} already imported`}
      message={`${formatReimportedNames(steps)}.\n\nUpdate copies their name, role, company, phone and email from your phone, and keeps everything else. Skip leaves them as they are.`}
      onDismiss={onCancel}
    >
      <Button title="Update" onPress={() => onChoose('update')} />
      <Button
        title="Skip"
        variant="secondary"
        onPress={() => onChoose('skip')}
      />
      <Button title="Cancel" variant="plain" onPress={onCancel} />
    </Dialog>
  );
}
