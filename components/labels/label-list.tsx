import { useRef } from 'react';
import { StyleSheet, type FlatList } from 'react-native';
import ReorderableList from 'react-native-reorderable-list';

import { LabelRow } from '@/components/labels/label-row';
import { RemainingSuggestions } from '@/components/labels/label-suggestions';
import type { Label } from '@/lib/labels/label-schema';
import { moveLabel } from '@/lib/state/actions/label-actions';
import { useApplication } from '@/lib/state/application-context';

/** In screen heights. Each mounted tape holds a bitmap, so the default of 21 is too many. */
const WINDOW_SIZE = 5;
const DRAGGED_CELL_STYLE = { opacity: 1 };

export function LabelList({ labels }: { labels: readonly Label[] }) {
  const app = useApplication();
  const listRef = useRef<FlatList<Label>>(null);
  const previousLabels = useRef(labels);

  function revealAppendedLabel() {
    const isAppended =
      labels.length > previousLabels.current.length &&
      labels.at(-1) !== previousLabels.current.at(-1);
    previousLabels.current = labels;
    if (isAppended) listRef.current?.scrollToEnd();
  }

  return (
    <ReorderableList
      ref={listRef}
      data={[...labels]}
      keyExtractor={(label) => label.id}
      renderItem={({ item, index }) => (
        <LabelRow
          label={item}
          index={index}
          isLast={index === labels.length - 1}
        />
      )}
      onReorder={({ from, to }) => {
        app.services.playHaptic('medium');
        moveLabel(app, from, to);
      }}
      cellAnimations={DRAGGED_CELL_STYLE}
      onContentSizeChange={revealAppendedLabel}
      windowSize={WINDOW_SIZE}
      ListFooterComponent={<RemainingSuggestions labels={labels} />}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  // The bottom padding lets the last row scroll clear of a toast.
  content: { paddingTop: 8, paddingBottom: 72 },
});
