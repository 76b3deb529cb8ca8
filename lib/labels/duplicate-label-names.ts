import { getLabelNameKey } from '@/lib/labels/label-name';
import { LABEL_NAME_MAX_LENGTH, type Label } from '@/lib/labels/label-schema';
import { truncateText } from '@/lib/text/sanitize-text';

function getNumberedName(name: string, usedKeys: ReadonlySet<string>): string {
  for (let number = 2; ; number += 1) {
    const suffix = ` ${number}`;
    const prefix = truncateText(name, LABEL_NAME_MAX_LENGTH - suffix.length);
    const numberedName = prefix.trimEnd() + suffix;
    if (!usedKeys.has(getLabelNameKey(numberedName))) return numberedName;
  }
}

/** Returns each of `labels` whose name an earlier one has, renamed as in "Work 2". */
export function renameDuplicateLabels(labels: readonly Label[]): Label[] {
  const usedKeys = new Set<string>();
  const duplicateLabels: Label[] = [];
  for (const label of labels) {
    const nameKey = getLabelNameKey(label.name);
    if (usedKeys.has(nameKey)) duplicateLabels.push(label);
    usedKeys.add(nameKey);
  }
  return duplicateLabels.map((label) => {
    const name = getNumberedName(label.name, usedKeys);
    usedKeys.add(getLabelNameKey(name));
    return { ...label, name };
  });
}
