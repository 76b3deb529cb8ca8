import { LABEL_NAME_MAX_LENGTH, type Label } from '@/lib/labels/label-schema';
import {
  removeControlCharacters,
  sanitizeText,
} from '@/lib/text/sanitize-text';

export function sanitizeLabelName(name: string): string {
  return sanitizeText(removeControlCharacters(name).replace(/\s+/g, ' '), {
    maxLength: LABEL_NAME_MAX_LENGTH,
  });
}

/** Returns a key that is equal for names that differ only in case or Unicode form. */
export function getLabelNameKey(name: string): string {
  // Lower case first maps ẞ to ß; upper case then maps ß to SS and ς to Σ.
  return sanitizeLabelName(name).toLowerCase().toUpperCase().normalize('NFC');
}

export function findLabelByName(
  labels: readonly Label[],
  name: string,
): Label | undefined {
  const nameKey = getLabelNameKey(name);
  return labels.find((label) => getLabelNameKey(label.name) === nameKey);
}

export function formatDuplicateLabelMessage(name: string): string {
  return `You already have a label called “${name}”`;
}
