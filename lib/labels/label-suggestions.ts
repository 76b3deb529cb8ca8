import { findLabelByName } from '@/lib/labels/label-name';
import {
  TAPE_COLOURS,
  type Label,
  type TapeColour,
} from '@/lib/labels/label-schema';

const LABEL_SUGGESTIONS = [
  { name: 'Work', tapeColour: 'sky' },
  { name: 'Family', tapeColour: 'mint' },
  { name: 'Friends', tapeColour: 'lilac' },
  { name: 'Services', tapeColour: 'kraft' },
  { name: 'Follow up', tapeColour: 'coral' },
] as const satisfies Partial<Label>[];

export type LabelSuggestion = (typeof LABEL_SUGGESTIONS)[number];

/** Returns the unused suggestions, until there are as many `labels` as suggestions. */
export function getLabelSuggestions(
  labels: readonly Label[],
): LabelSuggestion[] {
  if (labels.length >= LABEL_SUGGESTIONS.length) return [];
  return LABEL_SUGGESTIONS.filter(({ name }) => !findLabelByName(labels, name));
}

/** Returns the first of the colours that the fewest `labels` have. */
export function getLeastUsedTapeColour(labels: readonly Label[]): TapeColour {
  const countLabels = (colour: TapeColour) =>
    labels.filter(({ tapeColour }) => tapeColour === colour).length;
  return TAPE_COLOURS.reduce((leastUsed, colour) =>
    countLabels(colour) < countLabels(leastUsed) ? colour : leastUsed,
  );
}
