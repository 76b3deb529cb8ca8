import { z } from 'zod';

import {
  findLabelByName,
  formatDuplicateLabelMessage,
  sanitizeLabelName,
} from '@/lib/labels/label-name';
import { labelSchema, type Label } from '@/lib/labels/label-schema';

/** `otherLabels` leaves out the label that is being edited, so it can keep its name. */
export function createLabelFormSchema(otherLabels: readonly Label[]) {
  return labelSchema.pick({ tapeColour: true }).extend({
    name: z
      .string()
      .overwrite(sanitizeLabelName)
      .min(1, 'Give the label a name')
      .superRefine((name, context) => {
        const duplicate = findLabelByName(otherLabels, name);
        if (duplicate)
          context.addIssue(formatDuplicateLabelMessage(duplicate.name));
      }),
  });
}
