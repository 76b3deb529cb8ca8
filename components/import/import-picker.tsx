import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ImportFooter } from '@/components/import/import-footer';
import { ImportHeader } from '@/components/import/import-header';
import { ImportStatusBadge } from '@/components/import/import-status-badge';
import { ReimportDialog } from '@/components/import/reimport-dialog';
import { PersonList } from '@/components/person-list/person-list';
import { PersonRow } from '@/components/person-list/person-row';
import { useSearchQuery } from '@/components/person-list/use-search-query';
import { Button } from '@/components/ui/button';
import { useNavigator } from '@/components/ui/use-navigator';
import { getListedCandidates, type ImportList } from '@/lib/import/import-list';
import {
  planImport,
  type ImportStep,
  type ReimportPolicy,
} from '@/lib/import/import-plan';
import {
  summarizeSelection,
  toggleAllResults,
  toggleSelectedId,
} from '@/lib/import/import-selection';
import { searchEntries } from '@/lib/search/search-entries';
import {
  importContacts,
  type ImportProgress,
} from '@/lib/state/actions/import-actions';
import { useApplication } from '@/lib/state/application-context';

interface ImportPickerProps {
  list: ImportList;
  /** Shown above the search field. */
  banner: ReactNode;
  /** Defined while an import is in progress. */
  progress: ImportProgress | undefined;
  onProgress: (progress: ImportProgress) => void;
}

export function ImportPicker({
  list,
  banner,
  progress,
  onProgress,
}: ImportPickerProps) {
  const app = useApplication();
  const { closeScreen } = useNavigator();
  const search = useSearchQuery();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(
    new Set(),
  );
  const [shouldPin, setShouldPin] = useState(false);
  const [reimportSteps, setReimportSteps] = useState<ImportStep[]>();

  const results = getListedCandidates(
    list,
    searchEntries(list.entries, search.query),
  );
  const selection = summarizeSelection(selectedIds, results);
  const selectedCandidates = getListedCandidates(
    list,
    list.entries.filter(({ id }) => selectedIds.has(id)),
  );
  const isImporting = progress !== undefined;

  async function startImport(reimportPolicy: ReimportPolicy) {
    setReimportSteps(undefined);
    const counts = await importContacts(app, selectedCandidates, {
      reimportPolicy,
      shouldPin,
      onProgress,
    });
    if (counts) closeScreen();
  }

  function requestImport() {
    const steps = planImport(
      selectedCandidates,
      app.state.getState().contacts.values(),
    ).filter(({ contact }) => contact);
    if (steps.length > 0) setReimportSteps(steps);
    else void startImport('skip');
  }

  function renderRow(id: string) {
    const candidate = list.candidates.get(id);
    if (!candidate) return null;
    return (
      <PersonRow
        person={candidate}
        query={search.query}
        isSelected={selectedIds.has(id)}
        badge={<ImportStatusBadge status={candidate.status} />}
        onPress={() => setSelectedIds((ids) => toggleSelectedId(ids, id))}
      />
    );
  }

  return (
    <>
      <ImportHeader>
        <Button
          title={selection.isComplete ? 'Clear all' : 'Select all'}
          variant="link"
          size="compact"
          disabled={isImporting || selection.isToggleDisabled}
          onPress={() => setSelectedIds(toggleAllResults(selectedIds, results))}
          style={styles.selectAllButton}
        />
      </ImportHeader>
      <View style={[styles.content, isImporting && styles.inertContent]}>
        {banner}
        <PersonList
          entries={list.entries}
          search={search}
          renderRow={renderRow}
        />
      </View>
      <ImportFooter
        selectedCount={selectedCandidates.length}
        omittedDuplicateCount={
          selection.isComplete ? selection.unselectedDuplicateCount : 0
        }
        progress={progress}
        shouldPin={shouldPin}
        onShouldPinChange={setShouldPin}
        onImport={requestImport}
      />
      {reimportSteps && (
        <ReimportDialog
          steps={reimportSteps}
          onChoose={(policy) => void startImport(policy)}
          onCancel={() => setReimportSteps(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Cancels the button's padding, so that its title aligns with the screen margin.
  selectAllButton: { marginHorizontal: -12 },
  content: { flex: 1 },
  inertContent: { pointerEvents: 'none' },
});
